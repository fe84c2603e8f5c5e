import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { Profile } from "@/domain/schemas/accounts";
import { toProfile } from "../accounts/profiles";
import { removeCertificateFiles } from "../certificates/pdfFile";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import { storedName } from "../media/store";
import type { School } from "../school";
import { sign } from "../signing";

/** Removes the user's forum uploads that no post shows, and gives the hashes of the files that nobody else has. */
async function dropUnpostedUploads(trx: Db, userId: string): Promise<string[]> {
  const dropped = await trx
    .deleteFrom("mediaFiles")
    .where((row) => row.and({ uploaderId: userId, purpose: "forum" }))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("posts").select("id").whereRef("attachmentPath", "=", "mediaFiles.path"))),
    )
    .returning("sha256")
    .execute();
  const hashes = new Set(dropped.map((row) => row.sha256));
  if (hashes.size === 0) return [];
  const shared = await trx
    .selectFrom("mediaFiles")
    .select("sha256")
    .where("sha256", "in", [...hashes])
    .execute();
  for (const { sha256 } of shared) hashes.delete(sha256);
  return [...hashes];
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
  // Before the commit, so that a crash leaves no PDF without an owner, and after it for one rendered meanwhile.
  await removeCertificateFiles(school, userId);
  const { user, orphans } = await school.db.transaction().execute(async (trx) => {
    const orphans = await dropUnpostedUploads(trx, userId);
    const deleted = await trx.deleteFrom("users").where("id", "=", userId).returningAll().executeTakeFirst();
    const user = found(deleted, "account");
    await dropTraces(trx, school, user);
    return { user, orphans };
  });
  await removeCertificateFiles(school, userId);
  for (const sha256 of orphans) await rm(join(school.mediaDir, storedName(sha256)), { force: true });
  return toProfile(user);
}
