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
export async function markRecordingChanged(trx: Db, school: School, sha256: string): Promise<void> {
  const programs = await recordingsInUse(trx)
    .select("lessons.programId")
    .distinct()
    .where("recordings.sha256", "=", sha256)
    .orderBy("lessons.programId")
    .execute();
  for (const { programId } of programs) await editProgramIn(trx, school, programId, async () => undefined);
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
  await school.db.transaction().execute(async (trx) => {
    const retried = await trx
      .updateTable("recordings")
      .set({ ...FRESH_TRY, queuedAt: school.now() })
      .where("sha256", "in", recordingsInUse(trx).select("recordings.sha256").where("lessonId", "=", lessonId))
      .where("failure", "is not", null)
      .returning("sha256")
      .executeTakeFirst();
    if (retried) await markRecordingChanged(trx, school, retried.sha256);
  });
}
