import { belongsTo, primaryKey, required } from "../db/columns";
import type { Db } from "../db/tables";

export type PasskeyTables = {
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    /** COSE, in base64url. */
    publicKey: string;
    counter: number;
    createdAt: number;
    lastUsedAt: number | null;
  };
  /** `userId` is set for adding a passkey, and null for signing in. */
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: number };
};

export async function createPasskeyTables({ schema }: Db): Promise<void> {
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
