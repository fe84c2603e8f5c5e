import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { createMailer } from "./accounts/mailer";
import { promoteListedAdmins } from "./accounts/sessions";
import { openDatabase } from "./db/connection";
import { migrate } from "./db/migrations";
import type { Db } from "./db/tables";
import { BUILT_WEB_DIR } from "./http/webApp";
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

export async function openSchool(settings: Settings, ports: SchoolPorts = {}): Promise<School> {
  const mediaDir = join(settings.DATA_DIR, MEDIA_FOLDER);
  await mkdir(mediaDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SettingError(`DATA_DIR must be a folder that this user can write to (${error.message}).`);
  });
  const db = await openDatabase(settings, ports.onStatement);
  try {
    await migrate(db);
    await promoteListedAdmins(db, settings.ADMIN_EMAILS);
    return {
      settings,
      db,
      mediaDir,
      webDir: ports.webDir ?? BUILT_WEB_DIR,
      mailer: await createMailer(settings, ports.print ?? console.log),
      secret: await loadSecret(db),
      publicUrl: settings.PUBLIC_URL ?? "",
      now: ports.now ?? Date.now,
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function loadSecret(db: Db): Promise<string> {
  const { value } = await db
    .insertInto("facts")
    .values({ name: "secret", value: randomBytes(32).toString("hex") })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name: "secret" }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return value;
}
