import { expect, test } from "vitest";
import { outgoingFileName } from "./fileName";

test.each([
  ["keeps a plain name", "Οδηγός 采购.pdf", "a.pdf", "Οδηγός 采购.pdf"],
  ["does not double an extension in capitals", "SCAN.PDF", "a.pdf", "SCAN.pdf"],
  ["never lets an image open as a page", "notes.html", "a.png", "notes.html.png"],
  ["cannot leave its folder", "../../x\\y.pdf", "a.pdf", "x y.pdf"],
  ["drops what breaks a file address", 'a#b?c%d"e.pdf', "a.pdf", "a b c d e.pdf"],
  ["holds nothing that Android's addresses refuse", "Act [2027] {a}^b`c.pdf", "a.pdf", "Act (2027) (a) b c.pdf"],
  ["cannot hide its extension behind a direction mark", "a\u202Efdp.exe", "a.pdf", "a fdp.exe.pdf"],
  ["is never empty", "???", "a.pdf", "file.pdf"],
])("an outgoing file name %s", (_, name, path, expected) => {
  expect(outgoingFileName({ name, path })).toBe(expected);
});

test("a long name fits a file system's 255 bytes", () => {
  expect(Buffer.byteLength(outgoingFileName({ name: "𠮷".repeat(200), path: "a.docx" }))).toBeLessThanOrEqual(255);
});
