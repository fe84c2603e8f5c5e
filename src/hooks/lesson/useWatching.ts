import { useRef, useState } from "react";
import { mainFileOf } from "@/data/lessonFiles";
import { WATCHED_PERCENT_NEEDED, watchedPercent } from "@/domain/learning/completion";
import { mergeWatched, uniteSpans } from "@/domain/learning/spans";
import { recordingIdOf } from "@/domain/recordings";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Span } from "@/domain/schemas/progress";
import { lessonViewOf, resumePointOf } from "@/offline/sync";
import { systemClock } from "@/offline/systemClock";
import type { Playback } from "@/platform/video/types";
import { useSyncState } from "../sync/useSyncState";
import { useSession } from "../useSession";
import { useSaver, type Saver } from "./useSaver";

/** The player reports several times a second, so this keeps saves at most 5 s apart. */
const SAVE_AFTER_MS = 4_500;

export type Watching = Pick<Saver, "failure"> & {
  startSec: number;
  percent: number;
  onPlayback(playback: Playback, stopped: boolean): void;
};

export function useWatching(lesson: PackagedLesson): Watching {
  const { sync } = useSession();
  const { save, failure } = useSaver();
  const row = useSyncState(({ progress }) => progress.get(lesson.id));
  const [unsavedPercent, setUnsavedPercent] = useState(0);
  const lastSave = useRef({ atMs: -Infinity, positionSec: -1 });
  /** Each size has a player of its own, and a save must cover one that failed before the switch. */
  const playedHere = useRef<Span[]>([]);
  const video = mainFileOf(lesson);

  function percentWith(played: Span[]): number {
    const { watched } = lessonViewOf(sync.state.get(), lesson.id);
    return watchedPercent(mergeWatched([watched, { [recordingIdOf(video)]: played }]), video);
  }

  function onPlayback(playback: Playback, stopped: boolean): void {
    // A paused player goes on reporting, and must not undo how far another device has come meanwhile.
    if (playback.positionSec === lastSave.current.positionSec) return;
    const atMs = systemClock.monotonic();
    const played = (playedHere.current = uniteSpans([...playedHere.current, ...playback.played]));
    const percent = percentWith(played);
    const completes = percent >= WATCHED_PERCENT_NEEDED && row?.work.state !== "completed";
    setUnsavedPercent(percent);
    if (!stopped && !completes && atMs - lastSave.current.atMs < SAVE_AFTER_MS) return;
    lastSave.current = { atMs, positionSec: playback.positionSec };
    save(() => sync.savePlayback(lesson, { ...playback, played }));
  }

  return {
    startSec: resumePointOf(row, lesson),
    percent: Math.max(unsavedPercent, watchedPercent(row?.work.watched ?? {}, video)),
    onPlayback,
    failure,
  };
}
