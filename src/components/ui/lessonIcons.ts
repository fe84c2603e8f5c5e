import type { LessonType } from "@/domain/schemas/catalog";
import type { IconName } from "./Icon";

export const lessonIcons: Record<LessonType, IconName> = {
  video: "play-circle",
  quiz: "quiz",
  simulation: "alt-route",
  caseStudy: "article",
};
