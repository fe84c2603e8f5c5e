import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { canShow } from "@/domain/learning/knownLessons";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { lessonTypeSchema } from "@/domain/schemas/catalog";
import { LessonForm, type LessonFormProps } from "./LessonForm";

/** `moduleId` and `type` describe a new lesson. All come from the address, so any of them may name nothing. */
export type LessonEditorProps = { authored: AuthoredProgram; lessonId: string; moduleId?: string; type?: string };

function findSubject({ authored, lessonId, moduleId, type }: LessonEditorProps): LessonFormProps | undefined {
  const lesson = authored.lessons.find(({ id }) => id === lessonId);
  if (lesson) return { authored, moduleId: lesson.moduleId, type: lesson.type, lesson };
  const newType = lessonTypeSchema.safeParse(type).data;
  return newType && moduleId ? { authored, moduleId, type: newType } : undefined;
}

export function LessonEditor(props: LessonEditorProps): ReactElement {
  const { t } = useTranslation();
  // Decided once, so that a deletion by someone else does not take away what is being typed.
  const [subject] = useState(() => findSubject(props));
  const tooNew = subject?.lesson && !canShow(subject.lesson);
  if (subject && !tooNew) return <LessonForm {...subject} />;
  return (
    <Screen title={t("admin.lesson.title")} back={`/manage/program/${props.authored.program.id}`}>
      {tooNew ? (
        <EmptyState icon="system-update" title={t("lesson.problem.newer.title")} />
      ) : (
        <EmptyState icon="search-off" title={t("admin.lesson.gone")} message={t("admin.lesson.goneHint")} />
      )}
    </Screen>
  );
}
