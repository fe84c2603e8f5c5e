import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, FormTextField, Sheet } from "@/components/ui";
import { limits } from "@/domain/limits";
import { postInputSchema } from "@/domain/schemas/forums";
import { useZodForm } from "@/hooks/forms/useZodForm";

export type PostEditorProps = {
  visible: boolean;
  body: string;
  busy: boolean;
  error?: string;
  onSave: (body: string) => void;
  onClose: () => void;
};

const schema = postInputSchema.pick({ body: true });

/** It stays mounted while closed, so that a stray tap outside the sheet does not lose what was typed. */
export function PostEditor({ visible, body, busy, error, onSave, onClose }: PostEditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useZodForm(schema, { body });
  useEffect(() => reset({ body }), [body, reset]);

  const save = <Button label={t("common.save")} busy={busy} onPress={handleSubmit((values) => onSave(values.body))} />;
  return (
    <Sheet visible={visible} title={t("forums.post.edit")} onClose={onClose} footer={save}>
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t("forums.composer.body")}
        maxChars={limits.postChars}
      />
      {!!error && <AlertPill tone="danger" message={error} />}
    </Sheet>
  );
}
