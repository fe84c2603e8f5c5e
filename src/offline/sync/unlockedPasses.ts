import { isEnrolled } from "./enrollments";
import { attemptsOf, knownTermsOf } from "./lessonViews";
import type { RecordStore } from "./recordStore";
import { queued } from "./storedSchemas";
import type { LocalAttempt, Records } from "./types";

/**
 * A pass that was refused for want of attempts goes again by itself once the school allows another. A failure does not:
 * it would use up that attempt. Call it after a read, when the device counts at least the attempts that the server does.
 */
export function queueUnlockedPasses(records: RecordStore, held: Records): Promise<void> {
  const best = new Map<string, LocalAttempt>();
  for (const attempt of held.attempts.values()) {
    const { refused, passed, lessonId, scorePercent } = attempt;
    if (refused === "quiz_locked" && passed && scorePercent > (best.get(lessonId)?.scorePercent ?? -1))
      best.set(lessonId, attempt);
  }
  const unlocked = [...best.values()].filter(({ lessonId, programId }) => {
    const course = held.courses.get(programId);
    const { maxAttempts, extraAttempts } = knownTermsOf(course, lessonId);
    const counted = attemptsOf(held, lessonId);
    return isEnrolled(course) && counted.length < maxAttempts + extraAttempts && !counted.some(({ passed }) => passed);
  });
  return records.updateAll(
    "attempts",
    unlocked.map(({ id }) => [id, (attempt) => (attempt?.refused ? queued(attempt) : attempt)]),
  );
}
