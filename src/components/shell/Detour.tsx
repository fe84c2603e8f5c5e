import { Redirect, useUnstableGlobalHref, type Href } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { signInProgress } from "@/data/signInProgress";

export type DetourProps = { to: Href };

/** Leads to a step that must come first, and remembers where she was going. */
export function Detour({ to }: DetourProps): ReactElement {
  const wanted = useUnstableGlobalHref();
  useEffect(() => signInProgress.rememberLink(wanted), [wanted]);
  return <Redirect href={to} />;
}
