import { readSchoolSettings } from "../identity/settings";
import { wordingFor, type Reader } from "../languages";
import { word } from "../languages/word";
import type { Letter, School } from "../school";
import { CODE_MINUTES } from "./codeLimits";

/** The mail with a sign-in code, in the language of the address's owner or of the device that asked. */
export async function codeLetter(
  school: School,
  email: string,
  code: string,
  headers: Reader["headers"],
): Promise<Letter> {
  const user = await school.db.selectFrom("users").select("language").where("email", "=", email).executeTakeFirst();
  const wording = await wordingFor(school, { chosen: user?.language, headers });
  const { name } = await readSchoolSettings(school);
  const paragraphs = [
    word(wording, "mail.codeIntro", { school: name }),
    code,
    word(wording, "mail.codeValidity", { count: CODE_MINUTES }),
  ];
  return {
    from: name,
    language: wording.language,
    subject: word(wording, "mail.codeSubject"),
    text: paragraphs.join("\n\n"),
  };
}
