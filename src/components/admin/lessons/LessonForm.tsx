import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, DiscardSheet, FormTextField, Screen, Sheet, TwoColumns } from "@/components/ui";
import { toPreview } from "@/domain/authoringDrafts";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useConversions } from "@/hooks/admin/useConversions";
import { useLessonEditor, type LessonSubject } from "@/hooks/admin/useEditors";
import { useCaptionUpload, useLessonUpload } from "@/hooks/admin/useLessonUpload";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { EditorNotices } from "../shared/EditorNotices";
import { SaveButton } from "../shared/SaveButton";
import { CaptionsField } from "./CaptionsField";
import { ConversionNotice } from "./ConversionStatus";
import { DraftPreview } from "./DraftPreview";
import { FilesField } from "./FilesField";
import { QuestionsField } from "./QuestionsField";

export type LessonFormProps = LessonSubject & { authored: AuthoredProgram };

export function LessonForm({ authored, ...subject }: LessonFormProps): ReactElement {
  const { t } = useTranslation();
  const { type } = subject;
  const programPage = `/manage/program/${authored.program.id}` as const;
  const upload = useLessonUpload(type);
  const captionUpload = useCaptionUpload();
  const uploading = !!(upload.sending ?? captionUpload.sending);
  const conversion = useConversions(authored).get(subject.lesson?.id ?? "");
  const editor = useLessonEditor(authored, subject, leave);
  const { control, handleSubmit } = editor.form;
  const guard = useLeaveGuard(editor.unsaved || uploading, editor.draft.forget);
  const [preview, setPreview] = useState<PackagedLesson>();

  function leave(): void {
    guard.release();
    router.dismissTo(programPage);
  }

  const saved = authored.lessons.find(({ id }) => id === subject.lesson?.id);
  const showPreview = handleSubmit((checked) => setPreview(toPreview(checked, saved)));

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
          hint={[t(`admin.lesson.bodyHint.${type}`), t("common.markdownHint")].join("\n")}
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
      <QuestionsField control={control} draftKey={editor.draftKey} />
    ) : (
      <>
        {conversion && <ConversionNotice conversion={conversion} />}
        <FilesField control={control} type={type} upload={upload} />
        {type === "video" && <CaptionsField control={control} upload={captionUpload} />}
      </>
    );

  return (
    <Screen
      title={t(`common.lessonTypes.${type}`)}
      back={programPage}
      actions={
        <Button iconOnly icon="visibility" label={t("admin.lesson.preview")} onPress={() => void showPreview()} />
      }
      footer={<SaveButton {...editor.saving} disabled={uploading} />}
    >
      <EditorNotices editor={editor} />
      <TwoColumns first={words} second={content} />
      <Sheet visible={preview !== undefined} title={t("admin.lesson.preview")} onClose={() => setPreview(undefined)}>
        {preview && <DraftPreview lesson={preview} />}
      </Sheet>
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
