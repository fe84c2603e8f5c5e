import { describe, expect, test } from "vitest";
import { ENGLISH, SHIPPED_LANGUAGES } from "@/domain/languages/choice";
import { flatten } from "@/domain/languages/texts";
import { serverTexts } from "@/domain/texts";
import { en } from "@/i18n/en";
import { faultIn, keysOf } from "../server/languages/checks";
import { translations } from "../server/languages/shipped";

test("en.json is today's English: after changing a text, mend its translations, then run this file with -u", async () => {
  const texts = Object.entries(flatten({ ...en, ...serverTexts }));
  expect(Object.keys(serverTexts).filter((section) => section in en)).toEqual([]);
  await expect(`${JSON.stringify(Object.fromEntries(texts), null, 2)}\n`).toMatchFileSnapshot(
    "../src/domain/languages/en.json",
  );
});

describe.each(SHIPPED_LANGUAGES.filter(({ tag }) => tag !== ENGLISH))("$name", ({ tag }) => {
  const texts = translations[tag];

  test("has every key and plural form, and no other", () => {
    const wanted = keysOf(tag, texts);
    expect({
      missing: wanted.filter((key) => !texts[key]?.trim()),
      surplus: Object.keys(texts).filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], surplus: [] });
  });

  test("has each text's placeholders, and no other", () => {
    const faults = Object.entries(texts).map(([key, text]) => [key, faultIn(key, text)]);
    expect(faults.filter(([, fault]) => fault)).toEqual([]);
  });
});
