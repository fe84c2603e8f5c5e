import fc from "fast-check";
import { expect, test } from "vitest";
import { limits } from "./limits";
import { readMarkdown, readPlainText, wordsOf } from "./markdown";
import { summaryOf } from "./summary";

const shown = (text) => readMarkdown(text).map(({ spans }) => wordsOf(spans));
const addressesIn = (blocks) => JSON.stringify(blocks).match(/(?<="href":")[^"]*/g) ?? [];

test.each([
  "2*3*4 and a*b*c",
  "snake_case_name and _",
  "#1 on the list",
  "~5 to ~10",
  "\\\\server\\share and C:\\new",
  "&amp; &lt; &#65; & <",
  "<b>bold</b> <script>alert(1)</script>",
  '<div onclick="x()">\n<img src="https://example.org/a.png">\n</div>',
  "<!-- a note -->",
  "    an indented line",
  "one line\nthe next",
  "[sic] and [1]",
  "[Note]: kept",
  "#",
])("what only looks like a mark is shown as typed: %j", (text) => {
  expect(shown(text)).toEqual([text]);
});

test("plain text loses no character but the blank lines between its paragraphs", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."*_#`~[]()<>&\\|-1. a\n") });
  fc.assert(
    fc.property(typed, (text) => {
      const paragraphs = readPlainText(text).map(({ spans }) => wordsOf(spans));
      expect(paragraphs.join("\n\n")).toBe(text.replace(/\n\s*\n/g, "\n\n"));
    }),
  );
});

test("emphasis and links nest", () => {
  expect(readMarkdown("**Read *[this](https://example.org)***")[0].spans).toEqual([
    {
      mark: "bold",
      spans: ["Read ", { mark: "italic", spans: [{ href: "https://example.org", spans: ["this"] }] }],
    },
  ]);
});

test("headings skip no level, wherever the author began", () => {
  expect(readMarkdown("### a\n###### b\n#### c\n# d\n### e").map(({ depth }) => depth)).toEqual([0, 1, 1, 0, 1]);
});

test.each([
  ["1) a\n2) b", ["1)", "2)"]],
  ["2019. a\n2024. b", ["2019.", "2024."]],
  ["1. a\n1. b\n1. c", ["1.", "2.", "3."]],
])("a list's numbers are the author's: %j", (text, markers) => {
  expect(readMarkdown(text)[0].items.map(({ marker }) => marker)).toEqual(markers);
});

test.each([
  "javascript:alert(1)",
  "JaVaScRiPt:x",
  "data:text/html,x",
  "file:///etc/hosts",
  "pal://x",
  "/me",
  "//a.org",
])("%s does not become a link, and stays readable", (address) => {
  for (const text of [`[a](${address})`, `![a](${address})`, `<${address}>`]) {
    expect(addressesIn(readMarkdown(text))).toEqual([]);
    expect(shown(text)).toEqual([text]);
  }
});

test("a pasted file's front matter is not taken for a heading", () => {
  expect(readMarkdown("---\ntitle: Basics\n---\n# Basics").map(({ kind }) => kind)).toEqual(["code", "heading"]);
});

test("a picture becomes a link to itself", () => {
  expect(readMarkdown("![A chart](https://example.org/a.png)")[0].spans).toEqual([
    { href: "https://example.org/a.png", spans: ["A chart"] },
  ]);
});

test.each([">", "- > ", "*", "[a]("])("the longest text made only of %j is still shown", (unit) => {
  const text = `${unit.repeat(limits.lessonBodyChars / unit.length - 4)} end`;
  expect(JSON.stringify(readMarkdown(text))).toContain("end");
});

test.each([
  ["## About\n\nHow **public** money is [spent](https://example.org).\n\nMore.", "How public money is spent."],
  ["# Aims\n- *Plan* a budget\n- Defend it", "Plan a budget"],
  [`${"word ".repeat(10)}ends. ${"more ".repeat(30)}`, `${"word ".repeat(10)}ends.`],
  [`Art. ${"word ".repeat(40)}`, `Art. ${"word ".repeat(22)}word…`],
])("a card's line has no marks and no half word: %j", (text, line) => {
  expect(summaryOf(text, true)).toBe(line);
});
