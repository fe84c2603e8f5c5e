import { Redirect } from "expo-router";
import { use, type ReactElement, type ReactNode } from "react";
import { useProfile } from "@/hooks/useProfile";
import { SessionContext } from "@/hooks/useSession";

export type RouteGuardProps = { name: string; children: ReactNode };

/** Wraps every screen, so that a new route cannot forget to ask for a session. */
export function RouteGuard({ name, children }: RouteGuardProps): ReactElement {
  if (use(SessionContext)) return <SignedInGuard name={name}>{children}</SignedInGuard>;
  return name === "sign-in" ? <>{children}</> : <Redirect href="/sign-in" />;
}

function SignedInGuard({ name, children }: RouteGuardProps): ReactElement {
  const { profile } = useProfile();
  if (!profile.displayName && name !== "onboarding") return <Redirect href="/onboarding" />;
  return name === "sign-in" ? <Redirect href="/" /> : <>{children}</>;
}
