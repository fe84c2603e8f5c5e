import { limits } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import { CancelledError, NoAnswerError, patiently } from "../connection";
import { NoFileStorageError } from "../fileStore";
import { observable } from "../observable";
import { reportError } from "../reportError";
import { createActivity } from "./activity";
import { createIdleCheck } from "./checkFiles";
import { createCommands } from "./commands";
import { isHeld, lacksFiles, requestsInOrder, wantedLessons } from "./contents";
import { createDownloader } from "./downloader";
import type { Engine } from "./engine";
import { fetchManifest, MANIFEST_BYTES } from "./fetchManifest";
import { missingFiles, takeIn } from "./handOver";
import { TooLargeError } from "./manifest";
import { advance } from "./nextLessons";
import { openLesson, type Upkeep } from "./openLesson";
import { manifestKey, plan, type Job } from "./plan";
import { createRangeFetcher } from "./rangeFetcher";
import { KEYS, RECORDS_LOCK } from "./records";
import { createStorage } from "./storage";
import { throttled } from "./timing";
import type { Downloads, DownloadsOptions, NextLessons } from "./types";
import { createView } from "./view";

/** The start-up checks grow with what is saved, so they let the first screen go first. */
const START_DELAY_MS = 1_000;
const OTHER_TAB_DELAY_MS = 250;
const ADVANCE_DELAY_MS = 500;
/** Planning looks at every file, so it must not follow each of a course's thousands. */
const REPLAN_DELAY_MS = 500;
const CONVERSION_POLL_MS = 10_000;

const NOTHING_KNOWN: NextLessons = { of: () => undefined, subscribe: () => () => undefined };

