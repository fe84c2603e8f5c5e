import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { memberFinder } from "@/domain/courseMembers";
import { courseSchema } from "@/domain/schemas/course";
import { ApiError } from "../../http/errors";
import { scormManifest, scormZip } from "../../testing/courses";
import { fileNeededBeside } from "../loneHtml";
import { readScormManifest } from "./scormManifest";
import { unpackCourse } from "./unpack";

const folder = mkdtempSync(join(tmpdir(), "pal-courses-"));
afterAll(() => rmSync(folder, { recursive: true }));

const RUNS = { seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 1_000) };
const NESTED = `<manifest xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_v1p3" xml:base="course/">
  <organizations default="chosen">
    <organization identifier="other"><item identifier="x" identifierref="glossary"/></organization>
    <organization identifier="chosen">
      <item identifier="unit"><title>Unit</title>
        <item identifier="quiz" identifierref="page" parameters="?part=2&amp;lang=pt">
          <title><![CDATA[Q&A]]> for <!-- all -->Jo&#227;o</title>
          <adlcp:dataFromLMS>007</adlcp:dataFromLMS>
          <adlcp:completionThreshold completedByMeasure="true" minProgressMeasure="0.9"/>
          <imsss:sequencing IDRef="shared"/>
        </item>
      </item>
      <item identifier="quiz" identifierref="glossary"><title>2027</title></item>
    </organization>
  </organizations>
  <resources>
    <resource identifier="page" adlcp:scormType="sco" xml:base="pages" href="a.html?v=1#top"/>
    <resource identifier="glossary" adlcp:scormType="asset" href="glossary.pdf"/>
  </resources>
  <imsss:sequencingCollection><imsss:sequencing ID="shared"><imsss:objectives>
    <imsss:primaryObjective satisfiedByMeasure="true"><imsss:minNormalizedMeasure>0.8</imsss:minNormalizedMeasure></imsss:primaryObjective>
  </imsss:objectives></imsss:sequencing></imsss:sequencingCollection>
</manifest>`;

describe("a SCORM manifest", () => {
  test("gives the default organization's pages as one list, with what each needs at run time", () => {
    expect(readScormManifest(Buffer.from(NESTED))).toEqual({
      standard: "scorm2004",
      items: [
        {
          id: "quiz",
          title: "Q&A for João",
          href: "course/pages/a.html?v=1&part=2&lang=pt#top",
          sco: true,
          launchData: "007",
          completionThreshold: 0.9,
          scaledPassingScore: 0.8,
        },
        { id: "item-2", title: "2027", href: "course/glossary.pdf", sco: false },
      ],
    });
  });

  const xml = scormManifest("1.2", [
    { href: "a.html", title: "Lição & prova", extra: "<adlcp:masteryscore> 80 </adlcp:masteryscore>" },
  ]);
  test.each([
    ["a byte order mark and Windows line ends", Buffer.from(`\ufeff${xml.replaceAll("\n", "\r\n")}`)],
    ["UTF-16", Buffer.from(`\ufeff${xml}`, "utf16le")],
    ["the older encoding that it names", Buffer.from(xml.replace("UTF-8", "ISO-8859-1"), "latin1")],
  ])("reads the same with %s", (_case, bytes) => {
    expect(readScormManifest(bytes).items).toMatchObject([{ title: "Lição & prova", masteryScore: 80 }]);
  });

  test("is refused, and not garbled, in an encoding that it does not name", () => {
    expect(() => readScormManifest(Buffer.from(xml, "latin1"))).toThrow("Save it as UTF-8");
  });

  test("cannot swell through its own entities", () => {
    const levels = Array.from({ length: 12 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`).join("");
    const swollen = `<!DOCTYPE manifest [<!ENTITY e0 "ha">${levels}]>${NESTED.replace("007", "&e12;")}`;
    expect(JSON.stringify(readScormManifest(Buffer.from(swollen))).length).toBeLessThan(1_000);
  });
});

test.each([
  ["Pages/Li%C3%A7%C3%A3o.html?x=1#top", "pages/lição.html"],
  ["pages/lic%CC%A7a%CC%83o.html", "pages/lição.html"],
  ["./pages//..%5Cpages/lição.html", "pages/lição.html"],
  ["100%.png", "100%.png"],
  ["a%20b.png", "a%20b.png"],
  ["logo.PNG", "logo.PNG"],
  ["pages/", "pages/index.html"],
  ["pages/none.html", undefined],
])("the address %s finds the member %s", (address, name) => {
  const names = ["Logo.png", "logo.PNG", "100%.png", "a%20b.png", "pages/index.html", "pages/lição.html"];
  expect(memberFinder(names.map((one) => ({ name: one })))(address)?.name).toBe(name);
});

describe("whatever is done to", () => {
  const PIECES = [
    "<",
    ">",
    "</item>",
    "<item>",
    '"',
    "&",
    "&#0;",
    "&#xD800;",
    "<![CDATA[",
    "<!--",
    "<__proto__>",
    "\0",
  ];
  const edit = fc.tuple(fc.noBias(fc.nat()), fc.nat(30), fc.constantFrom("", ...PIECES));
  const editedText = (text) =>
    fc
      .array(edit, { maxLength: 4 })
      .map((edits) =>
        edits.reduce(
          (now, [at, cut, piece]) => now.slice(0, at % now.length) + piece + now.slice((at % now.length) + cut),
          text,
        ),
      );

  async function expectResultsAndRefusals(inputs, read) {
    const seen = new Set();
    const property = fc.asyncProperty(inputs, async (input) => {
      try {
        await read(input);
        seen.add("result");
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        expect([400, 413, 415]).toContain(error.status);
        seen.add("refusal");
      }
    });
    await fc.assert(property, RUNS);
    expect(seen.size).toBe(2);
  }

  test("a manifest, it gives a course or a refusal", () =>
    expectResultsAndRefusals(editedText(NESTED), (xml) => courseSchema.parse(readScormManifest(Buffer.from(xml)))));

  test("a ZIP, it gives a course whose pages exist or a refusal, and leaves no draft", () => {
    const zip = scormZip("2004", { "index.html": "<p>Hello</p>".repeat(9), "a/é.js": { content: "1", method: 0 } });
    const write = fc.tuple(
      fc.noBias(fc.nat(zip.length - 1)),
      fc.constantFrom("00", "01", "2f", "7fffffff", "ffffffff"),
    );
    return expectResultsAndRefusals(fc.array(write, { minLength: 1, maxLength: 4 }), async (writes) => {
      const bytes = Buffer.from(zip);
      for (const [at, hex] of writes) bytes.write(hex, at, "hex");
      writeFileSync(join(folder, "upload"), bytes);
      const { course, members } = await unpackCourse(join(folder, "upload"), folder);
      expect(memberFinder(members)(course.items[0].href)).toBeDefined();
      expect(readdirSync(join(folder, "incoming"))).toEqual([]);
    });
  }, 120_000);

  test("a lone page, a file that it is said to need is one that it names", () => {
    const page = `<html><!-- a --><script>"<img src='a.png'>"</script><link rel=stylesheet href="b.css"><img src=c.gif>`;
    const property = fc.property(editedText(page), (html) => html.includes(fileNeededBeside(html) ?? ""));
    expect(fc.check(property, RUNS).failed).toBe(false);
  });
});
