import type { Profile } from "@/domain/schemas/accounts";
import { toProfile } from "../accounts/profiles";
import { removeCertificateFiles } from "../certificates/pdfFile";
import { found } from "../http/errors";
import type { School } from "../school";
import { sign } from "../signing";

/**
 * The foreign keys do most of it: what belongs to the user goes, posts lose their author, and sessions keep only
 * their token's hash, by which other devices hear of the deletion.
 */
export async function deleteAccount(school: School, userId: string): Promise<Profile> {
  // Before the commit, so that a crash leaves no file without an owner, and after it for one rendered meanwhile.
  await removeCertificateFiles(school, userId);
  const profile = await school.db.transaction().execute(async (trx) => {
    const user = found(
      await trx.deleteFrom("users").where("id", "=", userId).returningAll().executeTakeFirst(),
      "account",
    );
    const emailHash = sign(school, "email", user.email);
    await trx.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
    await trx.deleteFrom("rateLimits").where("key", "=", emailHash).execute();
    return toProfile(user);
  });
  await removeCertificateFiles(school, userId);
  return profile;
}
