import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LessonContent } from "@/data/lessonFiles";
import { createReflectionEditor } from "@/data/reflectionEditor";
import { reflectionLength } from "@/domain/learning/completion";
import { limits } from "@/domain/limits";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";
import { CaseStudy } from "./CaseStudy";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { OtherReflections } from "./OtherReflections";
import { ReflectionBox } from "./ReflectionBox";

export function CaseStudyLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const [editor] = useState(() => createReflectionEditor(sync, lesson));
  useEffect(() => editor.watch(), [editor]);
  const { text, status, others } = useObservable(editor.view);
  const missing = t("lesson.missing.caseStudy", { written: reflectionLength(text), needed: limits.reflectionMinChars });

  // No sticky footer here: with the keyboard open it would leave a small phone no room for the text.
  return (
    <LessonFrame lesson={lesson} saveAgain={status === "failed" ? editor.save : undefined}>
      <CaseStudy lesson={lesson} files={files} />
      <ReflectionBox text={text} status={status} onType={editor.type} />
      <OtherReflections others={others} canReplaceOwn={text !== ""} onDiscard={editor.discard} />
      <Completion missing={missing} />
    </LessonFrame>
  );
}
