import type { MediaFile } from "@/domain/schemas/media";
import { commitLesson } from "./commitLesson";
import type { Context } from "./context";
import { fetchFile } from "./fetchFile";
import { fetchManifest } from "./fetchManifest";
import { isHeld } from "./inventory";
import { isLarge, type ManifestLesson } from "./manifest";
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
export function startRun(context: Context, jobs: Job[], onJobEnd: (job: Job) => void): Run {
  const { shelf, activity } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const open = new Set(jobs.map(identity));
  const transfers = new Map<string, Promise<void>>();
  let lanesTaken = 0;
  let onLaneFree: (() => void) | undefined;

  async function transfer(name: string, file: MediaFile): Promise<void> {
    lanesTaken += lanesFor(file);
    activity.inFlight.add(name);
    context.progressed();
    try {
      await withRetries(context, signal, (attempt) => fetchFile(context, name, file, attempt));
    } catch (error) {
      // The learner's retry gets four checks of a block again.
      if (!signal.aborted) delete activity.positions.get(name)?.badBlock;
      throw error;
    } finally {
      activity.inFlight.delete(name);
      lanesTaken -= lanesFor(file);
      onLaneFree?.();
    }
  }

  /** Resolves once each missing file of the lesson has been given a lane, with the promises of their arrival. */
  async function dispatch(job: Job, entry: ManifestLesson): Promise<Promise<void>[]> {
    const arrivals: Promise<void>[] = [];
    for (const [name, file] of entry.files) {
      if (isHeld(shelf.inventory, name, file)) continue;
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

  async function finishLesson(job: Job, entry: ManifestLesson, arrivals: Promise<void>[]): Promise<void> {
    const outcomes = await Promise.allSettled(arrivals);
    if (outcomes.some(({ status }) => status === "rejected")) return;
    await commitLesson(context, job.request, entry);
  }

  function noteFailure(job: Job, error: unknown): void {
    if (signal.aborted) return;
    const verdict = verdictOn(error);
    if (verdict === "diskFull" || verdict === "needsSignIn") {
      activity[verdict] = true;
      controller.abort();
    } else {
      activity.problems.set(job.key, verdict);
    }
  }

  async function pass(): Promise<void> {
    const working: Promise<void>[] = [];
    for (const job of jobs) {
      if (signal.aborted) break;
      const work = job.entry
        ? finishLesson(job, job.entry, await dispatch(job, job.entry))
        : withRetries(context, signal, () => fetchManifest(context, job.request, signal));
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
