import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Field, lessonIcons, ListRow, ProgressBar } from "@/components/ui";
import type { CheckedLesson, LessonDraft } from "@/domain/authoringDrafts";
import { limits } from "@/domain/limits";
import { FILE_RULES, type TypeWithFiles } from "@/hooks/admin/useLessonUpload";
import type { Upload } from "@/hooks/uploads/useUpload";
import { formatBytes, formatDuration, joinDetails } from "@/i18n/format";
import { pickDocument } from "@/platform/documentPicker";
import { DeleteButton } from "../shared/DeleteButton";

export type FilesFieldProps = {
  control: Control<LessonDraft, unknown, CheckedLesson>;
  type: TypeWithFiles;
  upload: Upload;
};

/** The one file of a video or a simulation, or the attachments of a case study. */
export function FilesField({ control, type, upload }: FilesFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: files, onChange },
    fieldState: { error },
  } = useController({ control, name: "files" });
  const several = type === "caseStudy";
  const { sending } = upload;
  const without = (path: string): typeof files => files.filter((file) => file.path !== path);

  async function add(): Promise<void> {
    // Any file may be chosen: a refusal explains what is wrong with it, and a greyed-out name does not.
    const file = await upload.pickAndSend(pickDocument);
    if (file) onChange(several ? [...without(file.path), file] : [file]);
  }

  return (
    <Field
      label={t(`admin.files.${type}.label`)}
      hint={t(`admin.files.${type}.hint`, { max: formatBytes(FILE_RULES[type].maxBytes) })}
      error={sending ? undefined : (upload.error ?? error?.message)}
    >
      {files.map(({ path, name, sizeBytes, durationSec }) => (
        <ListRow
          key={path}
          icon={several ? "attach-file" : lessonIcons[type]}
          title={name}
          detail={joinDetails(formatBytes(sizeBytes), !!durationSec && formatDuration(durationSec))}
          trailing={
            (several || files.length > 1) &&
            !sending && <DeleteButton title={name} onPress={() => onChange(without(path))} />
          }
        />
      ))}
      {sending && (
        <Card>
          <ProgressBar percent={sending.percent} label={t("admin.files.uploading", { name: sending.name })} />
        </Card>
      )}
      <Button
        variant="quiet"
        icon={sending ? "close" : "file-upload"}
        label={t(
          sending ? "admin.files.cancel" : several || !files[0] ? `admin.files.${type}.add` : "admin.files.replace",
        )}
        disabled={files.length >= limits.lessonAttachments}
        onPress={sending ? upload.cancel : () => void add()}
      />
    </Field>
  );
}
