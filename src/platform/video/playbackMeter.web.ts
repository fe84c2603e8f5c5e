import type { CreatePlaybackMeter } from "./types";

/** A browser keeps its own exact record of what was played. */
export const createPlaybackMeter: CreatePlaybackMeter = (_player, view) => {
  const video: HTMLVideoElement = view?.nativeRef.current;
  return () => {
    const { currentTime, played } = video;
    return {
      positionSec: currentTime,
      played: Array.from({ length: played.length }, (_, index) => [played.start(index), played.end(index)]),
    };
  };
};
