import { packagedLessonSchema } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "../connection";
import { reportError } from "../reportError";
import { findBadBlocks } from "./blocks";
import type { Engine } from "./engine";
import { pathOf, readJsonFile } from "./folder";
import { filesOfLesson, qualityOf } from "./manifest";
import type { DownloadRecord } from "./records";
import { throttled } from "./timing";

const RECHECK_AFTER_MS = 7 * 24 * 3_600_000;
const IDLE_MS = 30_000;

/** Hashes a stored file and marks its bad blocks, from which their repair follows. Resolves with whether it is sound. */
export async function checkFile(engine: Engine, name: string, file: MediaFile, stop: () => boolean): Promise<boolean> {
  const { files, hash, storage, activity } = engine;
  if (storage.contents.damage.has(name)) return false;
  // A block that the disk cannot read is as bad as one that it reads wrong.
  const read = (offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> =>
    files.readBytes(pathOf(name), offset, length).catch((error: unknown) => {
      reportError(error, "checking a downloaded file");
      return new Uint8Array();
    });
  const badBlocks = await findBadBlocks(file, { length: file.sizeBytes, read, hash, stop });
  if (badBlocks.length === 0) return true;
  await storage.locked((writer) => writer.putDamage(name, { file, badBlocks }));
  if (!activity.inFlight.has(name)) activity.forgetGaps(name);
  return false;
}

async function recheck(engine: Engine, record: DownloadRecord, stop: () => boolean): Promise<void> {
  const { storage, clock } = engine;
  const { lessonId, localUri } = record;
  const lesson = await readJsonFile(engine, localUri, packagedLessonSchema);
  const files = lesson ? filesOfLesson(lesson, qualityOf(lesson, record)) : [];
  for (const [name, file] of files) await checkFile(engine, name, file, stop);
  await storage.withRequest(record.programId, (request, writer) => {
    if (!request || storage.contents.downloads.get(lessonId)?.localUri !== localUri) return;
    const checkedAt = new Date(clock.now()).toISOString();
    return lesson ? writer.putLesson({ ...record, checkedAt }) : writer.removeLesson(lessonId);
  });
}

/**
 * Returns the function to call whenever the app may have become idle. A while later, lessons that were not hashed for
 * a week are, until a download starts or a lesson opens.
 */
export function createIdleCheck(
  engine: Engine,
  { lifetime, isBusy, afterwards }: { lifetime: AbortSignal; isBusy(): boolean; afterwards(): Promise<void> },
): () => void {
  const { storage, clock } = engine;
  const stop = (): boolean => lifetime.aborted || isBusy() || storage.openLessons().length > 0;
  // A date that is unreadable, or far ahead because the clock was wrong, is due too.
  const isDue = ({ checkedAt, downloadedAt }: DownloadRecord): boolean =>
    !(Math.abs(clock.now() - Date.parse(checkedAt ?? downloadedAt)) < RECHECK_AFTER_MS);
  const due = (): DownloadRecord[] => [...storage.contents.downloads.values()].filter(isDue);
  let running = false;

  async function checkDue(): Promise<void> {
    if (running || stop()) return;
    running = true;
    try {
      for (const record of due()) if (!stop()) await recheck(engine, record, stop);
    } catch (error) {
      if (!(error instanceof CancelledError)) reportError(error, "rechecking downloads");
    }
    // Still running, so that a check which fails is not begun again until something else happens.
    await afterwards();
    running = false;
  }

  const checkSoon = throttled(clock, lifetime, IDLE_MS, () => void checkDue());
  return () => void (!running && due().length > 0 && checkSoon());
}
