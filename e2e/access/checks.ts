import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { sizes } from "@/theme/sizes";

const RULES = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa", "best-practice"];
const TITLE_SIZE = 20;
/** In a title, a word as long as "Administration" stays whole. In a narrow row it may have to break. */
const WHOLE_WORD = /(?<!\S)\p{L}{2,14}(?=[.,:?]?(\s|$))/gu;

export async function violations(page: Page): Promise<string[]> {
  // The legacy mode is much quicker, but cannot see into a simulation's frame.
  const axe = new AxeBuilder({ page }).withTags(RULES).setLegacyMode(page.frames().length === 1);
  return (await axe.analyze()).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Doubles all text but not the layout around it, as a phone's text size setting does, and lists what suffers. */
export function faultsAtDoubleSize(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ largest, titleSize, word }) => {
      const texts = [...document.querySelectorAll<HTMLElement>("div[dir=auto], h1, h2, h3")]
        .filter((text) => text.checkVisibility() && text.textContent && !text.closest("[aria-hidden=true]"))
        .map((text) => {
          const { fontSize, lineHeight } = getComputedStyle(text);
          return { text, size: parseFloat(fontSize), line: parseFloat(lineHeight), before: text.style.cssText };
        });
      function enlarge(upTo) {
        for (const { text, size, line } of texts) {
          const factor = Math.min(2, upTo / size);
          Object.assign(text.style, { fontSize: `${factor * size}px`, lineHeight: `${factor * line}px` });
        }
      }
      function isCut({ text, line }) {
        const { left, right, bottom } = text.getBoundingClientRect();
        const offScreen = left < -1 || right > innerWidth + 1;
        const spills = bottom > text.parentElement.getBoundingClientRect().bottom + 1;
        return (
          offScreen || spills || text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + line
        );
      }
      function brokenWords({ text: { firstChild } }) {
        return [...(firstChild.nodeValue ?? "").matchAll(word)].filter((match) => {
          const range = new Range();
          range.setStart(firstChild, match.index);
          range.setEnd(firstChild, match.index + match[0].length);
          return range.getClientRects().length > 1;
        });
      }

      enlarge(Infinity);
      const cut = texts.filter(isCut).map(({ text }) => `cut off: ${text.textContent}`);
      enlarge(largest);
      const broken = texts
        .filter(({ size }) => size >= titleSize)
        .flatMap(brokenWords)
        .map((match) => `broken in mid-word: ${match[0]} in ${match.input.slice(0, 40)}`);
      for (const { text, before } of texts) text.style.cssText = before;
      return [...cut, ...broken];
    },
    { largest: sizes.largestText, titleSize: TITLE_SIZE, word: WHOLE_WORD },
  );
}
