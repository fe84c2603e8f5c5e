import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Section } from "@/components/ui";
import type { Course } from "@/offline/sync";
import { CourseCard } from "./CourseCard";

/** Hundreds of cards would hold up the screen, and on a phone they would bury the certificates below them. */
const AT_FIRST = 10;
const PER_PRESS = 50;
const SCREENFUL = 3;

export type CourseListProps = { courses: Course[] };

export function CourseList({ courses }: CourseListProps): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_FIRST);
  // The cards below the fold follow in the next frame.
  const drawn = useDeferredValue(limit, SCREENFUL);
  return (
    <Section title={t("progress.programs")} count={courses.length}>
      {courses.slice(0, drawn).map((course) => (
        <CourseCard key={course.programId} course={course} />
      ))}
      {courses.length > limit && (
        <Button variant="quiet" label={t("progress.morePrograms")} onPress={() => setLimit(limit + PER_PRESS)} />
      )}
    </Section>
  );
}
