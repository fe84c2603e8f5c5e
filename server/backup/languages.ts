import { existsSync } from "node:fs";
import { copyFile, mkdir, readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { flush, flushFolder } from "../media/store";
import { LANGUAGES_FOLDER } from "../school";

/** Copies the school's own language files between a data folder and a backup. One that is there already stays. */
export async function copyLanguages(from: string, to: string): Promise<void> {
  const [source, target] = [join(from, LANGUAGES_FOLDER), join(to, LANGUAGES_FOLDER)];
  if (!existsSync(source) || !(await stat(source)).isDirectory()) return;
  await mkdir(target, { recursive: true });
  for (const name of (await readdir(source)).filter((name) => /\.json$/i.test(name))) {
    const [file, copy] = [join(source, name), join(target, name)];
    if (existsSync(copy) || !existsSync(file) || !(await stat(file)).isFile()) continue;
    await copyFile(file, copy);
    await flush(copy);
  }
  await flushFolder(target);
}
