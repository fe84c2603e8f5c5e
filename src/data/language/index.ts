import { baseOf, chooseLanguage, ENGLISH, localeOf, SHIPPED_LANGUAGES } from "@/domain/languages/choice";
import { mergeTexts } from "@/domain/languages/texts";
import type { LanguageList, SchoolTexts } from "@/domain/schemas/languages";
import { showTexts } from "@/i18n";
import { loadTranslation } from "@/i18n/translations";
import { observable, type Observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import { deviceLanguages, setPageLanguage, watchDeviceLanguages } from "@/platform/language";
import { createApi } from "../api";
import { connection, wakeups } from "../device";
import { SHIPPED_LIST, storedChoice, storedList, storedTexts } from "./stored";

export type LanguageState = {
  list: LanguageList;
  /** The person's own choice. With null, the app follows the device. */
  chosen: string | null;
  /** The language on screen. Absent until the first screen may be drawn. */
  shown?: string;
};

/** How long a first start waits to hear whether the school has the device's language. */
const PATIENCE_MS = 4_000;

const api = createApi(connection);
const state = observable<LanguageState>({ list: SHIPPED_LIST, chosen: null });
const update = (change: Partial<LanguageState>): void => state.set({ ...state.get(), ...change });
let onScreen = localeOf(ENGLISH);
let showings = 0;
let started: Promise<void> | undefined;

/** The language for a choice, on this device. */
export const languageFor = (list: LanguageList, chosen: string | null): string =>
  chooseLanguage(list.items, [chosen, ...deviceLanguages(), list.schoolDefault]);

/** The school's file for a language: the device's copy, unless the school has a newer one and answers. */
async function schoolTexts(tag: string, { ask = true } = {}): Promise<SchoolTexts | undefined> {
  const version = state.get().list.items.find((item) => item.tag === tag)?.version;
  if (!version) return undefined;
  const kept = await storedTexts(tag).read();
  if (!ask || kept?.version === version) return kept;
  const fetched = await api
    .call("GET /languages/{id}", { params: { id: tag }, patienceMs: PATIENCE_MS })
    .catch(reportAs("fetching a language"));
  if (fetched) await storedTexts(tag).write(fetched);
  return fetched ?? kept;
}

/** Puts the wanted language on screen. One that cannot be had leaves the screen as it is, until the next wake-up. */
async function show({ ask = true } = {}): Promise<void> {
  const turn = (showings += 1);
  const { list, chosen } = state.get();
  const tag = languageFor(list, chosen);
  const locale = localeOf(tag, deviceLanguages());
  const [shipped, own] = await Promise.all([
    loadTranslation(tag).catch(reportAs("loading a language")),
    schoolTexts(tag, { ask }),
  ]);
  if (turn !== showings) return;
  const usable = shipped !== undefined || own !== undefined || baseOf(tag) === ENGLISH;
  const wanted = [locale, own?.version].filter(Boolean).join(" ");
  if (usable && wanted !== onScreen) {
    onScreen = wanted;
    await showTexts(locale, mergeTexts(shipped, own?.texts));
  }
  const shown = usable ? tag : (state.get().shown ?? ENGLISH);
  setPageLanguage(shown);
  update({ shown });
}

async function askSchool(): Promise<void> {
  const list = await api.call("GET /languages", { patienceMs: PATIENCE_MS }).catch(reportAs("listing languages"));
  if (!list || JSON.stringify(list) === JSON.stringify(state.get().list)) return;
  update({ list });
  await storedList.write(list);
}

async function start(): Promise<void> {
  const [list, choice] = await Promise.all([storedList.read(), storedChoice.read()]);
  update({ list: list ?? SHIPPED_LIST, chosen: choice?.tag ?? null });
  const firstWish = baseOf(choice?.tag ?? deviceLanguages()[0] ?? "");
  const mustAsk = !list && !SHIPPED_LANGUAGES.some(({ tag }) => tag === firstWish);
  if (mustAsk) await askSchool();
  await show({ ask: mustAsk });

  const refresh = (): void => void askSchool().then(() => show());
  watchDeviceLanguages(() => void show());
  wakeups.subscribe(() => void show({ ask: false }).then(refresh));
  if (!mustAsk) refresh();
}

export const language = {
  state: state as Observable<LanguageState>,

  /** Resolves once texts can be worded. Only the first call does anything. */
  start: (): Promise<void> => (started ??= start()),

  async use(chosen: string | null): Promise<void> {
    await language.start();
    if (chosen === state.get().chosen) return;
    update({ chosen });
    await Promise.all([show(), storedChoice.write({ tag: chosen })]);
  },

  /** Fetches the school's files that the device lacks, so that any language can be chosen offline. */
  async keepAll(): Promise<void> {
    for (const { tag } of state.get().list.items) await schoolTexts(tag);
  },
};
