import { belongsTo, primaryKey, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  const statements = [
    schema
      .createTable("passkeys")
      .addColumn("id", "text", primaryKey)
      .addColumn("userId", "text", belongsTo("users"))
      .addColumn("credentialId", "text", (column) => column.notNull().unique())
      .addColumn("publicKey", "text", required)
      .addColumn("counter", "bigint", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("lastUsedAt", "bigint"),
    schema.createIndex("passkeysByUser").on("passkeys").column("userId"),
    schema
      .createTable("passkeyChallenges")
      .addColumn("challenge", "text", primaryKey)
      .addColumn("userId", "text", (column) => column.references("users.id").onDelete("cascade"))
      .addColumn("expiresAt", "bigint", required),
    schema.createIndex("passkeyChallengesByExpiry").on("passkeyChallenges").column("expiresAt"),
  ];
  for (const statement of statements) await statement.execute();
}
