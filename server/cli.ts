import { resolve } from "node:path";
import manifest from "../package.json";
import { openApiDocument } from "./openApiDocument";
import { reportFailure, serve } from "./serve";
import { environmentSchema, readSettings, SettingError } from "./settings";

const HELP = `Public Administration Learning

Usage:
  pal                   serve the API and the web app
  pal backup <folder>   copy a SQLite school with its media, also while it runs
  pal openapi           print the API's OpenAPI document
  pal --help            print this
  pal --version         print the version

Settings, from the environment:
${Object.entries(environmentSchema.shape)
  .map(([name, { description }]) => `  ${name.padEnd(22)}${description}`)
  .join("\n")}`;

async function backUpTo(folder: string): Promise<void> {
  const { backUp } = await import("./backup");
  const { copied, missing } = await backUp(readSettings(process.env), folder);
  console.log(`Copied the database and ${copied} media file(s). To restore, start with DATA_DIR=${folder}`);
  if (missing.length > 0)
    throw new SettingError(`The media folder lacks these lesson files, so the backup does too:\n${missing.join("\n")}`);
}

async function run(words: string[]): Promise<void> {
  const [command, folder] = words;
  if (command === undefined) return serve(process.env);
  if (command === "help" || words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (command === "--version") return console.log(manifest.version);
  if (command === "openapi" && words.length === 1) return console.log(JSON.stringify(await openApiDocument(), null, 2));
  if (command !== "backup") throw new SettingError(`"${words.join(" ")}" is not a command. See pal --help.`);
  if (!folder || folder.startsWith("-") || words.length > 2)
    throw new SettingError("Name one folder: pal backup <folder>");
  return backUpTo(resolve(folder));
}

run(process.argv.slice(2)).catch(reportFailure);
