import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageNotice } from "@/components/ui";
import { auth } from "@/data/auth";
import { useObservable } from "@/hooks/useObservable";
import { canStoreHere } from "@/platform/appShell";

export type StorageGateProps = { children: ReactNode };

/** Shows its children once the device's storage has been read, or says why it cannot be. */
export function StorageGate({ children }: StorageGateProps): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useObservable(auth.state);

  if (!canStoreHere)
    return <PageNotice icon="no-encryption" title={t("errors.insecure")} message={t("errors.insecureHint")} />;

  switch (status) {
    case "starting":
      return null;
    case "unreadable":
      return (
        <PageNotice
          icon="lock-clock"
          title={t("errors.unreadable")}
          message={t("errors.unreadableHint")}
          action={{ label: t("errors.tryAgain"), onPress: auth.restore }}
        />
      );
    case "blocked":
      return <PageNotice icon="visibility-off" title={t("signIn.blocked")} message={t("signIn.blockedHint")} />;
    default:
      return <>{children}</>;
  }
}
