import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { warnBeforeClosing } from "@/platform/closeWarning";

export type LeaveGuard = {
  /** The props of the sheet that asks. */
  question: { visible: boolean; onDiscard(): void; onKeep(): void };
  /** Call before navigating away from work that has just been saved. */
  release(): void;
};

/** Holds a screen with unsaved work against every way of going back, until the user agrees to lose it. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<{ leave(): void }>();

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else setHeld({ leave });
  });
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);

  return {
    question: {
      visible: held !== undefined,
      onKeep: () => setHeld(undefined),
      onDiscard() {
        setHeld(undefined);
        held?.leave();
      },
    },
    release: () => void (released.current = true),
  };
}
