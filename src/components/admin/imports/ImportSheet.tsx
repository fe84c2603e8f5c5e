import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, DiscardSheet, Sheet, Text, TextField } from "@/components/ui";
import type { Import } from "@/hooks/admin/useImport";
import { useCloseGuard } from "@/hooks/forms/useCloseGuard";

export type ImportSheetProps = {
  subject: "questions" | "learners";
  source: Import<unknown>;
  pasteHint?: string;
  /** The button that accepts the preview. */
  confirm: ReactNode;
  /** The preview. */
  children: ReactNode;
  onClose: () => void;
};

/** Takes a file or pasted text, then shows what would come of it. */
export function ImportSheet({
  subject,
  source,
  pasteHint,
  confirm,
  children,
  onClose,
}: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasText = source.text.trim() !== "";
  const guard = useCloseGuard(hasText, onClose);

  const footer = source.preview ? (
    <>
      {confirm}
      <Button variant="quiet" label={t("imports.startAgain")} onPress={source.startAgain} />
    </>
  ) : (
    <>
      {!!source.error && <AlertPill tone="danger" message={t("imports.notRead")} detail={source.error} />}
      <Button
        label={t("imports.preview")}
        disabled={!hasText}
        busy={source.reading === "text"}
        onPress={source.previewText}
      />
    </>
  );
  return (
    <Sheet visible title={t(`imports.${subject}.open`)} onClose={guard.close} footer={footer}>
      {source.preview ? (
        children
      ) : (
        <>
          <Text ink="secondary">{t(`imports.${subject}.intro`)}</Text>
          <Button
            variant="accent"
            icon="upload-file"
            label={t("imports.chooseFile")}
            busy={source.reading === "file"}
            onPress={source.chooseFile}
          />
          <TextField
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            label={t(`imports.${subject}.paste`)}
            hint={pasteHint}
            value={source.text}
            onChangeText={source.setText}
          />
        </>
      )}
      <DiscardSheet {...guard.question} />
    </Sheet>
  );
}
