import { useEffect } from "react";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";
import { keepAwake } from "@/platform/keepAwake";

/** Keeps the screen on while a download runs, because a phone that locks suspends the app. */
export function DownloadEffects(): null {
  const busy = useObservable(useSession().library.busy);
  useEffect(() => (busy ? keepAwake("downloads") : undefined), [busy]);
  return null;
}
