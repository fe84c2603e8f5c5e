import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadEffects } from "@/components/downloads/DownloadEffects";
import { CommunityEffects } from "@/components/notifications/CommunityEffects";
import { PageNotice } from "@/components/ui";
import { auth } from "@/data/auth";
import { useObservable } from "@/hooks/useObservable";
import { SessionContext } from "@/hooks/useSession";
import { canStoreHere } from "@/platform/appShell";

export type SessionGateProps = { children: ReactNode };

/** Each session mounts its screens anew, so nothing that one user had on screen is left for the next. */
export function SessionGate({ children }: SessionGateProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useObservable(auth.state);

  if (!canStoreHere)
    return <PageNotice icon="no-encryption" title={t("errors.insecure")} message={t("errors.insecureHint")} />;

  switch (state.status) {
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
    case "signedOut":
      return <>{children}</>;
    case "signedIn":
      return (
        <SessionContext key={state.session.token} value={state.session}>
          <QueryClientProvider client={state.session.queries}>
            <DownloadEffects />
            {children}
            <CommunityEffects />
          </QueryClientProvider>
        </SessionContext>
      );
  }
}
