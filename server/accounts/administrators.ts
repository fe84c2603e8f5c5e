import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";

/**
 * Reads an account that is about to lose something. One such change runs at a time, since two administrators who
 * remove each other would each still see the other.
 */
export async function takeAccount(trx: Db, userId: string): Promise<Row<"users">> {
  await trx
    .insertInto("facts")
    .values({ name: "roleLock", value: "" })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value: "" }))
    .execute();
  return found(await trx.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst(), "account");
}

/** Call it on what `takeAccount` gave, before that account is demoted, suspended or deleted. */
export async function assertNotLastAdministrator(trx: Db, { id, role }: Row<"users">): Promise<void> {
  if (role !== "admin") return;
  const others = trx.selectFrom("users").select("id").where("role", "=", "admin").where("id", "<>", id);
  if (await others.where("suspendedAt", "is", null).limit(1).executeTakeFirst()) return;
  throw refuse(409, "last_administrator");
}
