import { refuse } from "../http/errors";
import { chooseTypeface, loadTypefaces } from "./typefaces";

/** Refuses a name that a certificate could not show. */
export async function assertPrintableName(name: string): Promise<void> {
  const { text, missing } = chooseTypeface(name, await loadTypefaces());
  if (text && missing.length === 0) return;
  const visible = missing.filter((character) => !/\p{C}/u.test(character)).slice(0, 8);
  if (visible.length === 0) throw refuse(400, "unprintable_name.invisible");
  throw refuse(400, "unprintable_name", { characters: visible.join(" ") });
}
