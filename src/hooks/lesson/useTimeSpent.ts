import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import type { LessonRef } from "@/offline/sync";
import { systemClock } from "@/offline/systemClock";
import { fullscreenBeats } from "@/platform/video/fullscreenBeats";
import { useSession } from "../useSession";

const SAVE_EVERY_MS = 10_000;
/** A longer gap between two ticks is a computer that slept. */
const LONGEST_GAP_MS = 120_000;
const LONGEST_BEAT_MS = 1_000;

/** Counts the time for which the lesson is in the foreground. */
export function useTimeSpent(lesson: LessonRef): void {
  const { sync } = useSession();

  useFocusEffect(
    useCallback(() => {
      let inFront = AppState.currentState !== "background";
      let countedUntil = systemClock.monotonic();
      let unsavedMs = 0;

      function count(atMostMs: number): void {
        const now = systemClock.monotonic();
        unsavedMs += Math.min(now - countedUntil, atMostMs);
        countedUntil = now;
      }

      function save(): void {
        const seconds = Math.floor(unsavedMs / 1000);
        unsavedMs -= seconds * 1000;
        sync.addTimeSpent(lesson, seconds).catch(() => (unsavedMs += seconds * 1000));
      }

      function tick(): void {
        count(inFront ? LONGEST_GAP_MS : 0);
        if (inFront || unsavedMs >= 1000) save();
      }

      tick();
      const timer = setInterval(tick, SAVE_EVERY_MS);
      const subscription = AppState.addEventListener("change", (state) => {
        tick();
        inFront = state === "active";
      });
      const stopBeats = fullscreenBeats.subscribe(() => {
        count(LONGEST_BEAT_MS);
        if (unsavedMs >= SAVE_EVERY_MS) save();
      });
      return () => {
        clearInterval(timer);
        subscription.remove();
        stopBeats();
        tick();
      };
    }, [sync, lesson]),
  );
}
