import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CourseBar } from "@/components/progress/CourseBar";
import { Button, HeroCard } from "@/components/ui";
import { useCourseNote } from "@/hooks/program/useCourseNote";
import { useProfile } from "@/hooks/useProfile";
import { courseToContinue, type Course } from "@/offline/sync";

export type ContinueCardProps = { courses: Course[] };

/** Where the learner last worked, or else the invitation to pick a program. */
export function ContinueCard({ courses }: ContinueCardProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const noteOn = useCourseNote();
  const course = courseToContinue(courses);
  const lesson = course?.nextLesson;

  if (course && lesson) {
    return (
      <HeroCard overline={t("home.inProgress")} title={course.title} detail={t("home.next", { title: lesson.title })}>
        <CourseBar course={course} />
        <Button label={t("home.continue")} onPress={() => router.push(`/lesson/${course.programId}/${lesson.id}`)} />
      </HeroCard>
    );
  }
  const first = courses.length === 0;
  const allDone = courses.every(({ lessons, completedLessons }) => completedLessons === lessons.length);
  const waiting = courses.find(({ enrollment, lessons }) => enrollment.status === "active" && lessons.length > 0);
  const soFar = t(allDone ? "home.allDone" : "home.nothingToContinue");
  return (
    <HeroCard
      overline={first ? t("home.welcome", { name: profile.displayName }) : soFar}
      title={t(first ? "home.pick" : "home.pickAnother")}
      detail={waiting && noteOn(waiting)}
    >
      <Button label={t("home.browse")} onPress={() => router.navigate("/catalog")} />
    </HeroCard>
  );
}
