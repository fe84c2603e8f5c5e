import type { Work } from "@/domain/learning/merge";
import { limits } from "@/domain/limits";
import type { AttemptItem, ProgressItem, Upload } from "@/domain/schemas/progress";
import { byTime } from "./lessonViews";
import type { Records } from "./types";

/** A waiting item as it is sent. `edits` and `work` tell later whether its row has changed since. */
export type Outgoing =
  | { kind: "progress"; id: string; item: ProgressItem; edits: number; work: Work }
  | { kind: "attempt"; id: string; item: AttemptItem };

export type Batcher = {
  /** What waits now, in the order in which to send it. */
  waiting(records: Records): Outgoing[];
  /** Takes the next batch off the front of `queue`. */
  take(queue: Outgoing[]): Outgoing[];
  succeeded(itemsLeft: number): void;
  failed(batch: Outgoing[], serverAnswers: boolean): void;
};

export function uploadOf(batch: Outgoing[]): Upload {
  return {
    progress: batch.flatMap((entry) => (entry.kind === "progress" ? [entry.item] : [])),
    attempts: batch.flatMap((entry) => (entry.kind === "attempt" ? [entry.item] : [])),
  };
}

export function keyOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

/** Doubling after every success would make every second request fail on a slow link. */
const SUCCESSES_TO_GROW = 4;
const ENVELOPE_BYTES = JSON.stringify(uploadOf([])).length;

/** Decides what goes into each request, so that neither a slow link, a strict proxy nor one bad item jams the queue. */
export function createBatcher(): Batcher {
  const encoder = new TextEncoder();
  let maxItems: number = limits.uploadItems;
  let successes = 0;
  let outageSeen = false;
  /** Items that failed on their own, the latest last. They go behind the rest, one to a request. */
  const suspects = new Set<string>();

  return {
    waiting({ progress, attempts }) {
      const entries = new Map<string, Outgoing>();
      const add = (entry: Outgoing): unknown => entries.set(keyOf(entry), entry);
      const unsent = [...attempts.values()].filter(({ pendingSync }) => pendingSync).sort(byTime);
      for (const { id, lessonId, lessonVersion, answers, at, quizId, scorePercent } of unsent) {
        const taken = quizId ? { quizId } : { shownPercent: scorePercent };
        add({ kind: "attempt", id, item: { id, lessonId, lessonVersion, answers, at, ...taken } });
      }
      for (const { pendingSync, lessonId, work, edits, completedAt } of progress.values()) {
        if (pendingSync) add({ kind: "progress", id: lessonId, item: { lessonId, ...work, completedAt }, edits, work });
      }
      for (const key of suspects) {
        const entry = entries.get(key);
        if (entry && entries.delete(key)) add(entry);
        else suspects.delete(key);
      }
      return [...entries.values()];
    },

    take(queue) {
      let count = 0;
      let bytes = ENVELOPE_BYTES;
      for (const entry of queue) {
        bytes += encoder.encode(JSON.stringify(entry.item)).length + 1;
        if (count > 0 && (count >= maxItems || bytes > limits.uploadBytes || suspects.has(keyOf(entry)))) break;
        count += 1;
      }
      return queue.splice(0, count);
    },

    succeeded(itemsLeft) {
      outageSeen = false;
      successes += 1;
      if (itemsLeft === 0) maxItems = limits.uploadItems;
      else if (successes % SUCCESSES_TO_GROW === 0) maxItems = Math.min(limits.uploadItems, maxItems * 2);
    },

    failed(batch, serverAnswers) {
      successes = 0;
      // Losing the connection says nothing about the batch, unless it happens again before any gets through.
      if (!serverAnswers && !outageSeen) return void (outageSeen = true);
      if (batch.length > 1) return void (maxItems = Math.floor(batch.length / 2));
      for (const key of serverAnswers ? batch.map(keyOf) : []) {
        suspects.delete(key);
        suspects.add(key);
      }
    },
  };
}
