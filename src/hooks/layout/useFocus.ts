import { useEffect, useRef, useState, type RefObject } from "react";
import type { Text, View } from "react-native";
import { enterScreen, focusHeading, rememberFocus } from "@/platform/focus";

export type ScreenFocus = { screenRef: RefObject<View | null>; headingRef: RefObject<Text | null> };

/** Brings the focus along whenever the screen comes to the front. */
export function useScreenFocus(inFront: boolean): ScreenFocus {
  const screenRef = useRef<View>(null);
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    if (inFront && screenRef.current && headingRef.current) return enterScreen(screenRef.current, headingRef.current);
  }, [inFront]);
  return { screenRef, headingRef };
}

/** For the heading of content that is replaced in place, such as a quiz's question. */
export function useFocusOnChange(page: number): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  const shown = useRef(page);
  useEffect(() => {
    if (shown.current !== page && headingRef.current) focusHeading(headingRef.current);
    shown.current = page;
  }, [page]);
  return headingRef;
}

/** On unmounting, the focus goes back to where it was. That is read while rendering, before a field can take it. */
export function useReturnFocus(): void {
  const [giveBack] = useState(rememberFocus);
  useEffect(() => giveBack, [giveBack]);
}
