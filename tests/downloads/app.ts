import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { createApi } from "@/data/api";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { createConnection, SILENCE_MS } from "@/offline/connection";
import { observable } from "@/offline/observable";
import { createDownloads, type DownloadStatus, type FileFetcher, type Quality } from "@/offline/packages";
import { pathOf } from "@/offline/packages/folder";
import { storedName } from "@/offline/packages/manifest";
import type { Clock } from "@/offline/ports";
import { systemClock } from "@/offline/systemClock";
import type { MemoryDisk } from "../support/memoryStore";
import { createNodeFiles, nodeHash, sha256 } from "../support/nodeFiles";
import { faultyFiles } from "./faultyFiles";

const SPEED = 100;

export type AppOptions = {
  serverUrl: string;
  token: string;
  folder: string;
  disk: MemoryDisk;
  offline?: boolean;
  cellular?: boolean;
  completed?: string[];
  /** The lessons in the order in which the learner will take them. Without it, her progress is not known yet. */
  order?: string[];
  /** How far the date is ahead. */
  laterMs?: number;
  fetchFile?: FileFetcher;
};

/** Waits pass quickly and are noted. A silence ends a call only on `fallSilent`, so a slow machine causes none. */
function hastyClock(laterMs: number) {
  const waits: number[] = [];
  const silences = new Map<() => void, number>();
  let stopped = false;
  let skippedMs = 0;
  const clock: Clock = {
    now: () => Date.now() + laterMs,
    monotonic: () => skippedMs,
    after(ms, run) {
      waits.push(ms);
      return systemClock.after(ms / SPEED, () => stopped || run());
    },
  };
  const connectionClock: Clock = {
    ...clock,
    after(ms, run) {
      // The waits between probes are random fractions.
      if (ms < SILENCE_MS || !Number.isInteger(ms)) return clock.after(ms, run);
      silences.set(run, ms);
      return () => void silences.delete(run);
    },
  };
  /** Nothing arrives for this long, or for longer than any call waits. */
  function fallSilent(ms = Infinity) {
    skippedMs += Number.isFinite(ms) ? ms : SILENCE_MS;
    for (const [run, limit] of [...silences]) if (limit <= ms) run();
  }
  return { clock, connectionClock, waits, fallSilent, stopClock: () => (stopped = true) };
}

/** One run of the app: the real engine on a real folder, over real sockets. */
export function launchApp(options: AppOptions) {
  const { clock, connectionClock, waits, fallSilent, stopClock } = hastyClock(options.laterMs ?? 0);
  const random = { uuid: randomUUID, fraction: Math.random };
  const life = new AbortController();
  const store = options.disk.open();
  const files = faultyFiles(createNodeFiles(options.folder), () => store.kill());
  const cellular = observable(options.cellular ?? false);
  const rejections: string[] = [];

  const connection = createConnection({
    serverUrl: options.serverUrl,
    clock: connectionClock,
    random,
    fetch: (url, init) =>
      options.offline
        ? Promise.reject(new TypeError("Airplane mode."))
        : fetch(url, { ...init, signal: AbortSignal.any([life.signal, init.signal!]) }),
  });
  const api = createApi(connection, { token: options.token, onRejected: (code) => rejections.push(code) });
  const completed = observable(options.completed ?? []);
  const isLessonCompleted = (id: string) => completed.get().includes(id);
  const order = observable(options.order);
  const nextLessons = {
    of: () => order.get()?.filter((id) => !isLessonCompleted(id)),
    subscribe(listener: () => void) {
      const ends = [completed.subscribe(listener), order.subscribe(listener)];
      return () => ends.forEach((end) => end());
    },
  };
  const downloads = createDownloads({
    api,
    store,
    files,
    hash: nodeHash,
    clock,
    random,
    cellular,
    isLessonCompleted,
    nextLessons,
    fetchFile: options.fetchFile,
  });
  downloads.start();

  // A kill in the store or in the files ends the whole process at that instant.
  const killStore = store.kill;
  let quiet: Promise<void> | undefined;
  store.kill = () => {
    killStore();
    stopClock();
    life.abort();
    quiet ??= files.kill();
  };

  /** Resolves once `holds` is true of the downloads's state. */
  function until(holds: (state: ReturnType<typeof downloads.state.get>) => unknown): Promise<void> {
    return new Promise((resolve) => {
      const look = () => {
        if (!holds(downloads.state.get())) return;
        stops.forEach((stop) => stop());
        resolve();
      };
      const stops = [downloads.state.subscribe(look), downloads.busy.subscribe(look)];
      look();
    });
  }

  const packageOf = (id: string) => downloads.state.get().packages.find((item) => item.programId === id);

  return {
    downloads,
    store,
    files,
    cellular,
    completed,
    order,
    api,
    rejections,
    waits,
    fallSilent,
    until,
    packageOf,
    /** Waits until nothing more can be done, and gives the program's status then. */
    async settled(id: string): Promise<DownloadStatus | undefined> {
      await until(({ phase }) => phase !== "loading" && !downloads.busy.get());
      return packageOf(id)?.status;
    },
    reaches: (id: string, status: DownloadStatus) =>
      until(() => packageOf(id)?.status === status && !downloads.busy.get()),
    /** The lesson as it opens, or null. Throws if one of its files is not what it says. */
    async read(lessonId: string): Promise<PackagedLesson | null> {
      const open = await downloads.openLesson(lessonId);
      for (const file of open?.files ?? []) {
        // Past the check and the mending that a course's files get on their first use.
        const place = open!.lesson.course ? join(options.folder, pathOf(storedName(file))) : new URL(open!.uriOf(file));
        if (sha256(await readFile(place)) !== file.sha256) throw new Error(`${file.name} is broken.`);
      }
      await open?.release();
      return open?.lesson ?? null;
    },
    /** The size in which a lesson opens, or null. */
    async qualityOf(lessonId: string): Promise<Quality | null> {
      const open = await downloads.openLesson(lessonId);
      await open?.release();
      return open?.quality ?? null;
    },
    /** Waits until just these lessons are wanted, and all are saved. */
    holds: (id: string, lessonIds: string[]) =>
      until(() => {
        const lessons = packageOf(id)?.lessons ?? {};
        const allSaved = lessonIds.every((lessonId) => lessons[lessonId]?.saved);
        return allSaved && Object.keys(lessons).length === lessonIds.length && !downloads.busy.get();
      }),
    async kill(): Promise<void> {
      store.kill();
      await quiet;
    },
  };
}

export type App = ReturnType<typeof launchApp>;
