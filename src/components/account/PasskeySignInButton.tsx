import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import { usePasskeySignIn } from "@/hooks/account/usePasskeySignIn";
import { passkeySupport } from "@/platform/passkeys";

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation();
  const { signIn, busy, problem } = usePasskeySignIn();
  if (passkeySupport() !== "available") return null;
  return (
    <>
      <Button variant="quiet" icon="fingerprint" label={t("account.passkeys.signIn")} busy={busy} onPress={signIn} />
      {!!problem && <AlertPill tone="warning" message={problem} />}
    </>
  );
}
