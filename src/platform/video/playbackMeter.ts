import type { Span } from "@/domain/schemas/progress";
import { playedBetween, type PlayerSample } from "./playedBetween";
import type { CreatePlaybackMeter } from "./types";

/** The phone's players report no seeks, so what was played is worked out from one reading to the next. */
export const createPlaybackMeter: CreatePlaybackMeter = (player) => {
  let played: Span[] = [];
  let before: PlayerSample | undefined;

  return () => {
    // Not the event's position: events queue up behind a busy thread and then arrive all at once.
    const now = {
      atMs: performance.now(),
      positionSec: player.currentTime,
      rate: player.playbackRate,
      playing: player.playing,
    };
    if (before && playedBetween(before, now)) {
      const last = played.at(-1);
      played =
        last?.[1] === before.positionSec
          ? [...played.slice(0, -1), [last[0], now.positionSec]]
          : [...played, [before.positionSec, now.positionSec]];
    }
    before = now;
    return { positionSec: now.positionSec, played };
  };
};
