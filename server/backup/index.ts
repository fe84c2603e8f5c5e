import { constants } from "node:fs";
import { copyFile, mkdir, readdir, rename } from "node:fs/promises";
import { dirname, join } from "node:path";
import { flush, flushFolder, storedName, type StoredFile } from "../media/store";
import { MEDIA_FOLDER } from "../school";
import { SettingError, type Settings } from "../settings";
import { copyLanguages } from "./languages";
import { databaseTools, failAs, type CopyReport } from "./tools";

async function copyMedia(files: StoredFile[], dataDir: string, folder: string): Promise<CopyReport> {
  const report: CopyReport = { copied: 0, missing: [] };
  for (const [name, { purpose }] of new Map(files.map((file) => [storedName(file), file]))) {
    const target = join(folder, MEDIA_FOLDER, name);
    await mkdir(dirname(target), { recursive: true });
    try {
      await copyFile(join(dataDir, MEDIA_FOLDER, name), target, constants.COPYFILE_FICLONE);
      await flush(target);
      report.copied += 1;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
      // A forum's file may have gone with its post meanwhile.
      if (purpose === "lesson") report.missing.push(name);
    }
  }
  return report;
}

async function copySchool(settings: Settings, folder: string): Promise<CopyReport> {
  const database = databaseTools(settings);
  if (!(await database.holdsSchool()))
    throw new SettingError(`${database.setting} holds no school. Set it as the server has it.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new SettingError(`${folder} is not empty. Name a new folder.`);

  const dump = join(folder, database.fileName);
  await database.dump(`${dump}.partial`);
  const report = await copyMedia(await database.listFiles(), settings.DATA_DIR, folder);
  await copyLanguages(settings.DATA_DIR, folder);
  await flush(`${dump}.partial`);
  await rename(`${dump}.partial`, dump);
  await flushFolder(folder);
  return report;
}

/**
 * Copies a school, running or not. The database is copied first, and a file is stored before its row, so every file
 * that the copy names is there to be copied. The database gets its name last, so an interrupted backup cannot pass
 * for a whole one. Certificates are drawn again from their rows.
 */
export function backUp(settings: Settings, folder: string): Promise<CopyReport> {
  return copySchool(settings, folder).catch(failAs(`The backup failed, and ${folder} cannot be restored`));
}
