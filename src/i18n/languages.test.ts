import { expect, test } from "vitest";
import { z } from "zod";
import { chooseLanguage, localeOf, SHIPPED_LANGUAGES } from "@/domain/languages/choice";
import { mergeTexts } from "@/domain/languages/texts";
import { refusalOf } from "@/domain/refusals";
import { formatBytes, formatDate } from "./format";
import { i18n, showTexts } from "./index";
import { noticeWords } from "./noticeWords";
import { loadTranslation } from "./translations";
import { wordIssue } from "./wordIssue";
import { wordRefusal } from "./wordRefusal";

async function speak(tag, school = {}, onDevice = []) {
  await showTexts(localeOf(tag, onDevice), mergeTexts(await loadTranslation(tag), school));
}

test.each([
  [["pl", "fr-FR", "es"], "pl"],
  [[null, "de-DE", "fr-CA", "es"], "fr"],
  [["gone", "de", "es"], "es"],
  [["pt", "es"], "pt-BR"],
  [[undefined, "de", "*"], "en"],
])("the wishes %j come to %s", (wanted, tag) => {
  expect(chooseLanguage([...SHIPPED_LANGUAGES, { tag: "pt-BR", name: "Português" }], wanted)).toBe(tag);
});

test("Polish counts take all four forms, also where English has one", async () => {
  await speak("pl");
  const hours = [1, 22, 12, 1.5].map((count) => i18n.t("catalog.hours", { count }));
  expect(hours).toEqual(["1 godzina", "22 godziny", "12 godzin", "1,5 godziny"]);
  const waits = [1, 2, 5].map((minutes) => wordRefusal(refusalOf("too_many_requests", { minutes })));
  expect(waits.map((text) => text.split(" za ")[1])).toEqual(["1 minutę.", "2 minuty.", "5 minut."]);
  expect(wordIssue(z.string().max(2).safeParse("long").error.issues[0])).toBe("Można wpisać najwyżej 2 znaki.");
  const item = { code: "deadline", params: { hours: 24, name: "Esej", program: "Etyka" } };
  expect(noticeWords(item, i18n.t)).toMatchObject({ title: "Termin w ciągu 24 godzin", body: "Esej (Etyka)" });
});

test("dates, numbers and sizes follow the language, and a million is not left in English", async () => {
  await speak("pl");
  expect(formatDate("2027-01-06T12:00Z")).toBe("6 sty 2027");
  await speak("fr");
  expect(formatDate("2027-01-06T12:00Z")).toBe("6 janv. 2027");
  expect(formatBytes(4_240_000)).toBe("4,2\u00a0Mo");
  expect(wordRefusal(refusalOf("file_too_large.forum", { size: "10 MB" }))).toContain("10\u00a0Mo");
  expect(i18n.t("catalog.count", { count: 1_000_000 })).toMatch(/^1\s000\s000 formations$/);
  expect(i18n.t("downloads.hints", { returnObjects: true }).failed).toContain("déjà reçu");
  await speak("es", {}, ["es-MX"]);
  expect(formatBytes(4_240_000)).toBe("4.2\u00a0MB");
});

test("a school's texts outrank the shipped ones, and what it leaves out falls back", async () => {
  await speak("pl", { "common.save": "Zachowaj", "catalog.count": "Kursy: {{count}}" });
  expect([i18n.t("common.save"), i18n.t("catalog.count", { count: 2 })]).toEqual(["Zachowaj", "Kursy: 2"]);
  expect(i18n.t("common.cancel")).toBe("Anuluj");
  await speak("de", { "refusals.mail_failed.address": "Abgelehnt." });
  expect(wordRefusal(refusalOf("mail_failed.address"))).toBe("Abgelehnt.");
  expect(i18n.t("catalog.count", { count: 1 })).toBe("1 program");
  await speak("en", { "common.save": "Keep" });
  expect(i18n.t("common.save")).toBe("Keep");
  await speak("en");
  expect(i18n.t("common.save")).toBe("Save");
});
