import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError, patienceFor } from "../connection";
import { reportError } from "../reportError";
import { fitsBundle, inBundles, type Bundle, type NamedFile } from "./bundles";
import { commitLesson } from "./commitLesson";
import { isHeld } from "./contents";
import type { Engine } from "./engine";
import { fetchBundle } from "./fetchBundle";
import { fetchManifest, MANIFEST_BYTES } from "./fetchManifest";
import { receiveFile } from "./incomingFile";
import { createLanes } from "./lanes";
import { isLarge, type NamedFiles } from "./manifest";
import type { Job } from "./plan";
import { verdictOn, withRetries } from "./retries";

/**
 * Small files wait for round trips, so five go at once. Large ones share the bandwidth, so each takes two lanes
 * and the next lesson is ready early. A browser's sixth connection stays free for everything else.
 */
const LANES = 5;
const lanesFor = (file: MediaFile): number => (isLarge(file) ? 2 : 1);
const BUNDLE_LANES = 2;
/** After so many in a row, something on the way does not let bundles through, and the run asks file by file. */
const FRUITLESS_BUNDLES = 2;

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
  const lanes = createLanes(LANES);
  let fruitlessBundles = 0;

  async function transfer(files: NamedFile[], release: () => void, fetch: () => Promise<void>): Promise<void> {
    for (const [name] of files) activity.noteTransfer(name, true);
    engine.progressed();
    try {
      await fetch();
    } finally {
      for (const [name] of files) activity.noteTransfer(name, false);
      release();
    }
  }

  /** A course that has failed must not try each of its thousands of files as well. */
  const isGivenUp = (job: Job): boolean =>
    signal.aborted || (job.kind !== "manifest" && !!job.entry.lesson.course && activity.problems.has(job.key));

  function transferAlone(job: Job, named: NamedFile, release: () => void): Promise<void> {
    return transfer([named], release, async () => {
      if (isGivenUp(job)) throw new CancelledError();
      await withRetries(engine, signal, (attempt, onBytes) => receiveFile(engine, named, attempt, onBytes));
    });
  }

  function startBundle(job: Job, bundle: Bundle, release: () => void): void {
    const fetched = transfer(bundle, release, async () => {
      if (fruitlessBundles >= FRUITLESS_BUNDLES || isGivenUp(job)) return;
      fruitlessBundles = (await fetchBundle(engine, bundle, signal)) ? 0 : fruitlessBundles + 1;
    });
    for (const [name, file] of bundle) {
      const arrival = fetched.then(async () => {
        if (!isHeld(storage.contents, name, file))
          await transferAlone(job, [name, file], await lanes.take(lanesFor(file)));
      });
      transfers.set(name, arrival);
    }
  }

  /** Resolves once each missing file of the lesson has been given a lane, with the promises of their arrival. */
  async function dispatch(job: Job, files: NamedFiles): Promise<Promise<void>[]> {
    const arrivals: Promise<void>[] = [];
    function expect([name]: NamedFile): void {
      const arrival = transfers.get(name) ?? Promise.resolve();
      arrival.catch((error: unknown) => noteFailure(job, error));
      arrivals.push(arrival);
    }
    const missing = [...files].filter(([name, file]) => !isHeld(storage.contents, name, file));
    const bundled = new Set(missing.filter((named) => !transfers.has(named[0]) && fitsBundle(storage.contents, named)));
    for (const bundle of inBundles([...bundled])) {
      startBundle(job, bundle, await lanes.take(BUNDLE_LANES));
      bundle.forEach(expect);
    }
    for (const named of missing.filter((one) => !bundled.has(one))) {
      const [name, file] = named;
      if (!transfers.has(name)) transfers.set(name, transferAlone(job, named, await lanes.take(lanesFor(file))));
      expect(named);
    }
    return arrivals;
  }

  async function finishLesson(job: Job, arrivals: Promise<void>[]): Promise<void> {
    const outcomes = await Promise.allSettled(arrivals);
    if (job.kind !== "lesson" || outcomes.some(({ status }) => status === "rejected")) return;
    await commitLesson(engine, job.request, job.entry);
  }

  function noteFailure(job: Job, error: unknown): void {
    // A file that was given up leaves its lesson pending, for the next run.
    if (signal.aborted || error instanceof CancelledError) return;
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
