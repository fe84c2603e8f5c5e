import type { TFunction } from "i18next";
import { lessonIcons, type IconName } from "@/components/ui";
import { isKnownType } from "@/domain/learning/knownLessons";

/** How lists name a lesson's type, also one that this app does not know. */
export function lessonTypeLook(t: TFunction, type: string): { icon: IconName; label: string } {
  return isKnownType(type)
    ? { icon: lessonIcons[type], label: t(`common.lessonTypes.${type}`) }
    : { icon: "system-update", label: t("lesson.newerType") };
}
