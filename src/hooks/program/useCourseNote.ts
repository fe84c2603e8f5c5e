import { useTranslation } from "react-i18next";
import type { Course } from "@/offline/sync";
import { useReachable } from "../useReachable";

/** What a course's figures leave unexplained, if anything. */
export function useCourseNote(): (course: Course) => string | undefined {
  const { t } = useTranslation();
  const reachable = useReachable();
  return ({ awaitingCertificate, enrollment, lessons, completedLessons, nextLesson }) => {
    const left = lessons.length - completedLessons;
    if (awaitingCertificate) return t(reachable ? "progress.certificateOnItsWay" : "progress.certificateFollows");
    if (lessons.length === 0) return t("progress.noLessons");
    if (enrollment.status === "completed") return left > 0 ? t("progress.lessonsAdded", { count: left }) : undefined;
    const locked = nextLesson ? undefined : lessons.find((lesson) => lesson.locked);
    return locked && t("progress.onlyLockedLeft", { title: locked.title });
  };
}
