import type { Profile } from "@/domain/schemas/accounts";
import { markDeleted } from "../accounts/formerAccounts";
import { toProfile } from "../accounts/profiles";
import { removeCertificateFiles } from "../certificates/pdfFile";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import { removeUnusedAttachments } from "../media/cleanup";
import type { School } from "../school";
import { sign } from "../signing";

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
  const emailHash = sign(school, "email", email);
  await trx.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
  await trx
    .deleteFrom("rateLimits")
    .where("key", "in", [emailHash, `uploads:${id}`])
    .execute();
  // A place in the order of users: the one before marks the same place.
  const userBefore = trx
    .selectFrom("users")
    .select(({ fn, val }) => fn.coalesce(fn.max("users.id"), val("")).as("id"))
    .where("users.id", "<", id);
  await trx.updateTable("announcements").set({ lastUserId: userBefore }).where("lastUserId", "=", id).execute();
}

/**
 * The foreign keys do most of it: what belongs to the user goes, posts lose their author, and sessions keep only
 * their token's hash, by which other devices hear of the deletion.
 */
export async function deleteAccount(school: School, userId: string): Promise<Profile> {
  await removeUnusedAttachments(school, userId);
  // Before the commit, so that a crash leaves no PDF without an owner, and after it for one rendered meanwhile.
  await removeCertificateFiles(school, userId);
  const profile = await school.db.transaction().execute(async (trx) => {
    await waitForWriters(trx, userId);
    const deleted = await trx.deleteFrom("users").where("id", "=", userId).returningAll().executeTakeFirst();
    const user = found(deleted, "account");
    await dropTraces(trx, school, user);
    await markDeleted(school, trx, user);
    return toProfile(user);
  });
  await removeCertificateFiles(school, userId);
  return profile;
}
