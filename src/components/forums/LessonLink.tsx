import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import { useCourse } from "@/hooks/sync/useCourses";

export type LessonLinkProps = { programId: string; lessonId: string; title: string };

/** Someone who is not enrolled is led to the program, where they can enroll. */
export function LessonLink({ programId, lessonId, title }: LessonLinkProps): ReactElement {
  const { t } = useTranslation();
  const { data: course } = useCourse(programId);
  return (
    <ListRow
      icon="school"
      title={title}
      detail={t("forums.post.linkedLesson")}
      onPress={() => router.push(course ? `/lesson/${programId}/${lessonId}` : `/program/${programId}`)}
    />
  );
}
