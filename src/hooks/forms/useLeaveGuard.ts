import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef, useState } from "react";
import { holdBrowserExits } from "@/platform/browserExits";

export type LeaveGuard = {
  /** The props of the sheet that asks. */
  question: { visible: boolean; onDiscard(): void; onKeep(): void };
  /** Call before navigating away from work that has just been saved. */
  release(): void;
};

/** Holds a screen with unsaved work against every way of going back, until the user agrees to lose it. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<{ leave(): void }>();

  const ask = useCallback((leave: () => void): void => (released.current ? leave() : setHeld({ leave })), []);
  const release = (): void => void (released.current = true);

  usePreventRemove(unsaved, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useEffect(() => (unsaved ? holdBrowserExits(ask) : undefined), [unsaved, ask]);

  return {
    question: {
      visible: held !== undefined,
      onKeep: () => setHeld(undefined),
      onDiscard() {
        setHeld(undefined);
        onDiscard?.();
        release();
        held?.leave();
      },
    },
    release,
  };
}
