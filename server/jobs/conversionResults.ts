import { createReadStream } from "node:fs";
import { changeRecording } from "../authoring/conversions";
import type { ConversionError } from "../conversion/ffmpeg";
import { FRESH_TRY, NO_LEASE, updateLeased, type Leased } from "../conversion/queue";
import type { Row } from "../db/tables";
import { hashColumns } from "../media/ingest";
import { hashBlocks, keep, storedName } from "../media/store";
import type { School } from "../school";

export type MadeVersion = { file: string; kind: "video" | "audio"; durationSec: number };
type Step = Pick<Leased, "sha256" | "leaseId" | "step">;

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

/** Ends a step with the version that it made, if one was needed. */
export async function finishStep(school: School, leased: Step, made?: MadeVersion): Promise<void> {
  const { sha256, step } = leased;
  const version = made && (await storeVersion(school, made));
  await changeRecording(school, sha256, async (trx) => {
    const next = step === "full" ? "small" : "done";
    if (!(await updateLeased(trx, leased, { step: next, ...FRESH_TRY, ...NO_LEASE }))) return false;
    if (!version) return next === "done";
    await trx
      .insertInto("mediaFiles")
      .values(version)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx.updateTable("recordings").set(`${step}Path`, version.path).where("sha256", "=", sha256).execute();
    return true;
  });
}

export function failStep(school: School, leased: Step, { failure, detail }: ConversionError): Promise<void> {
  const failed = { failure, failureDetail: detail || null, ...NO_LEASE };
  return changeRecording(school, leased.sha256, (trx) => updateLeased(trx, leased, failed));
}
