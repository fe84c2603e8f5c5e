import { Migrator, type Migration } from "kysely";
import { createAccountTables } from "../accounts/tables";
import { createCatalogTables } from "../catalog/tables";
import { createCertificateTables } from "../certificates/tables";
import { createForumTables } from "../forums/tables";
import { createNotificationTables } from "../notifications/tables";
import { createPasskeyTables } from "../passkeys/tables";
import { createProgressTables } from "../progress/tables";
import type { Db } from "./tables";

/** They run in the order of their names. A released migration never changes: add another. */
const migrations: Record<string, Migration> = {
  "0001-accounts": { up: createAccountTables },
  "0002-catalog": { up: createCatalogTables },
  "0003-progress": { up: createProgressTables },
  "0004-certificates": { up: createCertificateTables },
  "0005-passkeys": { up: createPasskeyTables },
  "0006-forums": { up: createForumTables },
  "0007-notifications": { up: createNotificationTables },
};

/** All pending migrations run in one transaction, under a lock, so instances may start together. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
