import { baseOf } from "@/domain/languages/choice";
import type { Texts } from "@/domain/languages/texts";

/** A phone has them all, and a browser fetches only the one in use. */
const loaders: Partial<Record<string, () => Promise<{ default: Texts }>>> = {
  es: () => import("@/domain/languages/es.json"),
  fr: () => import("@/domain/languages/fr.json"),
  pl: () => import("@/domain/languages/pl.json"),
};

/** English is part of the app, and a school's "fr-CA" builds on French. */
export async function loadTranslation(tag: string): Promise<Texts | undefined> {
  return (await loaders[baseOf(tag)]?.())?.default;
}
