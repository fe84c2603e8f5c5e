import { packagedLessonSchema, type PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "../connection";
import type { FileAddress } from "../fileStore";
import { reportError } from "../reportError";
import { decodeOrReport } from "../storedValue";
import { checkFile } from "./checkFiles";
import { isHeld } from "./contents";
import type { Engine } from "./engine";
import { pathOf, readJsonFile } from "./folder";
import { filesOfLesson, qualityOf, storedName, type NamedFiles } from "./manifest";
import { manifestKey } from "./plan";
import { readRange } from "./readRange";
import { DAMAGE, downloadRecordSchema, LESSONS, REQUESTS, type DownloadRecord } from "./records";
import type { OpenLesson } from "./types";

/** A stored file has bad blocks that cannot be fetched now. */
export class DamagedFileError extends Error {
  override name = "DamagedFileError";
}

/** None rejects. Those that return a promise read the device again first. */
export type Upkeep = {
  /** A lesson has been released. */
  closed(): void;
  reconcile(): Promise<void>;
  /** All of the lesson's files are on the device, and only its record is missing. */
  awaitsCommit(lessonId: string): boolean;
  /** Resolves when the lesson is committed again, if that needs no link. */
  recommit(lessonId: string): Promise<void>;
  /** Resolves when the file is mended, or cannot be now. */
  mend(name: string, file: MediaFile): Promise<void>;
};

/** A course may have thousands of files, so all but its first page wait until they are asked for. */
function openedAtOnce(lesson: PackagedLesson, record: DownloadRecord): NamedFiles {
  const files = lesson.course ? lesson.files.filter(({ path }) => path === lesson.mediaPath) : lesson.files;
  return filesOfLesson({ ...lesson, files }, qualityOf(lesson, record));
}

async function readWhole(engine: Engine, record: DownloadRecord): Promise<PackagedLesson | null> {
  const lesson = await readJsonFile(engine, record.localUri, packagedLessonSchema);
  for (const [name, file] of lesson ? openedAtOnce(lesson, record) : []) {
    if ((await engine.files.size(pathOf(name))) !== file.sizeBytes) return null;
  }
  return lesson;
}

async function hold(
  engine: Engine,
  upkeep: Upkeep,
  record: DownloadRecord,
  lesson: PackagedLesson,
): Promise<OpenLesson> {
  const { storage, store, files, activity } = engine;
  const quality = qualityOf(lesson, record);
  const held = filesOfLesson(lesson, quality);
  const names = [...held.keys()];
  const first = openedAtOnce(lesson, record);
  const damage = await store.getMany([...first.keys()].map((name) => DAMAGE + name));
  const addresses = new Map<string, FileAddress>();
  for (const [name, file] of first) addresses.set(name, await files.address(pathOf(name), file.mime));
  // Holding its JSON tells the sweeps of other tabs to spare a course.
  if (lesson.course) addresses.set(record.localUri, await files.address(record.localUri, "application/json"));
  const unpin = storage.pin(lesson.id, names);
  /** In a browser, the address of a file ends when the file is written to. */
  const stale = new Set([...first.keys()].filter((_, index) => damage[index]));
  let released = false;

  async function repair(file: MediaFile): ReturnType<OpenLesson["repair"]> {
    const name = storedName(file);
    if (!(await checkFile(engine, name, file, () => released))) {
      stale.add(name);
      activity.forgetProblems(manifestKey(record.programId), "failed");
      await upkeep.mend(name, file);
      if (!isHeld(storage.contents, name, file)) return "damaged";
    }
    if (!stale.has(name)) return "intact";
    const fresh = await files.address(pathOf(name), file.mime);
    const unused = released ? fresh : addresses.get(name);
    if (!released) addresses.set(name, fresh);
    stale.delete(name);
    await unused?.release();
    return "mended";
  }

  const opened: OpenLesson = {
    lesson,
    quality,
    files: [...held.values()],
    uriOf: (file) => addresses.get(storedName(file))?.uri ?? missing(file),
    async readText(file) {
      if ((await opened.repair(file)) === "damaged") throw new DamagedFileError("A file of this lesson is damaged.");
      return (await files.readText(pathOf(storedName(file)))) ?? missing(file);
    },
    async read(file, range, take) {
      const sound = await readRange(engine, file, { range, take, repair: () => opened.repair(file) });
      if (!sound) throw new DamagedFileError("A file of this lesson is damaged.");
    },
    repair: (file) =>
      repair(file).catch((error: unknown) => {
        if (!(error instanceof CancelledError)) reportError(error, "mending a downloaded file");
        return "damaged";
      }),
    async release() {
      if (released) return;
      released = true;
      unpin();
      await Promise.all([...addresses.values()].map((address) => address.release()));
      const now = storage.contents.downloads.get(lesson.id);
      if (now?.localUri !== record.localUri || names.some((name) => !(name in now.files))) await upkeep.reconcile();
      upkeep.closed();
    },
  };
  return opened;
}

/** Reads this one lesson from the device, so that it opens before the start-up checks are through. */
export async function openLesson(engine: Engine, upkeep: Upkeep, lessonId: string): Promise<OpenLesson | null> {
  const { storage, store } = engine;
  const tryOpening = (): Promise<OpenLesson | "broken" | null> =>
    storage.locked(async (writer) => {
      const text = await store.get(LESSONS + lessonId);
      if (text === null) return null;
      const record = decodeOrReport(text, downloadRecordSchema, "reading a download record");
      const lesson = record && (await store.get(REQUESTS + record.programId)) && (await readWhole(engine, record));
      if (record && lesson) return hold(engine, upkeep, record, lesson);
      await writer.removeLesson(lessonId);
      return "broken";
    });

  const first = await tryOpening();
  // A record and a lesson's JSON can be written again from the manifest. The start-up checks may be about to.
  if (first !== "broken" && (first || !upkeep.awaitsCommit(lessonId))) return first;
  await upkeep.recommit(lessonId);
  const second = await tryOpening();
  return second === "broken" ? null : second;
}

function missing(file: MediaFile): never {
  throw new Error(`${file.name} is not among this lesson's files on the device.`);
}
