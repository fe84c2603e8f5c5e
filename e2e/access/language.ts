import { expect, type Page } from "@playwright/test";
import { english, translations } from "../../server/languages/shipped";

const lengthOf = (tag: string): number =>
  Object.keys(english).reduce((sum, key) => sum + (translations[tag][key]?.length ?? 0), 0);

/** TOUR_LANGUAGE names another. */
const LONGEST = process.env.TOUR_LANGUAGE ?? Object.keys(translations).sort((a, b) => lengthOf(b) - lengthOf(a))[0];

async function setBrowserLanguage(page: Page, tag: string): Promise<void> {
  await page.evaluate((language) => {
    Object.defineProperty(navigator, "languages", { value: [language], configurable: true });
    dispatchEvent(new Event("languagechange"));
  }, tag);
  await expect(page.locator("html")).toHaveAttribute("lang", tag);
  // Parts that measure their text lay themselves out a frame later.
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
}

/** Has the screen follow the browser into the longest language for one check, so that a tour is walked only once. */
export async function inLongestLanguage(page: Page, check: (suffix: string) => Promise<string[]>): Promise<string[]> {
  await setBrowserLanguage(page, LONGEST);
  const faults = await check(`-${LONGEST}`);
  await setBrowserLanguage(page, "en");
  return faults.map((fault) => `${LONGEST}: ${fault}`);
}
