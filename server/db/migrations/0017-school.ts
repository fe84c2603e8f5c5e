import { sql } from "kysely";
import { defaultsTo, type AnyDb } from "./columns";

const STARTER_ICONS = {
  budgeting: "account-balance-wallet",
  "data-protection": "lock",
  "digital-government": "computer",
  "human-resources": "groups",
  integrity: "balance",
  leadership: "flag",
  procurement: "shopping-cart",
  "public-policy": "account-balance",
};

export async function up(db: AnyDb): Promise<void> {
  const { schema } = db;
  const statements = [
    schema.alterTable("areas").addColumn("icon", "text"),
    schema.alterTable("areas").addColumn("retired", "integer", defaultsTo(0)),
    schema.alterTable("events").addColumn("place", "text", defaultsTo("")),
    schema.alterTable("events").addColumn("description", "text", defaultsTo("")),
    schema.alterTable("certificates").addColumn("completedAt", "bigint", defaultsTo(0)),
    schema.alterTable("certificates").addColumn("revokedAt", "bigint"),
    schema.alterTable("certificates").addColumn("verifyCode", "text", defaultsTo("")),
    schema.alterTable("certificates").addColumn("signatory", "text", defaultsTo("")),
    schema.alterTable("certificates").addColumn("signatoryTitle", "text", defaultsTo("")),
  ];
  for (const statement of statements) await statement.execute();
  for (const [id, icon] of Object.entries(STARTER_ICONS)) {
    await db.updateTable("areas").set({ icon }).where("id", "=", id).execute();
  }
  // The code is 64 random bits of the id, so a backup from before this gives each certificate the same one again.
  await sql`
    update certificates set
      "verifyCode" = upper(substr(id, 1, 8) || substr(id, 29, 8)),
      "completedAt" = coalesce(
        (select e."completedAt" from enrollments e
          where e."userId" = certificates."userId" and e."programId" = certificates."programId"
            and e."completedAt" <= certificates."issuedAt"),
        "issuedAt")`.execute(db);
  await schema.createIndex("certificatesByCode").unique().on("certificates").column("verifyCode").execute();
}
