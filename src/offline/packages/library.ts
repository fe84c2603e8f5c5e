import { limits } from "@/domain/limits";
import { createCommands } from "./commands";
import { idleActivity, jobKey, type Context } from "./context";
import { createDownloader } from "./downloader";
import { fetchManifest } from "./fetchManifest";
import { requestsInOrder } from "./inventory";
import { outlineOf, TooLargeError } from "./manifest";
import { openLesson } from "./openLesson";
import { KEYS } from "./records";
import { createShelf } from "./shelf";
import { alarm } from "./timing";
import type { Library, LibraryOptions } from "./types";
import { createView } from "./view";

/** The start-up checks grow with what is saved, so they let the first screen go first. */
const START_DELAY_MS = 1_000;
const OTHER_TAB_DELAY_MS = 250;

export function createLibrary(options: LibraryOptions): Library {
  const { api, store, files, clock, cellular } = options;
  const life = new AbortController();
  const lifetime = life.signal;
  const shelf = createShelf(options, lifetime);
  const activity = idleActivity();
  const view = createView(() => context, clock, lifetime);
  const context: Context = { ...options, shelf, activity, progressed: view.progressed };
  const downloader = createDownloader(context, lifetime, reconcile);
  const commands = createCommands(context);
  const checking = new Map<string, Promise<void>>();
  let loading: Promise<void> | undefined;
  let loaded = false;
  let subscriptions: (() => void)[] = [];

  function steer(): void {
    downloader.steer();
    view.changed();
  }

  /** A failed read leaves the last inventory standing, and nothing is swept. */
  async function reconcile(): Promise<void> {
    const [read, free] = await Promise.allSettled([shelf.reconcile(), files.freeBytes()]);
    loaded ||= read.status === "fulfilled";
    if (loaded) downloader.steer();
    view.changed({
      phase: loaded ? "ready" : "unreadable",
      freeBytes: free.status === "fulfilled" && Number.isFinite(free.value) ? free.value : null,
    });
  }

  async function askForManifest(programId: string): Promise<void> {
    const request = shelf.inventory.requests.get(programId);
    // A first manifest is the downloader's to fetch, with retries.
    if (!request || !shelf.inventory.manifests.has(programId) || !api.reachable.get()) return;
    try {
      if (await fetchManifest(context, request, lifetime)) await reconcile();
    } catch (error) {
      // What is saved stands whatever the server says, and the next check asks again.
      if (error instanceof TooLargeError) activity.problems.set(jobKey(programId), "tooLarge");
      view.changed();
    }
  }

  function checkForUpdate(programId: string): Promise<void> {
    const check = checking.get(programId) ?? askForManifest(programId).finally(() => checking.delete(programId));
    checking.set(programId, check);
    return check;
  }

  async function checkAll(): Promise<void> {
    for (const { programId } of requestsInOrder(shelf.inventory)) await checkForUpdate(programId);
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
      await write(...args).finally(steer);
    };
  }

  /** A command that frees files. They are swept once no transfer can write to them any more. */
  function freeing<Args extends unknown[]>(write: (...args: Args) => Promise<void>): (...args: Args) => Promise<void> {
    return async (...args) => {
      await command(write)(...args);
      await downloader.windDown();
      await reconcile();
    };
  }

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
      const reconcileSoon = alarm(clock, lifetime, OTHER_TAB_DELAY_MS, () => void reconcile());
      subscriptions = [
        clock.after(START_DELAY_MS, () => void load()),
        cellular.subscribe(steer),
        api.reachable.subscribe(steer),
        store.watch((key) => {
          if (key.startsWith(KEYS)) reconcileSoon();
        }),
      ];
    },

    async stop() {
      life.abort();
      for (const end of subscriptions) end();
      downloader.steer();
      await downloader.windDown();
      // Whatever holds the lock finishes first. Everything after it is refused.
      await shelf.reconcile().catch(String);
    },

    async refresh(programId) {
      activity.diskFull = false;
      await (loaded ? reconcile() : load());
      await (programId ? checkForUpdate(programId) : checkAll());
    },

    async savedProgram(programId) {
      await whenLoaded();
      const manifest = shelf.inventory.manifests.get(programId);
      return manifest ? outlineOf(manifest) : null;
    },

    openLesson: (lessonId) => openLesson(context, lessonId, reconcile),

    async shortOfSpace(sizeBytes) {
      const free = await files.freeBytes();
      return free < sizeBytes + limits.freeSpaceMarginBytes ? free : null;
    },

    download: command(commands.download),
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
    removeAll: freeing(commands.removeAll),
  };
}
