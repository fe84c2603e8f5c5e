import { language } from "@/data/language";
import type { Language } from "@/domain/languages/choice";
import { useObservable } from "./useObservable";

export type Languages = {
  offered: Language[];
  /** The person's own choice, or null while the app follows the device. */
  chosen: string | null;
  /** Absent until texts can be worded. */
  shown: string | undefined;
};

export function useLanguages(): Languages {
  const { list, chosen, shown } = useObservable(language.state);
  return { offered: list.items, chosen, shown };
}
