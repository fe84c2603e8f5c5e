import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { DownloadEffects } from "@/components/downloads/DownloadEffects";
import { CommunityEffects } from "@/components/notifications/CommunityEffects";
import { auth } from "@/data/auth";
import { useObservable } from "@/hooks/useObservable";
import { SessionContext } from "@/hooks/useSession";
import { StorageGate } from "./StorageGate";

export type SessionGateProps = { children: ReactNode };

/** Each session mounts its screens anew, so nothing that one user had on screen is left for the next. */
export function SessionGate({ children }: SessionGateProps): ReactElement {
  const state = useObservable(auth.state);
  if (state.status !== "signedIn") return <StorageGate>{children}</StorageGate>;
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
