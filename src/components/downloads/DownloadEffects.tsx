import { useEffect } from "react";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";
import { keepAwake } from "@/platform/keepAwake";

export function DownloadEffects(): null {
  const { downloads: downloads, sync } = useSession();
  const busy = useObservable(downloads.busy);
  const enrollments = useObservable(sync.state, ({ courses }) =>
    [...courses.values()].map(({ enrollment }) => `${enrollment.id} ${enrollment.status}`).join(),
  );
  useEffect(() => downloads.enrollmentsChanged(), [downloads, enrollments]);
  // A phone that locks suspends the app.
  useEffect(() => (busy ? keepAwake("downloads") : undefined), [busy]);
  return null;
}
