import { hash } from "node:crypto";
import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { MB } from "@/domain/limits";
import { LANGUAGES_FOLDER, type OwnLanguage } from "../school";
import { LanguageFileError, nameOf, readTexts, tagNamed } from "./file";

const LARGEST_FILE_MB = 1;
const FAULTS_SHOWN = 20;

/** A file as it was last read. `stamp` changes when it is saved. */
type Reading = { stamp: string; language?: OwnLanguage };

/**
 * Gives the school's own languages as its folder has them now, reading only the files that have changed. Each fault is
 * told once. A file that a later save breaks goes on with its last good content.
 */
export function followLanguageFolder(dataDir: string, tell: (fault: string) => void): () => Promise<OwnLanguage[]> {
  const folder = join(dataDir, LANGUAGES_FOLDER);
  let readings = new Map<string, Reading>();
  let folderFault: string | undefined;
  let scanning: Promise<OwnLanguage[]> | undefined;

  async function load(name: string, size: number, others: Reading[]): Promise<OwnLanguage> {
    const file = join(folder, name);
    if (!/\.json$/i.test(name)) throw new LanguageFileError("Its name must end in .json, as in de.json.");
    const tag = tagNamed(name.slice(0, -".json".length));
    if (others.some(({ language }) => language?.tag === tag))
      throw new LanguageFileError(`Another file is for ${tag} too. Keep one of them.`);
    if (size > LARGEST_FILE_MB * MB) throw new LanguageFileError(`It is larger than ${LARGEST_FILE_MB} MB.`);

    const { texts, faults } = readTexts(await readFile(file));
    for (const fault of faults.slice(0, FAULTS_SHOWN)) tell(`${file}, text left out: ${fault}`);
    if (faults.length > FAULTS_SHOWN) tell(`${file}: ${faults.length - FAULTS_SHOWN} more texts are left out.`);
    if (Object.keys(texts).length === 0) throw new LanguageFileError("It has no text that can be used.");
    return { tag, name: nameOf(tag), texts, version: hash("sha256", JSON.stringify(texts)).slice(0, 16) };
  }

  async function read(name: string, others: Reading[]): Promise<Reading> {
    const before = readings.get(name);
    const { ctimeMs = 0, size = 0 } = (await stat(join(folder, name)).catch(() => undefined)) ?? {};
    const stamp = `${ctimeMs} ${size}`;
    if (stamp === before?.stamp) return before;
    try {
      return { stamp, language: await load(name, size, others) };
    } catch (error) {
      tell(`${join(folder, name)} cannot be used. ${(error as Error).message}`);
      return { stamp, language: before?.language };
    }
  }

  function withoutFolder({ code, message }: NodeJS.ErrnoException): string[] {
    if (code !== "ENOENT" && message !== folderFault) tell(`${folder} cannot be read. ${(folderFault = message)}`);
    return [];
  }

  async function scan(): Promise<OwnLanguage[]> {
    // Editors keep their backups and locks beside a file.
    const names = (await readdir(folder).catch(withoutFolder)).filter((name) => !/^[.#]|(~|\.bak)$/.test(name));
    // A file that is added or removed can make or end a clash of two names, so all are then read again.
    if (names.sort().join() !== [...readings.keys()].join()) for (const old of readings.values()) old.stamp = "";
    const found = new Map<string, Reading>();
    for (const name of names) found.set(name, await read(name, [...found.values()]));
    readings = found;
    return [...found.values()].flatMap(({ language }) => language ?? []);
  }

  return () => (scanning ??= scan().finally(() => (scanning = undefined)));
}
