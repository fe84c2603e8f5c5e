import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";
import { AppState } from "react-native";
import type { LessonRef } from "@/offline/sync";
import { startTimeCounter } from "@/offline/sync/timeSpent";
import { systemClock } from "@/offline/systemClock";
import { fullscreenBeats } from "@/platform/video/fullscreenBeats";
import { useSession } from "../useSession";

const TICK_MS = 1_000;
/** A longer gap between two ticks is a computer that slept. */
const LONGEST_GAP_MS = 120_000;

/** Counts the time for which the lesson is in the foreground. */
export function useTimeSpent(lesson: LessonRef): void {
  const session = useSession();
  const focused = useIsFocused();

  // A layout effect, so that the count begins as the lesson is drawn.
  useLayoutEffect(() => {
    if (!focused) return;
    const counter = startTimeCounter(session, lesson);
    let inFront = AppState.currentState !== "background";
    let countedUntil = systemClock.monotonic();

    function count(atMostMs = inFront ? LONGEST_GAP_MS : 0): void {
      const now = systemClock.monotonic();
      counter.add(Math.min(now - countedUntil, atMostMs));
      countedUntil = now;
    }

    const timer = setInterval(() => count(), TICK_MS);
    const stopBeats = fullscreenBeats.subscribe(() => count(TICK_MS));
    const subscription = AppState.addEventListener("change", (state) => {
      count();
      counter.save();
      inFront = state === "active";
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
      stopBeats();
      count();
      counter.end();
    };
  }, [session, lesson, focused]);
}
