import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CourseBar } from "@/components/progress/CourseBar";
import { Button, HeroCard } from "@/components/ui";
import { useProfile } from "@/hooks/useProfile";
import type { Course } from "@/offline/sync";

export type ContinueCardProps = { courses: Course[] };

/** The most recently used unfinished program, or else the invitation to pick one. */
export function ContinueCard({ courses }: ContinueCardProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const course = courses.find(({ enrollment, nextLesson }) => enrollment.status === "active" && nextLesson);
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
  return (
    <HeroCard
      overline={first ? t("home.welcome", { name: profile.displayName }) : t("home.allDone")}
      title={t(first ? "home.pick" : "home.pickAnother")}
      detail={courses.some((each) => each.awaitingCertificate) ? t("progress.certificateFollows") : undefined}
    >
      <Button label={t("home.browse")} onPress={() => router.navigate("/catalog")} />
    </HeroCard>
  );
}
