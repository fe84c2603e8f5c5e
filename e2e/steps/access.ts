import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

export async function expectNoViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Doubles all text but not the layout around it, as a phone's text size setting does, and lists what is cut off. */
export function clippedAtDoubleSize(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>("div[dir=auto], h1, h2, h3")]
      .filter((text) => text.checkVisibility() && text.textContent && !text.closest("[aria-hidden=true]"))
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight, before: text.style.cssText };
      });
    for (const { text, fontSize, lineHeight } of texts) {
      Object.assign(text.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
    }
    const clipped = texts.filter(({ text, lineHeight }) => {
      const { left, right, bottom } = text.getBoundingClientRect();
      const offScreen = left < -1 || right > innerWidth + 1;
      const spills = bottom > text.parentElement.getBoundingClientRect().bottom + 1;
      const cut =
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + parseFloat(lineHeight);
      return offScreen || spills || cut;
    });
    for (const { text, before } of texts) text.style.cssText = before;
    return clipped.map(({ text }) => text.textContent);
  });
}

/** Presses Tab until the control has the focus, and fails if the keyboard never gets there. */
export async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 80; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
}
