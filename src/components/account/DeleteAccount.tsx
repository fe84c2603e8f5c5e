import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, ConfirmSheet } from "@/components/ui";
import { useDeleteAccount } from "@/hooks/account/useLeaving";
import { useErrorText } from "@/hooks/useErrorText";

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState(false);

  function ask(): void {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <Button variant="quietDanger" icon="delete-outline" label={t("account.deletion.action")} onPress={ask} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("account.deletion.title")}
        message={t("account.deletion.message")}
        confirmLabel={t("account.deletion.confirm")}
        busy={deletion.isPending}
        error={deletion.isError ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => setAsking(false)}
      >
        <AlertPill tone="warning" message={t("account.deletion.warning")} detail={t("account.deletion.advice")} />
      </ConfirmSheet>
    </>
  );
}
