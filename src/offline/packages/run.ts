import type { MediaFile } from "@/domain/schemas/media";
import { patienceFor } from "../connection";
import { reportError } from "../reportError";
import { commitLesson } from "./commitLesson";
import { isHeld } from "./contents";
import type { Engine } from "./engine";
import { fetchManifest, MANIFEST_BYTES } from "./fetchManifest";
import { receiveFile } from "./incomingFile";
import { isLarge, type NamedFiles } from "./manifest";
import type { Job } from "./plan";
import { verdictOn, withRetries } from "./retries";

/**
 * Small files wait for round trips, so five go at once. Large ones share the bandwidth, so each takes two lanes
 * and the next lesson is ready early. A browser's sixth connection stays free for everything else.
 */
const LANES = 5;
const lanesFor = (file: MediaFile): number => (isLarge(file) ? 2 : 1);

export type Run = {
  /** Whether these are the very jobs that the run still has before it. */
  covers(jobs: Job[]): boolean;
  abort(): void;
  /** Resolves when nothing is in flight any more. Never rejects. */
  ended: Promise<void>;
};

const identity = ({ key, request }: Job): string => `${key} ${request.id} ${request.manifest}`;

/** One pass over a plan. When the plan changes the run is replaced, which costs little: files go on from their last byte. */
export function startRun(engine: Engine, jobs: Job[], onJobEnd: (job: Job) => void): Run {
  const { storage, activity } = engine;
  const controller = new AbortController();
  const { signal } = controller;
  const open = new Set(jobs.map(identity));
  const transfers = new Map<string, Promise<void>>();
  let lanesTaken = 0;
  let onLaneFree: (() => void) | undefined;

  async function transfer(name: string, file: MediaFile): Promise<void> {
    lanesTaken += lanesFor(file);
    activity.noteTransfer(name, true);
    engine.progressed();
    try {
      await withRetries(engine, signal, (attempt, onBytes) => receiveFile(engine, [name, file], attempt, onBytes));
    } finally {
      activity.noteTransfer(name, false);
      lanesTaken -= lanesFor(file);
      onLaneFree?.();
    }
  }

  /** Resolves once each missing file of the lesson has been given a lane, with the promises of their arrival. */
  async function dispatch(job: Job, files: NamedFiles): Promise<Promise<void>[]> {
    const arrivals: Promise<void>[] = [];
    for (const [name, file] of files) {
      if (isHeld(storage.contents, name, file)) continue;
      if (!transfers.has(name)) {
        while (lanesTaken + lanesFor(file) > LANES) await new Promise<void>((resolve) => (onLaneFree = resolve));
        transfers.set(name, transfer(name, file));
      }
      const arrival = transfers.get(name) ?? Promise.resolve();
      arrival.catch((error: unknown) => noteFailure(job, error));
      arrivals.push(arrival);
    }
    return arrivals;
  }

  async function finishLesson(job: Job, arrivals: Promise<void>[]): Promise<void> {
    const outcomes = await Promise.allSettled(arrivals);
    if (job.kind !== "lesson" || outcomes.some(({ status }) => status === "rejected")) return;
    await commitLesson(engine, job.request, job.entry);
  }

  function noteFailure(job: Job, error: unknown): void {
    if (signal.aborted) return;
    const verdict = verdictOn(error);
    if (verdict === "diskFull" || verdict === "needsSignIn") {
      activity.halt(verdict);
      controller.abort();
    } else {
      activity.noteProblem(job.key, verdict);
      if (verdict === "failed") reportError(error, "downloading");
    }
  }

  async function pass(): Promise<void> {
    const working: Promise<void>[] = [];
    for (const job of jobs) {
      if (signal.aborted) break;
      const work =
        job.kind === "manifest"
          ? withRetries(engine, signal, ({ isLast }) =>
              fetchManifest(engine, job.request, { signal, patienceMs: isLast ? patienceFor(MANIFEST_BYTES) : 0 }),
            )
          : finishLesson(job, await dispatch(job, job.files));
      working.push(
        work
          .catch((error: unknown) => noteFailure(job, error))
          .then(() => {
            open.delete(identity(job));
            onJobEnd(job);
          }),
      );
    }
    await Promise.all(working);
  }

  return {
    covers: (planned) => planned.length === open.size && planned.every((job) => open.has(identity(job))),
    abort: () => controller.abort(),
    ended: pass(),
  };
}
