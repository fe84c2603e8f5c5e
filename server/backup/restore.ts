import { createReadStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, realpath, rm } from "node:fs/promises";
import { basename, join, relative } from "node:path";
import { SQLITE_FILE } from "../db/connection";
import { flushFolder, keep, storedName, withDraft, writeHashed } from "../media/store";
import { MEDIA_FOLDER } from "../school";
import { SettingError, type Settings } from "../settings";
import type { DatabaseTools } from "./database";
import { copyLanguages } from "./languages";
import { DUMP_FILE } from "./postgres";
import { databaseTools, failAs, type CopyReport } from "./tools";

/** `replacedIn` is a folder with the database that was there before. It can be restored like a backup. */
export type RestoreReport = CopyReport & { replacedIn?: string };

function findDump({ fileName }: DatabaseTools, folder: string): string {
  if (existsSync(join(folder, fileName))) return join(folder, fileName);
  if (existsSync(join(folder, DUMP_FILE)))
    throw new SettingError(`${folder} holds a PostgreSQL school. Set DATABASE_URL to restore it.`);
  if (existsSync(join(folder, SQLITE_FILE)))
    throw new SettingError(`${folder} holds a SQLite school. Unset DATABASE_URL to restore it.`);
  throw new SettingError(`${folder} is not a whole backup: it has no ${fileName}.`);
}

async function assertStopped(database: DatabaseTools): Promise<void> {
  if (await database.isInUse())
    throw new SettingError(`The database in ${database.setting} is in use. Stop every server, then restore.`);
}

async function namesIn(mediaDir: string, part: string): Promise<string[]> {
  if (!existsSync(join(mediaDir, part))) return [];
  const entries = await readdir(join(mediaDir, part), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((file) => relative(mediaDir, join(file.parentPath, file.name)));
}

function addFile(source: string, mediaDir: string, name: string, namedByHash: boolean): Promise<boolean> {
  return withDraft(mediaDir, async (draft) => {
    const { sha256 } = await writeHashed(draft, createReadStream(source));
    if (namedByHash && sha256 !== basename(name)) return false;
    await keep(mediaDir, draft, name);
    return true;
  });
}

/** Takes nothing from the school that is there: a lesson's file is named by its hash, and replaced only if that fits. */
async function addMedia(from: string, to: string): Promise<number> {
  let copied = 0;
  for (const purpose of ["lesson", "forum"]) {
    for (const name of await namesIn(from, purpose)) {
      const isThere = purpose === "forum" && existsSync(join(to, name));
      if (isThere || (await addFile(join(from, name), to, name, purpose === "lesson"))) copied += 1;
    }
  }
  return copied;
}

async function keepReplaced(database: DatabaseTools, dataDir: string): Promise<string> {
  const folder = await mkdtemp(join(dataDir, `replaced-${new Date().toISOString().slice(0, 10)}-`));
  try {
    await database.keepCopy(join(folder, database.fileName));
    await flushFolder(folder);
    return folder;
  } catch (error) {
    await rm(folder, { recursive: true });
    throw error;
  }
}

async function putBack(settings: Settings, folder: string, replace: boolean): Promise<Omit<RestoreReport, "missing">> {
  const { DATA_DIR } = settings;
  const database = databaseTools(settings);
  const dump = findDump(database, folder);
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  if ((await realpath(folder)) === (await realpath(DATA_DIR)))
    throw new SettingError("DATA_DIR is the backup's own folder. Set it as the server has it.");
  if (!replace && (await database.holdsSchool()))
    throw new SettingError(
      `${database.setting} holds a school already. To put the backup in its place, add --replace.`,
    );
  await assertStopped(database);

  const scratch = await mkdtemp(join(DATA_DIR, "restoring-"));
  try {
    const unpacked = join(scratch, "database");
    await database.unpack(dump, unpacked).catch(failAs(`${dump} cannot be read, so nothing was restored`));
    const copied = await addMedia(join(folder, MEDIA_FOLDER), join(DATA_DIR, MEDIA_FOLDER));
    await copyLanguages(folder, DATA_DIR);
    // The media may have taken long enough for a server to be started.
    await assertStopped(database);
    const replacedIn = (await database.holdsSchool()) ? await keepReplaced(database, DATA_DIR) : undefined;
    await database.replaceWith(unpacked);
    return { copied, replacedIn };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** Until its last step, which is all or nothing, a restore only adds files. */
export async function restore(settings: Settings, folder: string, { replace = false } = {}): Promise<RestoreReport> {
  const done = await putBack(settings, folder, replace).catch(
    failAs("The restore failed, and the school is as it was"),
  );
  const files = await databaseTools(settings).listFiles();
  const names = new Set(files.filter(({ purpose }) => purpose === "lesson").map(storedName));
  return { ...done, missing: [...names].filter((name) => !existsSync(join(settings.DATA_DIR, MEDIA_FOLDER, name))) };
}
