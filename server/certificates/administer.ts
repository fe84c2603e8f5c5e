import { recordAudit } from "../audit/record";
import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";
import { readSchoolSettings } from "../identity/settings";
import type { School } from "../school";
import { issueCertificates } from "./issue";

type Held = Row<"certificates">;
type Action = "certificateIssued" | "certificateReissued" | "certificateRevoked";

/** What an administrator does to a certificate. A repeat changes and records nothing. */
export type Deed = (school: School, actorId: string, id: string) => Promise<Held>;

async function audited(trx: Db, school: School, actorId: string, action: Action, row: Held): Promise<Held> {
  await recordAudit(trx, { actorId, at: school.now(), subjectId: row.userId }, { action, program: row.programTitle });
  return row;
}

export const issueByHand: Deed = (school, actorId, enrollmentId) =>
  school.db.transaction().execute(async (trx) => {
    // Locked as by an upload, so that the account is not deleted halfway through.
    const enrollment = await trx
      .updateTable("enrollments")
      .set(({ ref }) => ({ percent: ref("percent") }))
      .where("id", "=", enrollmentId)
      .returning(["userId", "programId", "status"])
      .executeTakeFirst();
    const { status, ...recipient } = found(enrollment, "enrollment");
    if (status === "withdrawn") throw refuse(409, "not_enrolled.left");

    const hers = trx
      .selectFrom("certificates")
      .selectAll()
      .where((row) => row.and(recipient));
    const held = await hers.executeTakeFirst();
    if (held) return held;
    await issueCertificates(trx, [recipient], school.now());
    return audited(trx, school, actorId, "certificateIssued", await hers.executeTakeFirstOrThrow());
  });

function amending(action: Action, changeOf: (trx: Db, school: School, before: Held) => Promise<Partial<Held>>): Deed {
  return (school, actorId, id) =>
    school.db.transaction().execute(async (trx) => {
      const update = trx.updateTable("certificates").where("id", "=", id).returningAll();
      // The idle update locks the row.
      const before = found(await update.set({ id }).executeTakeFirst(), "certificate");
      const change = await changeOf(trx, school, before);
      if (Object.entries(change).every(([column, value]) => before[column as keyof Held] === value)) return before;
      return audited(trx, school, actorId, action, await update.set(change).executeTakeFirstOrThrow());
    });
}

/** Takes today's name, title and signatory, and lifts a revocation. The serial, date, hours and address stay. */
export const reissue = amending("certificateReissued", async (trx, school, { userId, programId }) => {
  const { signatory, signatoryTitle } = await readSchoolSettings(school, trx);
  const { displayName, email, title } = await trx
    .selectFrom(["users", "programs"])
    .select(["displayName", "email", "title"])
    .where("users.id", "=", userId)
    .where("programs.id", "=", programId)
    .executeTakeFirstOrThrow();
  return { learnerName: displayName || email, programTitle: title, signatory, signatoryTitle, revokedAt: null };
});

export const revoke = amending("certificateRevoked", async (_trx, school, { revokedAt }) => ({
  revokedAt: revokedAt ?? school.now(),
}));
