import { getDocumentProxy } from "unpdf";
import { expect, test } from "vitest";
import { wordingOf } from "../languages/word";
import { CERTIFICATE_TEXT as FACTS } from "../testing/pdfs";
import { renderCertificate } from "./pdf";
import { chooseTypeface, loadTypefaces } from "./typefaces";

const render = (change) => renderCertificate({ ...FACTS, ...change }, wordingOf("en"));
const unspaced = (text) => text.replace(/\s/g, "");

async function read(change) {
  const bytes = await render(change);
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const items = (await (await document.getPage(1)).getTextContent()).items.filter((item) => item.str.trim());
  const text = items.map((item) => item.str).join(" ");
  return { bytes, document, items, text };
}

test("the page states who, what, when and the serial, in embedded Inter", async () => {
  const { text, bytes } = await read();
  for (const part of [
    "National School",
    "A Learner",
    "Public procurement",
    "31 December 2027",
    "1.5 hours",
    FACTS.serial,
    FACTS.signatory,
    FACTS.verifyUrl,
  ]) {
    expect(text).toContain(part);
  }
  const source = bytes.toString("latin1");
  expect(source).toMatch(/\+Inter-SemiBold/);
  expect(source).toContain("/FontFile2");
  expect(source).not.toContain("Helvetica");
});

test.each([
  "Łukasz Wiśniewski-Ștefănescu",
  "Nguyễn Thị Ánh",
  "Ελένη Παπαδοπούλου",
  "Ґалина Їжакевич-Љубојевић",
  "Ҟәыҷ Аԥсны",
  "Ọ̀ṣọ́ Moses Tlʼax̱",
  "O'Neil (3x4) -> \\ <b>office</b>",
])("the name %s is not garbled", async (learnerName) => {
  expect(unspaced((await read({ learnerName })).text)).toContain(unspaced(learnerName));
});

test("no letter of the Latin, Greek or Cyrillic blocks is refused or drawn as a box", async () => {
  const codes = [...Array(0x530).keys(), ...Array.from({ length: 0x200 }, (_, index) => 0x1e00 + index)];
  const letters = codes
    .map((code) => String.fromCodePoint(code))
    .filter((letter) => /(?=\p{L})[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}]/u.test(letter));
  const typefaces = await loadTypefaces();
  for (let start = 0; start < letters.length; start += 200) {
    const programTitle = letters.slice(start, start + 200).join("");
    expect(chooseTypeface(programTitle, typefaces).missing).toEqual([]);
    expect((await read({ programTitle })).text).not.toMatch(/\0|\[…\]/);
  }
});

test.each([
  ["words", "Παπαδοπούλου Щербакова ".repeat(6).slice(0, 120), "Δημόσιες συμβάσεις и закупки ".repeat(7).slice(0, 200)],
  ["the widest letters", "W".repeat(120), "Щ".repeat(200)],
])(
  "the longest name and title of %s stay whole, on one page, clear of each other",
  async (_, learnerName, programTitle) => {
    const { text, items, document } = await read({ learnerName, programTitle, revoked: true });
    expect(document.numPages).toBe(1);
    expect(unspaced(text)).toContain(unspaced(learnerName));
    expect(unspaced(text)).toContain(unspaced(programTitle));

    const statement = items.slice(
      items.findIndex((item) => item.str.startsWith("The school has revoked")),
      items.findIndex((item) => item.str === "Completed") + 1,
    );
    let ceiling = 595 - 24;
    for (const { transform, width, height } of statement) {
      expect(transform[4] + width).toBeLessThan(842 - 24);
      expect(transform[5] + height * 0.8).toBeLessThan(ceiling);
      expect(height).toBeGreaterThanOrEqual(11);
      ceiling = transform[5];
    }
  },
);

test("a title in a script without a font is marked and kept in the properties, never drawn as boxes", async () => {
  const { text, document } = await read({ programTitle: "🎓 Budget 公共 采购 ba\u00ADsics" });
  expect(text).toContain("program Budget […] basics […] stands for characters");
  expect((await document.getMetadata()).info.Title).toContain("公共 采购");
});

test("a letter that an earlier page used only as part of another is still copied out as itself", async () => {
  await read({ learnerName: "Ẑ Ỳ Ǩ Ā", programTitle: "Ŵ" });
  expect((await read({ learnerName: "ZYKW А" })).text).toContain("ZYKW А");
});

test("rendering again gives the same bytes, so ranges from two instances fit together", async () => {
  const first = await render();
  await render({ learnerName: "Ҟәыҷ ½ 1⁄2" });
  expect((await render()).equals(first)).toBe(true);
});
