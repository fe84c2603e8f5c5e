import { observable, type Observable } from "../observable";
import { jobKey, type Context } from "./context";
import { pendingLessons } from "./inventory";
import { plan, type Job } from "./plan";
import { KEYS, type PackageRequest } from "./records";
import { startRun, type Run } from "./run";
import { alarm } from "./timing";

const OTHER_TAB_POLL_MS = 1_000;
const UPDATE_SWEEP_MS = 5_000;

export type Downloader = {
  busy: Observable<boolean>;
  /** Brings what is being fetched in line with the plan. Call it after anything that the plan depends on changes. */
  steer(): void;
  /** Resolves when a run that has been aborted has let go of its files. */
  windDown(): Promise<void>;
};

/** What a run has found out that must outlive the app: which files the server lacks, and that a download is over. */
function outcomeOf({ shelf, activity }: Context, request: PackageRequest): Partial<PackageRequest> | null {
  if (!shelf.inventory.manifests.has(request.programId)) return null;
  const pending = pendingLessons(shelf.inventory, request).map(({ lesson }) => lesson);
  if (pending.length === 0) {
    return request.keptBytes === 0 && !request.mobileData && !request.paused
      ? null
      : { keptBytes: 0, mobileData: false, paused: false };
  }
  const missing = pending
    .filter((lesson) => activity.problems.get(jobKey(request.programId, lesson)) === "unavailable")
    .filter(({ id, version }) => request.unavailable[id] !== version);
  if (missing.length === 0) return null;
  return { unavailable: { ...request.unavailable, ...Object.fromEntries(missing.map((it) => [it.id, it.version])) } };
}

/** `reconcile` reads the device again, steers, and never rejects. */
export function createDownloader(context: Context, lifetime: AbortSignal, reconcile: () => Promise<void>): Downloader {
  const { store, shelf, clock } = context;
  const busy = observable(false);
  let stage: "idle" | "waiting" | "holding" = "idle";
  let run: Run | undefined;
  let aborted: Promise<void> | undefined;
  let mayBeStale = false;

  // A tab that waits for its turn still shows the other's bytes.
  const followOtherTab = alarm(clock, lifetime, OTHER_TAB_POLL_MS, () => {
    if (stage !== "waiting") return;
    mayBeStale = true;
    void reconcile().then(followOtherTab);
  });
  // A long update gives back the space of replaced files as it goes.
  const sweepSoon = alarm(clock, lifetime, UPDATE_SWEEP_MS, () => void (run && reconcile()));

  function onJobEnd({ request, entry }: Job): void {
    if (!entry) steer();
    else if (request.keptBytes !== undefined) sweepSoon();
    context.progressed();
  }

  async function recordOutcomes(): Promise<void> {
    const decided = [...shelf.inventory.requests.values()].filter((request) => outcomeOf(context, request));
    await Promise.allSettled(
      decided.map(({ programId }) => shelf.editRequest(programId, (request) => outcomeOf(context, request))),
    );
  }

  async function takeTurn(): Promise<void> {
    stage = "holding";
    if (mayBeStale) {
      mayBeStale = false;
      context.activity.positions.clear();
      await reconcile();
    }
    if (lifetime.aborted) return;
    run = startRun(context, plan(context), onJobEnd);
    await run.ended;
    run = undefined;
    await recordOutcomes();
    await reconcile();
  }

  function steer(): void {
    const jobs = lifetime.aborted ? [] : plan(context);
    if (run && (lifetime.aborted || !run.covers(jobs))) {
      run.abort();
      aborted = run.ended;
    }
    if (stage === "idle" && jobs.length > 0) {
      stage = "waiting";
      followOtherTab();
      // One tab at a time fetches. The lock passes on by itself when that tab closes.
      void store.exclusive(`${KEYS}transfers`, takeTurn).then(() => {
        stage = "idle";
        steer();
      });
    }
    busy.set(stage !== "idle" && !lifetime.aborted);
  }

  return { busy, steer, windDown: async () => aborted };
}
