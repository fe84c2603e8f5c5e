import { ApiError } from "../http/errors";
import { chooseTypeface, loadTypefaces } from "./typefaces";

/** Refuses a name that a certificate could not show. */
export async function assertPrintableName(name: string): Promise<void> {
  const { text, missing } = chooseTypeface(name, await loadTypefaces());
  if (text && missing.length === 0) return;
  const visible = missing.filter((character) => !/\p{C}/u.test(character)).slice(0, 8);
  const what = visible.length > 0 ? `“${visible.join(" ")}”` : "an invisible character in this name";
  throw new ApiError(
    400,
    "unprintable_name",
    `Certificates cannot show ${what}. Use another spelling, in Latin, Greek or Cyrillic letters.`,
  );
}