export function createDownloads(options: DownloadsOptions): Downloads {
  const { api, store, files, clock, cellular, fetchFile = createRangeFetcher(api, clock) } = options;
  const { nextLessons = NOTHING_KNOWN, keepCoursePlayer = async () => undefined } = options;
  const { handedOver = observable(false) } = options;
  const life = new AbortController();
  const lifetime = life.signal;
  const storage = createStorage(options, lifetime);
  const { contents } = storage;
  const activity = createActivity();
  const view = createView(() => engine, clock, lifetime);
  const engine: Engine = {
    ...options,
    fetchFile,
    handedOver,
    nextLessons,
    keepCoursePlayer,
    storage,
    activity,
    progressed: view.progressed,
  };
  const downloader = createDownloader(engine, lifetime, reconcile);
  const commands = createCommands(engine);
  const checkWhenIdle = createIdleCheck(engine, { lifetime, isBusy: downloader.busy.get, afterwards: reconcile });
  const checking = new Map<string, Promise<void>>();
  let loading: Promise<void> | undefined;
  let loaded = false;
  let subscriptions: (() => void)[] = [];

  const advanceSoon = throttled(clock, lifetime, ADVANCE_DELAY_MS, () => {
    advanceAll().catch((error: unknown) => lifetime.aborted || reportError(error, "moving on to the next lessons"));
  });
  const replanSoon = throttled(clock, lifetime, REPLAN_DELAY_MS, replan);
  const pollConversions = throttled(clock, lifetime, CONVERSION_POLL_MS, () => {
    void Promise.all(converting().map(checkForUpdate)).then(followUp);
  });

  function converting(): string[] {
    return requestsInOrder(contents)
      .filter((request) =>
        wantedLessons(contents, request).some(({ lesson }) => lesson.preparing && !lesson.preparingFailed),
      )
      .map(({ programId }) => programId);
  }

  /** Sets going what no command starts: asking for videos that are being converted, and moving the next lessons on. */
  function followUp(): void {
    if (api.reachable.get() && converting().length > 0) pollConversions();
    const wanted = requestsInOrder(contents).flatMap((request) => wantedLessons(contents, request));
    if (api.reachable.get() && wanted.some(({ lesson }) => lesson.course)) void keepCoursePlayer();
    if (requestsInOrder(contents).some(({ keepNext }) => keepNext)) advanceSoon();
  }

  async function advanceAll(): Promise<void> {
    for (const request of loaded ? requestsInOrder(contents) : []) {
      if (!advance(engine, request)) continue;
      await storage.editRequest(request.programId, (stored) => advance(engine, stored));
      await sweepUnwanted();
      // The manifest may be older than the outline that named the lessons.
      void checkForUpdate(request.programId);
    }
  }

  /** Files are swept once no transfer can write to them any more. */
  async function sweepUnwanted(): Promise<void> {
    replan();
    await downloader.windDown();
    await reconcile();
  }

  function replan(): void {
    downloader.replan();
    followUp();
    view.changed();
  }

  /** A failed read leaves what was last read standing, and nothing is swept. */
  async function reconcile(): Promise<void> {
    const [read, free] = await Promise.allSettled([storage.reconcile(), files.freeBytes()]);
    loaded ||= read.status === "fulfilled";
    const error: unknown = read.status === "rejected" && read.reason;
    if (error && !lifetime.aborted) reportError(error, "reading the downloads");
    const pause = createPause();
    if (loaded) downloader.replan();
    await pause();
    checkWhenIdle();
    followUp();
    view.changed({
      phase: loaded ? "ready" : error instanceof NoFileStorageError ? "noStorage" : "unreadable",
      freeBytes: free.status === "fulfilled" && Number.isFinite(free.value) ? free.value : null,
    });
  }

  async function askForManifest(programId: string): Promise<void> {
    const request = contents.requests.get(programId);
    // A first manifest is the downloader's to fetch, with retries.
    if (!request || !contents.manifests.has(programId) || !api.reachable.get()) return;
    try {
      const ask = (patienceMs: number): Promise<boolean> =>
        fetchManifest(engine, request, { signal: lifetime, patienceMs });
      if (await patiently(api, MANIFEST_BYTES, ask)) await reconcile();
    } catch (error) {
      // What is saved stands whatever the server says, and the next check asks again.
      if (error instanceof TooLargeError) activity.noteProblem(manifestKey(programId), "tooLarge");
      else if (!(error instanceof NoAnswerError || error instanceof CancelledError))
        reportError(error, "looking for updates");
      view.changed();
    }
  }

  function checkForUpdate(programId: string): Promise<void> {
    const check = checking.get(programId) ?? askForManifest(programId).finally(() => checking.delete(programId));
    checking.set(programId, check);
    return check;
  }

  async function checkAll(): Promise<void> {
    for (const { programId } of requestsInOrder(contents)) await checkForUpdate(programId);
  }

  function load(): Promise<void> {
    return (loading ??= reconcile().then(() => {
      if (loaded) void checkAll();
      else loading = undefined;
    }));
  }

  async function whenLoaded(): Promise<void> {
    await load();
    if (!loaded) throw new Error("The downloads on this device could not be read.");
  }

  function command<Args extends unknown[]>(write: (...args: Args) => Promise<void>): (...args: Args) => Promise<void> {
    return async (...args) => {
      await whenLoaded();
      await write(...args).finally(replan);
    };
  }

  /** A command that may free files. */
  function freeing<Args extends unknown[]>(write: (...args: Args) => Promise<void>): (...args: Args) => Promise<void> {
    return async (...args) => {
      await command(write)(...args);
      await sweepUnwanted();
    };
  }

  const isPlanned = (matches: (job: Exclude<Job, { kind: "manifest" }>) => boolean): boolean =>
    plan(engine).some((job) => job.kind !== "manifest" && matches(job));

  /** Resolves when the job in question cannot go on any more: it is done, has failed or is held. */
  async function workWhile(isPending: () => boolean): Promise<void> {
    await (loaded ? reconcile() : load());
    await new Promise<void>((resolve) => {
      function look(): void {
        if (downloader.busy.get() && isPending()) return;
        for (const end of ends) end();
        resolve();
      }
      const ends = [view.subscribe(look), downloader.busy.subscribe(look)];
      look();
    });
  }

  const awaitsCommit = (lessonId: string): boolean =>
    isPlanned((job) => job.entry.lesson.id === lessonId && !lacksFiles(contents, job.files));

  const upkeep: Upkeep = {
    reconcile,
    closed: followUp,
    awaitsCommit,
    recommit: (lessonId) => workWhile(() => awaitsCommit(lessonId)),
    mend: (name, file) => workWhile(() => isPlanned((job) => job.files.has(name) && !isHeld(contents, name, file))),
  };

  return {
    state: {
      get: view.get,
      subscribe(listener) {
        void load();
        return view.subscribe(listener);
      },
    },
    busy: downloader.busy,

    start() {
      const reconcileSoon = throttled(clock, lifetime, OTHER_TAB_DELAY_MS, () => void reconcile());
      subscriptions = [
        clock.after(START_DELAY_MS, () => void load()),
        cellular.subscribe(replan),
        handedOver.subscribe(replan),
        nextLessons.subscribe(() => requestsInOrder(contents).some(({ keepNext }) => keepNext) && advanceSoon()),
        api.reachable.subscribe(replan),
        store.watch((key) => {
          if (key.startsWith(KEYS)) reconcileSoon();
        }),
      ];
    },

    async stop() {
      life.abort();
      for (const end of subscriptions) end();
      downloader.replan();
      await downloader.windDown();
      // Whatever holds the lock finishes first. Everything after it is refused.
      await store.exclusive(RECORDS_LOCK, () => Promise.resolve());
    },

    async refresh(programId) {
      activity.assumeRoom();
      // The learner may have enrolled again.
      activity.forgetProblems(programId ? manifestKey(programId) : "", "notAllowed");
      await (loaded ? reconcile() : load());
      await (programId ? checkForUpdate(programId) : checkAll());
    },

    enrollmentsChanged() {
      activity.forgetProblems("", "notAllowed");
      replan();
    },

    missingFiles: () => missingFiles(engine),
    async takeIn({ name, file }, source) {
      await downloader.windDown();
      await takeIn(engine, [name, file], source, lifetime);
      replanSoon();
    },

    outlineOf(programId) {
      const manifest = contents.manifests.get(programId);
      return manifest && { programId, title: manifest.title, lessons: manifest.lessons.map(({ full }) => full.lesson) };
    },
    openLesson: (lessonId) => openLesson(engine, upkeep, lessonId),

    async shortOfSpace(sizeBytes) {
      const free = await files.freeBytes();
      return free < sizeBytes + limits.freeSpaceMarginBytes ? free : null;
    },

    download: command(commands.download),
    keepNext: freeing(commands.keepNext),
    resize: command(commands.resize),
    setQuality: freeing(commands.setQuality),
    update: command(commands.update),
    pause: command(commands.pause),
    resume: command(commands.resume),
    allowMobileData: command(commands.allowMobileData),
    setWifiOnly: command(commands.setWifiOnly),
    async retry(programId) {
      await command(commands.retry)(programId);
      void checkForUpdate(programId);
    },
    cancel: freeing(commands.cancel),
    remove: freeing(commands.remove),
    removeLessons: freeing(commands.removeLessons),
    removeFinished: freeing(commands.removeFinished),
    removeAll: freeing(commands.removeAll),
  };
}
