import { hash } from "node:crypto";
import { certificate as english } from "@/domain/texts/certificate";
import type { Row } from "../db/tables";
import { dayIn } from "../identity/days";
import { readSchoolSettings, type StoredSettings } from "../identity/settings";
import { wordingFor, type Reader } from "../languages";
import type { Wording } from "../languages/word";
import type { School } from "../school";
import type { CertificateText } from "./pdf";

/** Raise it with any change to how the page is drawn, so that new bytes get a new path. */
const DRAWING = 2;

/** What a school's certificates in one language have in common today. */
export type Letterhead = { settings: StoredSettings; wording: Wording; origin: string; digest: string };

/** All that one PDF shows but the logo, and the name of its file. */
export type Edition = { text: CertificateText; name: string };

export async function readLetterhead(school: School, reader: Reader): Promise<Letterhead> {
  const [settings, wording] = [await readSchoolSettings(school), await wordingFor(school, reader)];
  const texts = Object.entries(wording.texts).filter(([key]) => key.startsWith("certificate."));
  // Not `publicUrl`: without the setting, each instance has its own.
  const common = [DRAWING, english, texts, settings.logoId, school.settings.PUBLIC_URL];
  return { settings, wording, origin: school.publicUrl, digest: hash("sha256", JSON.stringify(common)) };
}

/** The name is made from the content. A counted edition would be given out twice after a restore. */
export function editionOf(row: Row<"certificates">, { settings, wording, origin, digest }: Letterhead): Edition {
  const { id, serial, learnerName, programTitle, hours, issuedAt, verifyCode } = row;
  const { signatory, signatoryTitle } = row.signatory ? row : settings;
  const shown = {
    schoolName: settings.name,
    serial,
    learnerName,
    programTitle,
    hours,
    issuedAt,
    completedOn: dayIn(settings.timeZone, row.completedAt),
    revoked: row.revokedAt !== null,
    signatory,
    signatoryTitle,
  };
  return {
    text: { ...shown, verifyUrl: `${origin}/verify/${verifyCode}` },
    name: `${id}.${wording.language}.${hash("sha256", JSON.stringify([digest, shown])).slice(0, 16)}.pdf`,
  };
}
