import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSession } from "../useSession";

/** Brings outlines and progress up to date whenever the screen comes into view. Unchanged, that costs one 304. */
export function useChangesOnFocus(): void {
  const { sync } = useSession();
  useFocusEffect(useCallback(() => void sync.readChanges(), [sync]));
}
