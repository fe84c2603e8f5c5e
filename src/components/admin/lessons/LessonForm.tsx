import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LessonPreview } from "@/components/lesson/LessonPreview";
import { Button, DiscardSheet, FormTextField, Screen, Sheet, TwoColumns } from "@/components/ui";
import { draftOfLesson, lessonDraftSchema, toLessonInput, toPreview } from "@/domain/authoringDrafts";
import type { LessonType, PackagedLesson } from "@/domain/schemas/catalog";
import { useLessonUpload } from "@/hooks/admin/useLessonUpload";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { SaveButton } from "../shared/SaveButton";
import { FilesField } from "./FilesField";
import { QuestionsField } from "./QuestionsField";

/** Without a lesson, it adds one of this type to the module. */
export type LessonFormProps = { programId: string; moduleId: string; type: LessonType; lesson?: PackagedLesson };

export function LessonForm({ programId, moduleId, type, lesson }: LessonFormProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const upload = useLessonUpload();
  const uploading = upload.sending !== undefined;
  const form = useZodForm(lessonDraftSchema, draftOfLesson(type, lesson));
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty || uploading);
  const [preview, setPreview] = useState<PackagedLesson>();

  const saving = useSaving(form, async (checked) => {
    if (lesson) await write("PATCH", `/admin/lessons/${lesson.id}`, toLessonInput(checked));
    else await write("POST", `/admin/modules/${moduleId}/lessons`, toLessonInput(checked));
    guard.release();
    router.dismissTo(`/manage/program/${programId}`);
  });
  const showPreview = form.handleSubmit((checked) => setPreview(toPreview(checked)));

  const words = (
    <>
      <FormTextField control={control} name="title" label={t("admin.fields.title")} />
      {(type === "video" || type === "caseStudy") && (
        <FormTextField
          multiline
          numberOfLines={10}
          control={control}
          name="body"
          label={t(`admin.lesson.body.${type}`)}
          hint={t(`admin.lesson.bodyHint.${type}`)}
        />
      )}
      {type === "quiz" && (
        <>
          <FormTextField control={control} name="passPercent" inputMode="numeric" label={t("admin.quiz.passPercent")} />
          <FormTextField control={control} name="maxAttempts" inputMode="numeric" label={t("admin.quiz.maxAttempts")} />
        </>
      )}
    </>
  );
  const content =
    type === "quiz" ? (
      <QuestionsField control={control} />
    ) : (
      <FilesField control={control} type={type} upload={upload} />
    );

  return (
    <Screen
      title={t(`common.lessonTypes.${type}`)}
      back={`/manage/program/${programId}`}
      actions={
        <Button iconOnly icon="visibility" label={t("admin.lesson.preview")} onPress={() => void showPreview()} />
      }
      footer={<SaveButton {...saving} disabled={uploading} />}
    >
      <TwoColumns first={words} second={content} />
      <Sheet visible={preview !== undefined} title={t("admin.lesson.preview")} onClose={() => setPreview(undefined)}>
        {preview && <LessonPreview lesson={preview} />}
      </Sheet>
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
