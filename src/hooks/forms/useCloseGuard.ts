import { useEffect, useState } from "react";
import { holdBrowserExits } from "@/platform/browserExits";
import type { LeaveGuard } from "./useLeaveGuard";

export type CloseGuard = Pick<LeaveGuard, "question"> & {
  /** The sheet's `onClose`. */
  close(): void;
};

/** `useLeaveGuard` for a sheet: closing it over unsaved text asks first, and so does the browser's Back. */
export function useCloseGuard(unsaved: boolean, onClose: () => void): CloseGuard {
  const [asking, setAsking] = useState(false);
  useEffect(() => (unsaved ? holdBrowserExits(() => setAsking(true)) : undefined), [unsaved]);
  return {
    close: unsaved ? () => setAsking(true) : onClose,
    question: {
      visible: asking,
      onKeep: () => setAsking(false),
      onDiscard() {
        setAsking(false);
        onClose();
      },
    },
  };
}
