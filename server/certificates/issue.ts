import { randomUUID } from "node:crypto";
import type { Db } from "../db/tables";
import { dayIn } from "../identity/days";
import { readChosenSettings, timeZoneOf } from "../identity/settings";
import { newVerifyCode } from "./spokenIds";

export type Recipient = { userId: string; programId: string };

/** Keeps a statement below either database's limit on parameters. */
const BATCH = 2_000;

/** Adds to each program's counter. That locks it until the commit, in one order for everyone. */
async function count(trx: Db, year: number, added: Map<string, number>): Promise<Map<string, number>> {
  const rows = await trx
    .insertInto("certificateCounters")
    .values([...added.keys()].sort().map((programId) => ({ programId, year, issued: added.get(programId) ?? 0 })))
    .onConflict((conflict) =>
      conflict.columns(["programId", "year"]).doUpdateSet((row) => ({
        issued: row("certificateCounters.issued", "+", row.ref("excluded.issued")),
      })),
    )
    .returning(["programId", "issued"])
    .execute();
  return new Map(rows.map((row) => [row.programId, row.issued]));
}

async function issueBatch(trx: Db, recipients: Recipient[], now: number): Promise<void> {
  const chosen = await readChosenSettings(trx);
  const { signatory = "", signatoryTitle = "" } = chosen;
  const year = parseInt(dayIn(timeZoneOf(chosen), now));
  const added = new Map(recipients.map(({ programId }) => [programId, 0]));
  // Whoever waited for the lock then sees the winner's certificate, so a race takes no serial.
  const issuedBefore = await count(trx, year, added);
  const lacking = await trx
    .selectFrom("enrollments")
    .innerJoin("users", "users.id", "enrollments.userId")
    .innerJoin("programs", "programs.id", "enrollments.programId")
    .leftJoin("certificates", (join) =>
      join.onRef("certificates.userId", "=", "users.id").onRef("certificates.programId", "=", "programs.id"),
    )
    .select(["enrollments.userId", "enrollments.programId", "displayName", "users.email", "title", "programs.hours"])
    .select("enrollments.completedAt")
    .where("enrollments.userId", "in", [...new Set(recipients.map(({ userId }) => userId))])
    .where("enrollments.programId", "in", [...added.keys()])
    .where("certificates.id", "is", null)
    .execute();

  const asked = new Set(recipients.map(({ userId, programId }) => `${userId} ${programId}`));
  const certificates = lacking
    .filter(({ userId, programId }) => asked.has(`${userId} ${programId}`))
    .map(({ userId, programId, displayName, email, title, hours, completedAt }) => {
      const place = (added.get(programId) ?? 0) + 1;
      added.set(programId, place);
      const serial = `${year}-${programId}-${(issuedBefore.get(programId) ?? 0) + place}`;
      // Only a client that skips Onboarding has no name. Its work still earns the certificate.
      const learnerName = displayName || email;
      const shown = {
        learnerName,
        programTitle: title,
        hours,
        completedAt: completedAt ?? now,
        signatory,
        signatoryTitle,
      };
      return { id: randomUUID(), userId, programId, serial, issuedAt: now, verifyCode: newVerifyCode(), ...shown };
    });
  if (certificates.length === 0) return;

  await trx
    .insertInto("certificates")
    .values(certificates)
    // At New Year two requests can hold different counters.
    .onConflict((conflict) => conflict.columns(["userId", "programId"]).doNothing())
    .execute();
  await count(trx, year, added);
}

/**
 * Gives each enrolled recipient who lacks one a certificate, in five statements of the caller's transaction.
 * Nothing follows the commit: the PDF is rendered when it is first asked for.
 */
export async function issueCertificates(trx: Db, recipients: Recipient[], now: number): Promise<void> {
  for (let start = 0; start < recipients.length; start += BATCH) {
    await issueBatch(trx, recipients.slice(start, start + BATCH), now);
  }
}
