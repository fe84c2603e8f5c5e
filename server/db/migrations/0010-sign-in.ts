import { sql } from "kysely";
import { defaultsTo, primaryKey, refersTo, required, type AnyDb } from "./columns";

const SESSION_MS = 90 * 86_400_000;

/** An address may now have a code for each client that asked. Those in the mail go on working. */
async function allowSeveralCodes(db: AnyDb): Promise<void> {
  const open = await db.selectFrom("signInCodes").selectAll().execute();
  await db.schema.dropTable("signInCodes").execute();
  await db.schema
    .createTable("signInCodes")
    .addColumn("id", "text", primaryKey)
    .addColumn("emailHash", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("askerHash", "text", defaultsTo(""))
    .addColumn("networkHash", "text", defaultsTo(""))
    .addColumn("allowanceKey", "text")
    .addColumn("tries", "integer", defaultsTo(0))
    .addColumn("othersTries", "integer", defaultsTo(0))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("signInCodesByEmail").on("signInCodes").column("emailHash").execute();
  for (const code of open) {
    await db
      .insertInto("signInCodes")
      .values({ ...code, id: code.emailHash, othersTries: code.tries })
      .execute();
  }
}

/** Earlier deletions left only their sessions, whose last renewal is no older than the account. */
async function markFormerAccounts(db: AnyDb): Promise<void> {
  await db.schema
    .createTable("formerAccounts")
    .addColumn("accountHash", "text", primaryKey)
    .addColumn("successorId", "text", refersTo("users"))
    .execute();
  await db.schema.createIndex("formerAccountsBySuccessor").on("formerAccounts").column("successorId").execute();
  const { latest } = await db
    .selectFrom("sessions")
    .select(sql<number | null>`max("expiresAt")`.as("latest"))
    .where("userId", "is", null)
    .executeTakeFirstOrThrow();
  if (latest === null) return;
  const value = String(Number(latest) - SESSION_MS);
  await db.insertInto("facts").values({ name: "unmarkedDeletionsUntil", value }).execute();
}

export async function up(db: AnyDb): Promise<void> {
  await allowSeveralCodes(db);
  await markFormerAccounts(db);
}
