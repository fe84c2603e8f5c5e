import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import type { LessonRef } from "@/offline/sync";
import { systemClock } from "@/offline/systemClock";
import { useSession } from "../useSession";

const SAVE_EVERY_MS = 10_000;
/** A longer gap between two ticks is a computer that slept. */
const LONGEST_GAP_MS = 120_000;

/** Counts the time for which the lesson is in the foreground. */
export function useTimeSpent(lesson: LessonRef): void {
  const { sync } = useSession();

  useFocusEffect(
    useCallback(() => {
      let inFront = AppState.currentState !== "background";
      let countedUntil = systemClock.monotonic();
      let unsavedMs = 0;

      function count(): void {
        const now = systemClock.monotonic();
        if (inFront) unsavedMs += Math.min(now - countedUntil, LONGEST_GAP_MS);
        countedUntil = now;
        const seconds = Math.floor(unsavedMs / 1000);
        unsavedMs -= seconds * 1000;
        if (inFront) sync.addTimeSpent(lesson, seconds).catch(() => (unsavedMs += seconds * 1000));
      }

      count();
      const timer = setInterval(count, SAVE_EVERY_MS);
      const subscription = AppState.addEventListener("change", (state) => {
        count();
        inFront = state === "active";
      });
      return () => {
        clearInterval(timer);
        subscription.remove();
        count();
      };
    }, [sync, lesson]),
  );
}
