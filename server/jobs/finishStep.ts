import { createReadStream } from "node:fs";
import type { Quality } from "@/domain/recordings";
import { editProgramIn } from "../authoring/editing";
import type { Db, Row } from "../db/tables";
import { hashColumns } from "../media/ingest";
import { hashBlocks, keep, storedName } from "../media/store";
import type { School } from "../school";

export type MadeVersion = { file: string; kind: "video" | "audio"; durationSec: number };
type Step = Pick<Row<"recordings">, "sha256" | "leaseId"> & { step: Quality };

async function storeVersion(school: School, { file, kind, durationSec }: MadeVersion): Promise<Row<"mediaFiles">> {
  const hashes = hashColumns(await hashBlocks(createReadStream(file)));
  const path = `${hashes.sha256}.${kind === "video" ? "mp4" : "m4a"}`;
  const described = { path, name: path, kind, mime: `${kind}/mp4`, durationSec, ...hashes };
  const row: Row<"mediaFiles"> = {
    ...described,
    purpose: "lesson",
    uploaderId: null,
    checked: 1,
    createdAt: school.now(),
  };
  await keep(school.mediaDir, file, storedName(row));
  return row;
}

/** An edit that changes nothing retires the cached replies and makes devices read the outline, and raises no version. */
async function tellDevices(trx: Db, school: School, sha256: string): Promise<void> {
  const programs = await trx
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .select("programId")
    .distinct()
    .where("sha256", "=", sha256)
    .where("inUse", "=", 1)
    .orderBy("programId")
    .execute();
  for (const { programId } of programs) await editProgramIn(trx, school, programId, async () => undefined);
}

/** Ends a step with the version that it made, if one was needed. It does nothing if the lease has passed to another. */
export async function finishStep(school: School, { sha256, leaseId, step }: Step, made?: MadeVersion): Promise<void> {
  const version = made && (await storeVersion(school, made));
  await school.db.transaction().execute(async (trx) => {
    const recording = trx.updateTable("recordings").where("sha256", "=", sha256);
    const held = await recording
      .where("leaseId", leaseId === null ? "is" : "=", leaseId)
      .set({ step: step === "full" ? "small" : "done", percent: 0, tries: 0, leaseId: null, leaseUntil: 0 })
      .returning("sha256")
      .executeTakeFirst();
    if (!held) return;
    if (version) {
      await trx
        .insertInto("mediaFiles")
        .values(version)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await recording.set(`${step}Path`, version.path).execute();
    }
    if (version || step === "small") await tellDevices(trx, school, sha256);
  });
}
