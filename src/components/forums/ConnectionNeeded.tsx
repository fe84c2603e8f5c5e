import type { ReactElement } from "react";
import { AlertPill } from "@/components/ui";
import { useReachable } from "@/hooks/useReachable";

export type ConnectionNeededProps = { message: string };

/** For a list that was loaded before the connection went. One that was not shows its own offline state. */
export function ConnectionNeeded({ message }: ConnectionNeededProps): ReactElement | null {
  return useReachable() ? null : <AlertPill icon="cloud-off" message={message} />;
}
