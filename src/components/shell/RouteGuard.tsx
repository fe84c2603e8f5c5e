import { Redirect, useUnstableGlobalHref, type Href } from "expo-router";
import { use, useEffect, type ReactElement, type ReactNode } from "react";
import { needsOnboarding } from "@/data/profile";
import { signInProgress } from "@/data/signInProgress";
import { useFreshProfile } from "@/hooks/useProfile";
import { SessionContext } from "@/hooks/useSession";

export type RouteGuardProps = { name: string; children: ReactNode };

/** Wraps every screen, so that a new route cannot forget to ask for a session. */
export function RouteGuard({ name, children }: RouteGuardProps): ReactElement {
  if (use(SessionContext)) return <SignedInGuard name={name}>{children}</SignedInGuard>;
  return name === "sign-in" ? <>{children}</> : <Detour to="/sign-in" />;
}

function SignedInGuard({ name, children }: RouteGuardProps): ReactElement {
  const onboarded = !needsOnboarding(useFreshProfile());
  const arrived = onboarded && name !== "sign-in" && name !== "onboarding";
  useEffect(() => {
    if (arrived) signInProgress.update({ link: undefined });
  }, [arrived]);

  if (!onboarded && name !== "onboarding") return <Detour to="/onboarding" />;
  return name === "sign-in" ? <Redirect href={signInProgress.destination()} /> : <>{children}</>;
}

/** Leads to a step that must come first, and remembers where she was going. */
function Detour({ to }: { to: Href }): ReactElement {
  const wanted = useUnstableGlobalHref();
  useEffect(() => signInProgress.rememberLink(wanted), [wanted]);
  return <Redirect href={to} />;
}
