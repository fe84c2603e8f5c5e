import { observable, type Observable } from "../observable";
import { reportAs } from "../reportError";
import type { Engine } from "./engine";
import { jobsOf, plan, type Job } from "./plan";
import { KEYS, SETTLED, type PackageRequest } from "./records";
import { startRun, type Run } from "./run";
import { throttled } from "./timing";

const OTHER_TAB_POLL_MS = 1_000;
const UPDATE_SWEEP_MS = 5_000;

export type Downloader = {
  busy: Observable<boolean>;
  /** Brings what is being fetched in line with the plan. Call it after anything that the plan depends on changes. */
  replan(): void;
  /** Resolves when a run that has been aborted has let go of its files. */
  windDown(): Promise<void>;
};

/** What a run has found out that must outlive the app: which files the server lacks, and that a download is over. */
function outcomeOf({ storage, activity }: Engine, request: PackageRequest): Partial<PackageRequest> | null {
  const jobs = jobsOf(storage.contents, request);
  if (jobs.length === 0) return request.phase === "settled" && !request.mobileData && !request.paused ? null : SETTLED;
  const missing = jobs
    .flatMap((job) =>
      job.kind === "lesson" && activity.problems.get(job.key) === "unavailable" ? job.entry.lesson : [],
    )
    .filter(({ id, version }) => request.unavailable[id] !== version);
  if (missing.length === 0) return null;
  return { unavailable: { ...request.unavailable, ...Object.fromEntries(missing.map((it) => [it.id, it.version])) } };
}

/** `reconcile` reads the device again, replans, and never rejects. */
export function createDownloader(engine: Engine, lifetime: AbortSignal, reconcile: () => Promise<void>): Downloader {
  const { store, storage, clock } = engine;
  const busy = observable(false);
  let stage: "idle" | "waiting" | "holding" = "idle";
  let run: Run | undefined;
  let aborted: Promise<void> | undefined;
  let mayBeStale = false;

  // A tab that waits for its turn still shows the other's bytes.
  const followOtherTab = throttled(clock, lifetime, OTHER_TAB_POLL_MS, () => {
    if (stage !== "waiting") return;
    mayBeStale = true;
    void reconcile().then(followOtherTab);
  });
  // A long update gives back the space of replaced files as it goes.
  const sweepSoon = throttled(clock, lifetime, UPDATE_SWEEP_MS, () => void (run && reconcile()));

  function onJobEnd({ kind, request }: Job): void {
    if (kind === "manifest") replan();
    else if (request.phase === "updating") sweepSoon();
    engine.progressed();
  }

  async function recordOutcomes(): Promise<void> {
    for (const request of [...storage.contents.requests.values()]) {
      if (lifetime.aborted || !outcomeOf(engine, request)) continue;
      await storage
        .editRequest(request.programId, (stored) => outcomeOf(engine, stored))
        .catch(reportAs("recording the end of a download"));
    }
  }

  async function takeTurn(): Promise<void> {
    stage = "holding";
    if (mayBeStale) {
      mayBeStale = false;
      engine.activity.forgetGaps();
      await reconcile();
    }
    if (lifetime.aborted) return;
    run = startRun(engine, plan(engine), onJobEnd);
    await run.ended;
    run = undefined;
    await recordOutcomes();
    await reconcile();
  }

  function replan(): void {
    const jobs = lifetime.aborted ? [] : plan(engine);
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
        replan();
      });
    }
    busy.set(stage !== "idle" && !lifetime.aborted);
  }

  return { busy, replan, windDown: async () => aborted };
}
