import type { Conversion } from "@/domain/schemas/media";
import { FRESH_TRY } from "../conversion/queue";
import type { Db } from "../db/tables";
import { found } from "../http/errors";
import type { School } from "../school";
import { editProgramIn, readPart } from "./editing";

const recordingsInUse = (db: Db) =>
  db
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .innerJoin("recordings", "recordings.sha256", "mediaFiles.sha256")
    .innerJoin("lessons", "lessons.id", "lessonId")
    .where("inUse", "=", 1)
    .where("type", "=", "video");

/** An edit that changes nothing retires the cached replies and makes devices read the outline, and raises no version. */
async function markPrograms(trx: Db, school: School, sha256: string, marked: string[] = []): Promise<string[]> {
  const programs = await recordingsInUse(trx)
    .select("lessons.programId")
    .distinct()
    .where("recordings.sha256", "=", sha256)
    .orderBy("lessons.programId")
    .execute();
  const ids = programs.map(({ programId }) => programId).filter((id) => !marked.includes(id));
  for (const id of ids) await editProgramIn(trx, school, id, async () => undefined);
  return ids;
}

/** Every change to a recording goes through here. `change` resolves to whether its lessons now read differently. */
export async function changeRecording(
  school: School,
  sha256: string,
  change: (trx: Db) => Promise<boolean>,
): Promise<void> {
  const marked = await school.db
    .transaction()
    .execute(async (trx) => (await change(trx)) && markPrograms(trx, school, sha256));
  // On PostgreSQL, a lesson that was being saved at that moment was not yet to be seen.
  if (marked) await school.db.transaction().execute((trx) => markPrograms(trx, school, sha256, marked));
}

export async function listConversions({ db, ffmpeg, now }: School, programId: string): Promise<Conversion[]> {
  found(await db.selectFrom("programs").select("id").where("id", "=", programId).executeTakeFirst(), "program");
  const rows = await recordingsInUse(db)
    .select("lessonId")
    .selectAll("recordings")
    .where("lessonFiles.programId", "=", programId)
    .where("step", "!=", "done")
    .execute();
  return rows.map(({ lessonId, step, playsAsIs, percent, failure, failureDetail, leaseUntil }) => ({
    lessonId,
    playable: step !== "full" || playsAsIs === 1,
    state: failure ? "failed" : leaseUntil > now() ? "converting" : ffmpeg ? "waiting" : "off",
    percent,
    failure: failure ?? undefined,
    failureDetail: failureDetail ?? undefined,
  }));
}

/** Changes nothing unless the lesson's conversion has failed. */
export async function retryConversion(school: School, lessonId: string): Promise<void> {
  await readPart(school.db, "lessons", lessonId);
  const failed = await recordingsInUse(school.db)
    .select("recordings.sha256")
    .where("lessonId", "=", lessonId)
    .where("failure", "is not", null)
    .executeTakeFirst();
  if (!failed) return;
  await changeRecording(school, failed.sha256, async (trx) => {
    await trx
      .updateTable("recordings")
      .set({ ...FRESH_TRY, queuedAt: school.now() })
      .where("sha256", "=", failed.sha256)
      .execute();
    return true;
  });
}
