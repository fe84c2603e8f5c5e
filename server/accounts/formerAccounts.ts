import type { AccountFate, StoredAccount } from "@/domain/schemas/accounts";
import type { Db } from "../db/tables";
import type { School } from "../school";
import { sign } from "../signing";
import { readProfile } from "./profiles";

/** The id is random, so this can be recognised only by a device that already holds the account. */
const hashOf = (school: School, { id, email }: Pick<StoredAccount, "id" | "email">): string =>
  sign(school, "account", id, email);

/** Lets a signed-out device, which has no token to be refused, tell a deleted account from one that a restore lost. */
export async function markDeleted(school: School, trx: Db, user: Pick<StoredAccount, "id" | "email">): Promise<void> {
  await trx
    .insertInto("formerAccounts")
    .values({ accountHash: hashOf(school, user), successorId: null })
    .onConflict((conflict) => conflict.column("accountHash").doUpdateSet({ successorId: null }))
    .execute();
}

/** A device that was signed out still holds the old address, and must hear of a later deletion by it. */
export async function markFormerAddress(
  school: School,
  trx: Db,
  user: Pick<StoredAccount, "id" | "email">,
): Promise<void> {
  await markSuccessor(trx, hashOf(school, user), user.id);
}

/** Deleting the successor then marks the former account too. */
async function markSuccessor(db: Db, accountHash: string, successorId: string): Promise<void> {
  await db
    .insertInto("formerAccounts")
    .values({ accountHash, successorId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Release 0.1.0 marked no deletions, so an account that is missing from before its last one counts as deleted. */
async function predatesMarks(db: Db, { createdAt }: StoredAccount): Promise<boolean> {
  const until = db.selectFrom("facts").select("value").where("name", "=", "unmarkedDeletionsUntil");
  return Date.parse(createdAt) <= Number((await until.executeTakeFirst())?.value);
}

/** What has become of an account whose data lies on the caller's device. */
export async function fateOf(school: School, callerId: string, account: StoredAccount): Promise<AccountFate> {
  const { db } = school;
  if (await db.selectFrom("users").select("id").where("id", "=", account.id).executeTakeFirst()) return "other";

  const accountHash = hashOf(school, account);
  const former = await db.selectFrom("formerAccounts").selectAll().where("accountHash", "=", accountHash).execute();
  if (former[0] ? former[0].successorId === null : await predatesMarks(db, account)) return "deleted";
  // Her address may have been corrected since another of her devices took this account over.
  if (former[0]?.successorId === callerId) return "yours";
  if (account.email !== (await readProfile(db, callerId)).email) return "other";

  await markSuccessor(db, accountHash, callerId);
  return "yours";
}
