import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import { useInstallHint } from "@/hooks/useInstallHint";

export type InstallHintProps = {
  /** It can be put away for good. */
  dismissible?: boolean;
};

export function InstallHint({ dismissible }: InstallHintProps): ReactElement | null {
  const { t } = useTranslation();
  const { offer, dismissed, dismiss } = useInstallHint();
  if (!offer || (dismissible && dismissed)) return null;
  return (
    <AlertPill
      icon="add-to-home-screen"
      message={t("shell.install.title")}
      detail={t(offer.prompt ? "shell.install.why" : "shell.install.appleSteps")}
    >
      {offer.prompt && <Button compact label={t("shell.install.action")} onPress={offer.prompt} />}
      {dismissible && <Button compact variant="plain" label={t("shell.install.dismiss")} onPress={dismiss} />}
    </AlertPill>
  );
}
