import { hash } from "node:crypto";
import { createReadStream } from "node:fs";
import { rm } from "node:fs/promises";
import { extname, join } from "node:path";
import type { FastifyBaseLogger } from "fastify";
import { changeLesson, renewLesson } from "../authoring/lessons";
import { readLessonsWithId } from "../catalog/packages";
import type { Row } from "../db/tables";
import { hashColumns } from "../media/ingest";
import { hashBlocks, keep, storedName, withDraft } from "../media/store";
import { inUploadWorker } from "../media/worker";
import type { School } from "../school";

type File = Row<"mediaFiles">;

/** These were accepted without a limit, and are cleaned one at a time. */
const PICTURE_MEMORY_MB = 1_000;

const placeOf = (school: School, file: File): string => join(school.mediaDir, storedName(file));

async function lessonsWith({ db }: School, { path }: File): Promise<string[]> {
  const uses = db.selectFrom("lessonFiles").select("lessonId").where("path", "=", path).where("inUse", "=", 1);
  return (await uses.execute()).map(({ lessonId }) => lessonId);
}

async function update({ db }: School, { path }: File, change: Partial<File>): Promise<void> {
  await db.updateTable("mediaFiles").set(change).where("path", "=", path).execute();
}

/** The file stays as it is, so what learners have watched of it still counts. */
async function measureVideo(school: School, file: File): Promise<void> {
  const { durationSec } = await inUploadWorker("inspect", placeOf(school, file), file.name, "video");
  if (durationSec !== file.durationSec) {
    await update(school, file, { durationSec });
    for (const id of await lessonsWith(school, file)) await renewLesson(school, id);
  }
  await update(school, file, { checked: 1 });
}

/** Devices hold a lesson file's hash, so its path never gets other bytes: the lesson is given a new file instead. */
async function replaceInLessons(school: School, old: File, cleaned: string): Promise<void> {
  const { db, mediaDir } = school;
  const path = hash("sha256", old.path).slice(0, 32) + extname(old.path);
  const file: File = { ...old, path, ...hashColumns(await hashBlocks(createReadStream(cleaned))), checked: 1 };
  await keep(mediaDir, cleaned, storedName(file));
  await db
    .insertInto("mediaFiles")
    .values(file)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const id of await lessonsWith(school, old)) {
    const [lesson] = await readLessonsWithId(db, id);
    const attachmentPaths = lesson?.attachmentPaths?.map((each) => (each === old.path ? path : each));
    await changeLesson(school, id, { attachmentPaths });
  }
  await db.deleteFrom("lessonFiles").where("path", "=", old.path).where("inUse", "=", 0).execute();
  await db.deleteFrom("mediaFiles").where("path", "=", old.path).execute();
  const sharing = db.selectFrom("mediaFiles").select("path").where("purpose", "=", "lesson");
  if (!(await sharing.where("sha256", "=", old.sha256).executeTakeFirst()))
    await rm(placeOf(school, old), { force: true });
}

function cleanPicture(school: School, file: File): Promise<void> {
  const place = placeOf(school, file);
  return withDraft(school.mediaDir, async (cleaned) => {
    const changed = await inUploadWorker("stripMetadata", place, cleaned, file.mime, PICTURE_MEMORY_MB);
    if (changed && file.purpose === "lesson") return replaceInLessons(school, file, cleaned);
    if (changed) await keep(school.mediaDir, cleaned, storedName(file));
    // Also if nothing changed now: a run that was interrupted may have replaced the file already.
    const hashes = file.purpose === "forum" && hashColumns(await hashBlocks(createReadStream(place)));
    await update(school, file, { ...hashes, checked: 1 });
  });
}

/**
 * Does for the pictures and videos that release 0.1.0 stored what an upload does today. Every step can be repeated, so
 * it may be interrupted, or run on several instances. A file that fails is tried again the next time.
 */
export async function checkOldFiles(school: School, log: FastifyBaseLogger, stop?: AbortSignal): Promise<void> {
  const unchecked = school.db.selectFrom("mediaFiles").where("checked", "=", 0);
  // Lessons come first, since a download waits for their pictures.
  for (const { path } of await unchecked.select("path").orderBy("purpose", "desc").orderBy("kind").execute()) {
    if (stop?.aborted) return;
    const file = await unchecked.selectAll().where("path", "=", path).executeTakeFirst();
    try {
      if (file?.kind === "video") await measureVideo(school, file);
      else if (file?.kind === "image") await cleanPicture(school, file);
    } catch (err) {
      log.error({ err, path, name: file?.name }, "a stored file could not be checked");
    }
  }
}
