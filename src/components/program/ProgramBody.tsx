import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramFacts } from "@/components/catalog/ProgramFacts";
import { Column, ListRow, Section, SlabGap, TwoColumns } from "@/components/ui";
import type { ProgramDetail } from "@/domain/schemas/catalog";
import { useWide } from "@/hooks/layout/useWide";
import { formatDateTime } from "@/i18n/format";
import type { Course } from "@/offline/sync";
import { CourseStanding } from "./CourseStanding";
import { ModuleList } from "./ModuleList";
import { ProgramOverview } from "./ProgramOverview";

export type ProgramBodyProps = { program: ProgramDetail; course: Course | undefined };

export function ProgramBody({ program, course }: ProgramBodyProps): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  // On a phone, someone who is enrolled came for the lessons, so the description follows them.
  const overviewLast = !!course && !wide;
  const overview = <ProgramOverview program={program} />;

  const summary = (
    <>
      <ProgramFacts program={program} />
      {course && <CourseStanding program={program} course={course} />}
      {!overviewLast && overview}
    </>
  );
  const outline = (
    <>
      {!wide && <SlabGap />}
      <ModuleList program={program} course={course} />
      {program.assignments.length > 0 && (
        <Section title={t("program.deadlines")} count={program.assignments.length}>
          <Column gap="none">
            {program.assignments.map(({ id, title, dueAt }) => (
              <ListRow key={id} icon="flag" title={title} detail={t("home.due", { date: formatDateTime(dueAt) })} />
            ))}
          </Column>
        </Section>
      )}
      <SlabGap />
      <ListRow
        icon="forum"
        title={t("program.forum")}
        detail={t("program.forumHint")}
        onPress={() => router.push(`/forum/${program.id}`)}
      />
      {overviewLast && <Section title={t("program.about")}>{overview}</Section>}
    </>
  );
  return <TwoColumns first={summary} second={outline} />;
}
