/** The player as it was at `atMs` on the monotonic clock. */
export type PlayerSample = { atMs: number; positionSec: number; rate: number; playing: boolean };

/** The player's clock and ours are read a moment apart. */
const SLACK_SEC = 0.4;

/** True when playing explains the move from one sample to the next, however far apart they are. A seek does not. */
export function playedBetween(before: PlayerSample, after: PlayerSample): boolean {
  if (!before.playing && !after.playing) return false;
  const playingSec = before.playing ? (after.atMs - before.atMs) / 1000 : 0;
  const movedSec = after.positionSec - before.positionSec;
  return movedSec > 0 && movedSec <= (playingSec + SLACK_SEC) * Math.max(before.rate, after.rate);
}
