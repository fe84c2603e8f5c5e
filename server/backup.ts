import { constants, existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename } from "node:fs/promises";
import { dirname, join } from "node:path";
import Database from "better-sqlite3";
import { SQLITE_FILE } from "./db/connection";
import { flush, storedName, type StoredFile } from "./media/store";
import { MEDIA_FOLDER } from "./school";
import { SettingError, type Settings } from "./settings";

/** `missing` names lesson files that the database lists and the media folder lacks. */
export type BackupReport = { copied: number; missing: string[] };

function withDatabase<Result>(file: string, work: (database: Database.Database) => Result): Result {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/**
 * Copies a school, running or not, into a folder that can serve as `DATA_DIR`. The snapshot is taken first, and a
 * file is stored before its row, so every file that it names is there to be copied. The database gets its name last,
 * so an interrupted backup cannot pass for a whole one. Certificates are drawn again from their rows.
 */
export async function backUp({ DATA_DIR, DATABASE_URL }: Settings, folder: string): Promise<BackupReport> {
  if (DATABASE_URL)
    throw new SettingError(
      "DATABASE_URL is set, and this command copies only SQLite schools. Run pg_dump, then copy the media folder.",
    );
  const source = join(DATA_DIR, SQLITE_FILE);
  if (!existsSync(source))
    throw new SettingError(`DATA_DIR (${DATA_DIR}) holds no school. Set it as the server has it.`);
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SettingError(`The backup's folder cannot be made (${error.message}).`);
  });
  if ((await readdir(folder)).length > 0) throw new SettingError(`${folder} is not empty. Name a new folder.`);

  const snapshot = join(folder, `${SQLITE_FILE}.partial`);
  withDatabase(source, (database) => database.prepare("vacuum into ?").run(snapshot));
  const files = withDatabase(snapshot, (database) =>
    database.prepare<[], StoredFile>("select path, purpose, sha256 from mediaFiles").all(),
  );

  const report: BackupReport = { copied: 0, missing: [] };
  for (const [name, { purpose }] of new Map(files.map((file) => [storedName(file), file]))) {
    const target = join(folder, MEDIA_FOLDER, name);
    await mkdir(dirname(target), { recursive: true });
    try {
      await copyFile(join(DATA_DIR, MEDIA_FOLDER, name), target, constants.COPYFILE_FICLONE);
      await flush(target);
      report.copied += 1;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
      // A forum's file may have gone with its post since the snapshot.
      if (purpose === "lesson") report.missing.push(name);
    }
  }
  await flush(snapshot);
  await rename(snapshot, join(folder, SQLITE_FILE));
  return report;
}
