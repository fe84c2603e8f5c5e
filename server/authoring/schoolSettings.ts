import { hash } from "node:crypto";
import { join } from "node:path";
import type { Stamped } from "@/domain/schemas/authoring";
import type { SchoolChange } from "@/domain/schoolInput";
import { recordAudit } from "../audit/record";
import { assertPrintableName } from "../certificates/nameCheck";
import type { Db } from "../db/tables";
import { refuse } from "../http/errors";
import {
  LOGO_FACT,
  readChosenSettings,
  readSchoolSettings,
  SETTINGS_FACT,
  type StoredSettings,
} from "../identity/settings";
import { offeredLanguages, wordingFor } from "../languages";
import { storedName } from "../media/store";
import { inUploadWorker } from "../media/worker";
import type { School } from "../school";
import { translateStarterAreas } from "./areas";
import { saveChange } from "./saving";
import { versionOf } from "./versions";

async function logoFrom(school: School, path: string): Promise<string> {
  const file = await school.db
    .selectFrom("mediaFiles")
    .select(["path", "purpose", "sha256", "kind"])
    .where("path", "=", path)
    .where("purpose", "=", "lesson")
    .executeTakeFirst();
  if (file?.kind !== "image") throw refuse(400, "invalid_input.logo");
  return inUploadWorker("drawLogo", join(school.mediaDir, storedName(file)));
}

async function offeredTag(school: School, language: string): Promise<string> {
  const offered = (await offeredLanguages(school)).find(({ tag }) => tag.toLowerCase() === language.toLowerCase());
  if (!offered) throw refuse(400, "invalid_input.language", { language });
  return offered.tag;
}

/** Stores a fact, and so locks it. Without `replacement`, one that exists keeps its value. */
async function putFact(trx: Db, name: string, value: string, replacement?: string): Promise<void> {
  await trx
    .insertInto("facts")
    .values({ name, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name, value: replacement }))
    .execute();
}

/** Only what differs is stored, so a form that sends every field leaves the others following the server's defaults. */
export async function changeSchool(school: School, actorId: string, input: Stamped<SchoolChange>): Promise<void> {
  const { editId, baseVersion, logoPath, ...fields } = input;
  if (fields.signatory) await assertPrintableName(fields.signatory);
  if (fields.language) fields.language = await offeredTag(school, fields.language);
  const logo = logoPath ? await logoFrom(school, logoPath) : undefined;
  const wanted: Partial<StoredSettings> = {
    ...fields,
    ...(logoPath !== undefined && { logoId: logo && hash("sha256", logo) }),
  };
  const formerLanguage = (await readSchoolSettings(school)).language;
  const from = await wordingFor(school, { chosen: formerLanguage });
  const to = await wordingFor(school, { chosen: fields.language ?? formerLanguage });

  async function store(trx: Db, before: StoredSettings): Promise<void> {
    const changed = Object.entries(wanted).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof StoredSettings]),
    );
    if (changed.length === 0) return;
    const chosen = JSON.stringify({ ...(await readChosenSettings(trx)), ...Object.fromEntries(changed) });
    await putFact(trx, SETTINGS_FACT, chosen, chosen);
    if (logo) await putFact(trx, LOGO_FACT, logo, logo);
    if (logoPath === null) await trx.deleteFrom("facts").where("name", "=", LOGO_FACT).execute();
    if (from.language !== to.language) await translateStarterAreas(trx, from, to);
    const names = changed.map(([field]) => (field === "logoId" ? "logo" : field));
    await recordAudit(trx, { actorId, at: school.now() }, { action: "settingsChanged", fields: names });
  }

  await school.db.transaction().execute(async (trx) => {
    await putFact(trx, SETTINGS_FACT, "{}");
    const read = async () => ({ id: SETTINGS_FACT, ...(await readSchoolSettings(school, trx)) });
    await saveChange<StoredSettings & { id: string }>(trx, { editId, baseVersion }, await read(), {
      versionOf: versionOf.school,
      change: (before) => store(trx, before).then(read),
    });
  });
}
