import { join } from "node:path";
import { baseOf } from "@/domain/languages/choice";
import { stemOf } from "@/domain/languages/texts";
import { LANGUAGES_FOLDER } from "../school";
import { readSettings, SettingError } from "../settings";
import { keysOf, sourceOf } from "./checks";
import { tagNamed } from "./file";
import { followLanguageFolder } from "./folder";
import { translations } from "./shipped";

function printTemplate(name: string): void {
  let tag: string;
  try {
    tag = tagNamed(name);
  } catch (error) {
    throw new SettingError((error as Error).message);
  }
  const shipped = translations[baseOf(tag)] ?? {};
  const lines = keysOf(tag, shipped).map((key) => [key, shipped[key] ?? sourceOf(key)]);
  console.log(JSON.stringify(Object.fromEntries(lines), null, 2));
}

async function checkFolder(): Promise<void> {
  const { DATA_DIR } = readSettings(process.env);
  const faults: string[] = [];
  const languages = await followLanguageFolder(DATA_DIR, (fault) => faults.push(fault))();
  for (const { tag, name, texts } of languages) {
    const keys = keysOf(tag, texts);
    const given = keys.filter((key) => key in texts || stemOf(key) in texts).length;
    console.log(`${tag} (${name}): ${given} of ${keys.length} texts`);
  }
  if (faults.length > 0) throw new SettingError(faults.join("\n"));
  if (languages.length === 0) console.log(`There is no language file in ${join(DATA_DIR, LANGUAGES_FOLDER)}.`);
}

/** `pal language ...` */
export async function languageCommand([action, name, ...rest]: string[]): Promise<void> {
  if (action === "template" && name && rest.length === 0) return printTemplate(name);
  if (action === "check" && !name) return checkFolder();
  throw new SettingError("Use one of: pal language template <code>, pal language check");
}
