import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Field, ListRow, ProgressBar, TextField } from "@/components/ui";
import { languageInName, type CheckedLesson, type LessonDraft } from "@/domain/authoringDrafts";
import { limits } from "@/domain/limits";
import type { Upload } from "@/hooks/uploads/useUpload";
import { formatBytes } from "@/i18n/format";
import { pickDocument } from "@/platform/documentPicker";
import { DeleteButton } from "../shared/DeleteButton";

export type CaptionsFieldProps = { control: Control<LessonDraft, unknown, CheckedLesson>; upload: Upload };

export function CaptionsField({ control, upload }: CaptionsFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: captions, onChange },
    fieldState: { error },
  } = useController({ control, name: "captions" });
  const { sending } = upload;
  const replace = (index: number, ...by: typeof captions): void =>
    onChange([...captions.slice(0, index), ...by, ...captions.slice(index + 1)]);

  async function pick(index: number): Promise<void> {
    const file = await upload.pickAndSend(pickDocument);
    if (file) replace(index, { ...file, language: captions[index]?.language ?? languageInName(file.name) });
  }

  return (
    <Field
      label={t("admin.captions.label")}
      hint={t("admin.captions.hint", { max: formatBytes(limits.captionBytes) })}
      error={sending ? undefined : (upload.error ?? error?.message)}
    >
      {captions.map((file, index) => (
        <Card key={index}>
          <ListRow
            icon="closed-caption"
            title={file.name}
            trailing={
              !sending && (
                <>
                  <Button
                    iconOnly
                    icon="file-upload"
                    label={t("admin.captions.replaceNamed", { name: file.name })}
                    onPress={() => void pick(index)}
                  />
                  <DeleteButton title={file.name} onPress={() => replace(index)} />
                </>
              )
            }
          />
          <TextField
            label={t("admin.captions.language")}
            aria-label={t("admin.captions.languageOf", { name: file.name })}
            hint={t("admin.captions.languageHint")}
            autoCapitalize="none"
            autoCorrect={false}
            readOnly={!!sending}
            value={file.language}
            onChangeText={(language) => replace(index, { ...file, language })}
          />
        </Card>
      ))}
      {sending && (
        <Card>
          <ProgressBar percent={sending.percent} label={t("admin.files.uploading", { name: sending.name })} />
        </Card>
      )}
      <Button
        variant="quiet"
        icon={sending ? "close" : "add"}
        label={t(sending ? "admin.files.cancel" : "admin.captions.add")}
        disabled={!sending && captions.length >= limits.lessonCaptions}
        onPress={sending ? upload.cancel : () => void pick(captions.length)}
      />
    </Field>
  );
}
