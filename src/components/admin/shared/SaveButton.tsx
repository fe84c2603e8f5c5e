import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";

export type SaveButtonProps = { submit: () => void; busy: boolean; error?: string; label?: string; disabled?: boolean };

/** A failure stands right above the button, where it is in view however far the form has scrolled. */
export function SaveButton({ submit, busy, error, label, disabled }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!error && <AlertPill tone="danger" message={t("admin.notSaved")} detail={error} />}
      <Button label={label ?? t("common.save")} busy={busy} disabled={disabled} onPress={submit} />
    </>
  );
}
