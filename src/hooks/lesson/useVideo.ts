import { useCallback, useEffect, useRef, useState } from "react";
import type { LessonFiles } from "@/data/lessonFiles";
import type { MediaFile } from "@/domain/schemas/media";
import { SILENCE_MS } from "@/offline/connection";
import type { Playback, VideoAddress } from "@/platform/video/types";
import { useLoaded, type Loaded } from "./useLoaded";

/** A second failure this near the first is the file's fault, and a new address would not help. */
const SAME_PLACE_SEC = 5;

export type Video = Loaded<VideoAddress> & {
  unplayable: boolean;
  /** Where a newly shown player starts. */
  resumeSec(): number;
  onPlayback(playback: Playback): void;
  onWaiting(waiting: boolean): void;
  onError(): void;
};

/**
 * A player says only that it failed, or waits without end. Asking for the address again tells offline from missing,
 * and renews a signed address that ran out in mid-lecture.
 */
export function useVideo(files: LessonFiles, file: MediaFile, startSec: number): Video {
  const address = useLoaded(useCallback(() => files.videoAddress(file), [files, file]));
  const [waiting, setWaiting] = useState(false);
  const [unplayable, setUnplayable] = useState(false);
  const [stalledBy, setStalledBy] = useState<unknown>();
  const positionSec = useRef<number>(undefined);
  const failedAtSec = useRef(-Infinity);

  function onError(): void {
    setWaiting(false);
    const atSec = positionSec.current ?? 0;
    if (Math.abs(atSec - failedAtSec.current) > SAME_PLACE_SEC) address.reload();
    else setUnplayable(true);
    failedAtSec.current = atSec;
  }

  useEffect(() => {
    if (!waiting) return;
    let ended = false;
    function giveUp(error: unknown): void {
      if (ended) return;
      setWaiting(false);
      setStalledBy(error);
    }
    const timer = setInterval(() => files.videoAddress(file).catch(giveUp), SILENCE_MS);
    return () => {
      ended = true;
      clearInterval(timer);
    };
  }, [waiting, files, file]);

  return {
    ...address,
    error: address.error ?? stalledBy,
    unplayable,
    onError,
    onWaiting: setWaiting,
    resumeSec: () => positionSec.current ?? startSec,
    onPlayback(playback) {
      positionSec.current = playback.positionSec;
    },
    reload() {
      setUnplayable(false);
      setStalledBy(undefined);
      address.reload();
    },
  };
}
