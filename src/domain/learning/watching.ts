import { recordingIdOf } from "../recordings";
import type { Span, Watched } from "../schemas/progress";
import type { VideoFile } from "./completion";
import { gapsIn } from "./spans";

/** Shorter stretches are what a seek or a pause leaves behind, and not worth a visit. */
const NEGLIGIBLE_SEC = 1;

export function unwatchedParts(watched: Watched, video: VideoFile): Span[] {
  const gaps = gapsIn(watched[recordingIdOf(video)] ?? [], video.durationSec ?? 0);
  return gaps.filter(([from, to]) => to - from >= NEGLIGIBLE_SEC);
}

/** The learner has played another recording that this lesson had. */
export function wasReplaced(watched: Watched, video: VideoFile): boolean {
  return Object.keys(watched).some((file) => file !== recordingIdOf(video));
}

/** Where she stopped, unless that is the end or a place in another file: then the first part that she has not seen. */
export function startingPoint(stoppedSec: number, watched: Watched, video: VideoFile): number {
  const atEnd = stoppedSec >= (video.durationSec ?? Infinity) - NEGLIGIBLE_SEC;
  const inThisFile =
    !wasReplaced(watched, video) ||
    (watched[recordingIdOf(video)] ?? []).some(([from, to]) => from <= stoppedSec && stoppedSec <= to + NEGLIGIBLE_SEC);
  return inThisFile && !atEnd ? stoppedSec : (unwatchedParts(watched, video)[0]?.[0] ?? 0);
}
