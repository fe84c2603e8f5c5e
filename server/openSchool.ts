import { randomBytes } from "node:crypto";
import { mkdir, statfs } from "node:fs/promises";
import { join } from "node:path";
import { MB } from "@/domain/limits";
import { createMailer } from "./accounts/mailer";
import { promoteListedAdmins } from "./accounts/sessions";
import { markSqliteBackup, noticeRestore } from "./backup/history";
import { findFfmpeg } from "./conversion/ffmpeg";
import { openDatabase } from "./db/connection";
import { isDiskFull } from "./db/failures";
import { migrate } from "./db/migrations";
import type { Db } from "./db/tables";
import { BUILT_WEB_DIR } from "./http/webApp";
import { followLanguageFolder } from "./languages/folder";
import { MEDIA_FOLDER, type School } from "./school";
import { SettingError, type Settings } from "./settings";

export type SchoolPorts = {
  now?: () => number;
  /** Writes a line to the operator's terminal. */
  print?: (line: string) => void;
  /** Another web build than `dist/web`. */
  webDir?: string;
  onStatement?: (sql: string) => void;
};

async function loadSecret(db: Db): Promise<string> {
  const stored = await db.selectFrom("facts").select("value").where("name", "=", "secret").executeTakeFirst();
  if (stored) return stored.value;
  await db
    .insertInto("facts")
    .values({ name: "secret", value: randomBytes(32).toString("hex") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadSecret(db);
}

/** A school that has started before opens without a write that it needs, and so on a full disk too. */
async function open(settings: Settings, ports: SchoolPorts): Promise<School> {
  const { now = Date.now, print = console.log } = ports;
  const mediaDir = join(settings.DATA_DIR, MEDIA_FOLDER);
  await mkdir(mediaDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SettingError(`DATA_DIR must be a folder that this user can write to (${error.message}).`);
  });
  await markSqliteBackup(settings).catch((error: Error) => {
    throw new SettingError(`The database in DATA_DIR cannot be opened (${error.message}).`);
  });
  const db = await openDatabase(settings, ports.onStatement);
  try {
    await migrate(db);
    await promoteListedAdmins(db, settings.ADMIN_EMAILS).catch((error: unknown) => {
      if (!isDiskFull(error)) throw error;
      print("The database's disk is full. People can read and download, but nothing can be saved.");
    });
    await noticeRestore(db, settings, now());
    const ownLanguages = followLanguageFolder(settings.DATA_DIR, print);
    await ownLanguages();
    return {
      settings,
      ownLanguages,
      db,
      mediaDir,
      webDir: ports.webDir ?? BUILT_WEB_DIR,
      mailer: await createMailer(settings, print),
      ffmpeg: await findFfmpeg(settings.FFMPEG),
      secret: await loadSecret(db),
      publicUrl: settings.PUBLIC_URL ?? "",
      now,
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function openSchool(settings: Settings, ports: SchoolPorts = {}): Promise<School> {
  try {
    return await open(settings, ports);
  } catch (error) {
    // SQLite reports some failures for want of space as plain I/O errors.
    const disk = await statfs(settings.DATA_DIR).catch(() => undefined);
    const dataDirFull = disk !== undefined && disk.bavail * disk.bsize < MB;
    if (!dataDirFull && !isDiskFull(error)) throw error;
    const place = dataDirFull || !settings.DATABASE_URL ? "DATA_DIR" : "the database in DATABASE_URL";
    throw new SettingError(`The disk that holds ${place} is full. Free some space, then start again.`);
  }
}
