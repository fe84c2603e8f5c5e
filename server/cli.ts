import { resolve } from "node:path";
import manifest from "../package.json";
import { openApiDocument } from "./openApiDocument";
import { reportFailure, serve } from "./serve";
import { environmentSchema, readSettings, SettingError } from "./settings";

const HELP = `Public Administration Learning

Usage:
  pal                           serve the API and the web app
  pal backup <folder>           copy the school with its media, also while it runs
  pal restore <folder>          put a backup back; add --replace if a school is there already
  pal language template <code>  print a language file to translate or correct
  pal language check            check the files in DATA_DIR/languages
  pal openapi                   print the API's OpenAPI document
  pal --help                    print this
  pal --version                 print the version

Settings, from the environment:
${Object.entries(environmentSchema.shape)
  .map(([name, { description }]) => `  ${name.padEnd(22)}${description}`)
  .join("\n")}`;

function onlyFolder(words: string[], usage: string): string {
  const [folder] = words;
  if (!folder || folder.startsWith("-") || words.length > 1) throw new SettingError(`Name one folder: ${usage}`);
  return resolve(folder);
}

function failIfMissing(missing: string[], heading: string): void {
  if (missing.length > 0) throw new SettingError([heading, ...missing].join("\n"));
}

async function backUpTo(words: string[]): Promise<void> {
  const folder = onlyFolder(words, "pal backup <folder>");
  const { backUp } = await import("./backup");
  const { copied, missing } = await backUp(readSettings(process.env), folder);
  console.log(`Copied the database and ${copied} media file(s). To put them back: pal restore ${folder}`);
  failIfMissing(missing, "The media folder lacks these lesson files, so the backup does too:");
}

async function restoreFrom(words: string[]): Promise<void> {
  const others = words.filter((word) => word !== "--replace");
  const folder = onlyFolder(others, "pal restore <folder> [--replace]");
  const { restore } = await import("./backup/restore");
  const replace = words.includes("--replace");
  const { copied, missing, replacedIn } = await restore(readSettings(process.env), folder, { replace });
  console.log(`Restored the database and ${copied} media file(s). You can start the server.`);
  if (replacedIn) console.log(`The database that was there is kept in ${replacedIn}`);
  failIfMissing(missing, "These lesson files are missing or damaged in the backup, and must be uploaded again:");
}

async function run(words: string[]): Promise<void> {
  const [command, ...rest] = words;
  if (command === undefined) return serve(process.env);
  if (command === "help" || words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (command === "--version") return console.log(manifest.version);
  if (command === "openapi" && words.length === 1) return console.log(JSON.stringify(await openApiDocument(), null, 2));
  if (command === "backup") return backUpTo(rest);
  if (command === "restore") return restoreFrom(rest);
  if (command === "language") return (await import("./languages/command")).languageCommand(rest);
  throw new SettingError(`"${words.join(" ")}" is not a command. See pal --help.`);
}

run(process.argv.slice(2)).catch(reportFailure);
