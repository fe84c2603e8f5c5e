import type { SchoolSettings } from "@/domain/schemas/school";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { School } from "../school";

export const SETTINGS_FACT = "school";
export const LOGO_FACT = "logo";

/** `logoId` is the hash of the logo, whose bytes few callers need. */
export type StoredSettings = SchoolSettings & { logoId?: string };

const SERVER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";

const findFact = prepared((db, { name }: { name: string }) =>
  db.selectFrom("facts").select("value").where("name", "=", name),
);

/** Only what an administrator has set, so that the rest goes on following the server. */
export async function readChosenSettings(db: Db): Promise<Partial<StoredSettings>> {
  return JSON.parse((await findFact(db, { name: SETTINGS_FACT }))[0]?.value ?? "{}");
}

export const timeZoneOf = (chosen: Partial<StoredSettings>): string => chosen.timeZone ?? SERVER_TIME_ZONE;

/** Read anew each time, so every instance sees a change at once. Inside a transaction, pass that as `db`. */
export async function readSchoolSettings(
  school: Pick<School, "db" | "settings">,
  db = school.db,
): Promise<StoredSettings> {
  const chosen = await readChosenSettings(db);
  return {
    name: school.settings.SCHOOL_NAME,
    timeZone: timeZoneOf(chosen),
    language: "en",
    contact: "",
    privacyUrl: "",
    accessibilityUrl: "",
    signatory: "",
    signatoryTitle: "",
    allowedDomains: [],
    ...chosen,
  };
}

/** The PNG as a data: address. */
export async function readLogo(db: Db): Promise<string | undefined> {
  return (await findFact(db, { name: LOGO_FACT }))[0]?.value;
}
