import { existsSync } from "node:fs";
import { chmod, stat } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { skipLostSerials } from "../certificates/serials";
import { SQLITE_FILE } from "../db/connection";
import type { Db } from "../db/tables";
import type { Settings } from "../settings";

/*
 * A school notices a restore by itself, however it was done: the database remembers where it lives, and a copy lives
 * somewhere else. Release 0.1.0 remembered nothing, so its backups are known by the traces of the tool that made them.
 */

const PLACE = "databasePlace";

type Place = { id: string; madeFromDump: boolean };

/** A new file can get a deleted one's number, but not its time of birth. */
async function sqlitePlace(file: string): Promise<Place> {
  // A system that keeps no time of birth gives the last change in its stead. A change that alters nothing shows that.
  await chmod(file, (await stat(file)).mode).catch(() => undefined);
  const { ino, birthtimeNs, ctimeNs } = await stat(file, { bigint: true });
  return { id: `${ino} ${birthtimeNs === ctimeNs ? 0 : birthtimeNs}`, madeFromDump: false };
}

/** A dump makes the tables anew, in the order of the alphabet. Recovery to a point in time starts a new timeline. */
async function postgresPlace(db: Db): Promise<Place> {
  return db
    .selectNoFrom([
      sql<string>`concat_ws(' ',
        (select system_identifier from pg_control_system()),
        left(pg_walfile_name(pg_current_wal_lsn()), 8),
        (select oid from pg_database where datname = current_database()),
        'facts'::regclass::oid)`.as("id"),
      sql<boolean>`'areas'::regclass::oid < 'facts'::regclass::oid`.as("madeFromDump"),
    ])
    .executeTakeFirstOrThrow();
}

/** A SQLite school in use has a write-ahead log, and a backup has none. Call this before opening it starts one. */
export async function markSqliteBackup({ DATA_DIR, DATABASE_URL }: Settings): Promise<void> {
  const file = join(DATA_DIR, SQLITE_FILE);
  if (DATABASE_URL || !existsSync(file)) return;
  const { withSqlite, holdsSchool } = await import("./sqlite");
  withSqlite(file, (database) => {
    if (database.pragma("journal_mode", { simple: true }) !== "wal" && holdsSchool(database))
      database.prepare("replace into facts (name, value) values (?, 'a backup')").run(PLACE);
  });
}

async function readFact(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom("facts").select("value").where("name", "=", name).executeTakeFirst())?.value;
}

/** After a restore, moves the certificates' serials on. */
export async function noticeRestore(db: Db, settings: Settings, now: number): Promise<void> {
  const place = await (settings.DATABASE_URL ? postgresPlace(db) : sqlitePlace(join(settings.DATA_DIR, SQLITE_FILE)));
  const remembered = await readFact(db, PLACE);
  if (remembered === place.id) return;
  await db.transaction().execute(async (trx) => {
    const value = place.id;
    // Of instances that start together, one gets to change the place.
    const changed = await trx
      .insertInto("facts")
      .values({ name: PLACE, value })
      .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }).where("facts.value", "<>", value))
      .returning("name")
      .executeTakeFirst();
    if (changed && (remembered !== undefined || place.madeFromDump)) await skipLostSerials(trx, now);
  });
}
