import en from "@/domain/languages/en.json" with { type: "json" };
import es from "@/domain/languages/es.json" with { type: "json" };
import fr from "@/domain/languages/fr.json" with { type: "json" };
import pl from "@/domain/languages/pl.json" with { type: "json" };
import type { Texts } from "@/domain/languages/texts";

/** Every text of the app and the server. A test writes it from the English sources. */
export const english: Texts = en;

export const translations: Partial<Record<string, Texts>> = { es, fr, pl };
