import { useCallback, useEffect, useRef, useState } from "react";
import type { LessonFiles } from "@/data/lessonFiles";
import type { MediaFile } from "@/domain/schemas/media";
import { SILENCE_MS } from "@/offline/connection";
import type { Observable } from "@/offline/observable";
import type { PlayerListener } from "@/platform/video/followPlayer";
import type { VideoAddress } from "@/platform/video/types";
import { useLoaded, type Loaded } from "./useLoaded";

/** A second failure this near the first is the file's fault, and a new address would not help. */
const SAME_PLACE_SEC = 5;
/** A player that finds a length further than this from the server's may be reading a damaged index. */
const SAME_LENGTH_SEC = 2;

export type Video = Loaded<VideoAddress> & {
  unplayable: boolean;
  listener: Pick<PlayerListener, "onWaiting" | "onReady" | "onError">;
};

type Trouble = { checking?: boolean; unplayable?: boolean; error?: unknown };

/**
 * A player says only that it failed, or waits without end. Checking the file tells offline from missing and mends a
 * damaged download, and asking for the address again renews a signed one that ran out in mid-lecture.
 */
export function useVideo(files: LessonFiles, file: MediaFile, positionSec: Observable<number | undefined>): Video {
  const address = useLoaded(useCallback(() => files.videoAddress(file), [files, file]));
  const { reload } = address;
  const [waiting, setWaiting] = useState(false);
  const [trouble, setTrouble] = useState<Trouble>({});
  const failedAtSec = useRef(-Infinity);

  const stopFor = useCallback((found: Trouble): void => {
    setWaiting(false);
    setTrouble(found);
  }, []);

  function checkAndReload(onlyIfMended: boolean): void {
    stopFor({ checking: true });
    files.check(file).then(
      (mended) => {
        const unplayable = onlyIfMended && !mended;
        setTrouble({ unplayable });
        if (!unplayable) reload();
      },
      (error: unknown) => setTrouble({ error }),
    );
  }

  useEffect(() => {
    if (!waiting) return;
    let ended = false;
    let timer = setTimeout(check, files.patienceMs);
    function check(): void {
      files.check(file).then(
        (mended) => {
          if (mended) reload();
          if (!ended) timer = setTimeout(check, SILENCE_MS);
        },
        (error: unknown) => ended || stopFor({ error }),
      );
    }
    return () => {
      ended = true;
      clearTimeout(timer);
    };
  }, [waiting, files, file, reload, stopFor]);

  return {
    value: trouble.checking ? undefined : address.value,
    error: trouble.error ?? (trouble.checking ? undefined : address.error),
    unplayable: trouble.unplayable ?? false,
    reload: () => checkAndReload(false),
    listener: {
      onWaiting: setWaiting,
      onReady(durationSec) {
        if (!(Math.abs(durationSec - (file.durationSec ?? durationSec)) > SAME_LENGTH_SEC)) return;
        files.check(file).then(
          (mended) => mended && reload(),
          (error: unknown) => stopFor({ error }),
        );
      },
      onError() {
        const atSec = positionSec.get() ?? 0;
        checkAndReload(Math.abs(atSec - failedAtSec.current) <= SAME_PLACE_SEC);
        failedAtSec.current = atSec;
      },
    },
  };
}
