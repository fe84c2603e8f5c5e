import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DiscardSheet } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { reflectionLength } from "@/domain/learning/completion";
import { limits } from "@/domain/limits";
import { countChars } from "@/domain/text";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useReflectionEditor } from "@/hooks/sync/useReflectionEditor";
import { CaseStudy } from "./CaseStudy";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { OtherReflections } from "./OtherReflections";
import { ReflectionField } from "./ReflectionField";

export function CaseStudyLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const box = useReflectionEditor(lesson);
  const guard = useLeaveGuard(box.status === "failed");
  const tooLong = countChars(box.text) > limits.reflectionChars;
  const unsaved = tooLong || box.error !== undefined;
  const missing = unsaved
    ? t(tooLong && box.status !== "failed" ? "lesson.missing.shorterReflection" : "lesson.missing.savedReflection")
    : t("lesson.missing.caseStudy", { written: reflectionLength(box.text), needed: limits.reflectionMinChars });

  // No sticky footer here: with the keyboard open it would leave a small phone no room for the text.
  return (
    <LessonFrame lesson={lesson}>
      <CaseStudy lesson={lesson} files={files} />
      <ReflectionField box={box} />
      {box.others.length > 0 && <OtherReflections box={box} />}
      <Completion missing={missing} unsaved={unsaved} />
      <DiscardSheet {...guard.question} />
    </LessonFrame>
  );
}
