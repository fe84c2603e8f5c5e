import type { Profile } from "@/domain/schemas/accounts";
import { assertNotLastAdministrator, takeAccount } from "../accounts/administrators";
import { forgetAddress } from "../accounts/codes";
import { markDeleted } from "../accounts/formerAccounts";
import { toProfile } from "../accounts/profiles";
import { recordAudit } from "../audit/record";
import { removeCertificateFiles } from "../certificates/pdfFile";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";
import { removeUnusedAttachments } from "../media/cleanup";
import type { School } from "../school";

/**
 * An upload holds its enrollments, and a reply its thread, before either writes a row that needs the user.
 * Taking the user first would deadlock with them on PostgreSQL.
 */
async function waitForWriters(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable("enrollments")
    .set(({ ref }) => ({ percent: ref("percent") }))
    .where("userId", "=", userId)
    .execute();
  const joined = trx
    .selectFrom("posts")
    .select("threadId")
    .where("authorId", "=", userId)
    .union(trx.selectFrom("threads").select("id as threadId").where("authorId", "=", userId));
  await trx
    .updateTable("threads")
    .set(({ ref }) => ({ locked: ref("locked") }))
    .where("id", "in", joined)
    .execute();
}

/** What names the user without a foreign key. */
async function dropTraces(trx: Db, school: School, { id, email }: Row<"users">): Promise<void> {
  await forgetAddress(school, trx, email);
  await trx.deleteFrom("rateLimits").where("key", "=", `uploads:${id}`).execute();
  // A place in the order of users: the one before marks the same place.
  const userBefore = trx
    .selectFrom("users")
    .select(({ fn, val }) => fn.coalesce(fn.max("users.id"), val("")).as("id"))
    .where("users.id", "<", id);
  await trx.updateTable("announcements").set({ lastUserId: userBefore }).where("lastUserId", "=", id).execute();
}

/** Someone in `ADMIN_EMAILS` may delete her own account, since she is an administrator again when she signs in. */
async function takeDeletable(school: School, trx: Db, userId: string, actorId: string): Promise<Row<"users">> {
  const user = await takeAccount(trx, userId);
  if (!school.settings.ADMIN_EMAILS.includes(user.email)) await assertNotLastAdministrator(trx, user);
  else if (actorId !== userId) throw refuse(409, "listed_administrator");
  return user;
}

/**
 * The foreign keys do most of it: what belongs to the user goes, posts lose their author, and sessions keep only
 * their token's hash, by which other devices hear of the deletion.
 */
export async function deleteAccount(school: School, userId: string, actorId: string): Promise<Profile> {
  // A refusal must come before any file goes.
  await school.db.transaction().execute((trx) => takeDeletable(school, trx, userId, actorId));
  await removeUnusedAttachments(school, userId);
  // Before the commit, so that a crash leaves no PDF without an owner, and after it for one rendered meanwhile.
  await removeCertificateFiles(school, userId);
  const profile = await school.db.transaction().execute(async (trx) => {
    const user = await takeDeletable(school, trx, userId, actorId);
    await waitForWriters(trx, userId);
    await trx.deleteFrom("users").where("id", "=", userId).execute();
    if (actorId !== userId) await recordAudit(trx, { actorId, at: school.now() }, { action: "accountDeleted" });
    await dropTraces(trx, school, user);
    await markDeleted(school, trx, user);
    return toProfile(user);
  });
  await removeCertificateFiles(school, userId);
  return profile;
}
