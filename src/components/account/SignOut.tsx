import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, ConfirmSheet } from "@/components/ui";
import { useSignOut } from "@/hooks/account/useLeaving";
import { useUnsentCount } from "@/hooks/sync/useUnsentCount";
import { useErrorText } from "@/hooks/useErrorText";

export function SignOut(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const signOut = useSignOut();
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    signOut.mutate();
  }

  return (
    <>
      <Button
        variant="quiet"
        icon="logout"
        label={t("account.signOut.action")}
        busy={signOut.isPending}
        onPress={unsent === 0 ? confirm : () => setAsking(true)}
      />
      {signOut.isError && <AlertPill tone="danger" message={errorText(signOut.error)} />}
      <ConfirmSheet
        visible={asking}
        title={t("account.signOut.title")}
        message={unsent === undefined ? t("account.signOut.unknown") : t("account.signOut.unsent", { count: unsent })}
        confirmLabel={t(unsent === 0 ? "account.signOut.action" : "account.signOut.anyway")}
        cancelLabel={t("account.signOut.stay")}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
