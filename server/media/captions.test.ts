import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readCues, writeCues } from "@/domain/captions";
import { contentIdOf } from "@/domain/contentId";
import { ApiError } from "../http/errors";
import { createProgram, enroll, giveSmallVersion, pdfBytes, uploadCaptions, videoLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { parseCaptions } from "./captions";

let school;
withSchool("all", (started) => (school = started));

const SRT = "1\n00:00:01,000 --> 00:00:02,500\nΚαλημέρα\nin 1999\n\n2\n01:00:03,000 --> 01:00:04,000\n42\n";
const VTT = SRT.replaceAll(",", ".").replace(/^\d\n/gm, "");
const CUES = [
  { startSec: 1, endSec: 2.5, text: "Καλημέρα\nin 1999" },
  { startSec: 3603, endSec: 3604, text: "42" },
];
const cueWith = (text) => `WEBVTT\n\n00:01.000 --> 00:02.000\n${text}\n`;

async function stored(content, name = "lecture.srt") {
  const { path } = await school.admin.upload(content, name);
  return (await school.admin.request("GET", `/media/${path}`)).bytes.toString();
}

describe("a caption file", () => {
  test.each([
    ["SRT", SRT],
    ["Windows line ends and a byte order mark", `\ufeff${SRT.replaceAll("\n", "\r\n")}`],
    ["line ends converted twice", SRT.replaceAll("\n", "\r\r\n")],
    ["old Mac line ends", SRT.replaceAll("\n", "\r")],
    ["Notepad's UTF-16", Buffer.from(`\ufeff${SRT}`, "utf16le")],
    ["no blank lines", SRT.replaceAll("\n\n", "\n")],
    ["a blank line after every line", SRT.replace(/\n+/g, "\n\n")],
    ["no numbers", SRT.replace(/^\d\n/gm, "")],
    ["a title above and spaces behind", `My lecture\n\n${SRT.replaceAll("\n", " \t\n")}`],
    ["a word processor's dashes", SRT.replaceAll("-->", "—>")],
    ["cues out of order", SRT.split("\n\n").reverse().join("\n\n")],
    ["short times, as Teams writes them", `WEBVTT\n\n${VTT.replaceAll("00:", "0:").replace(".500", ".5")}`],
    [
      "ids, settings, styles and notes",
      `WEBVTT - Title\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nintro\n${VTT}`
        .replace("02.500", "02.500 line:0 align:start")
        .replace("\n\n01:", "\n\nNOTE check\nthis\n\na1b2/7-0\n01:"),
    ],
  ])("with %s gives the same cues", async (_case, content) => {
    expect(readCues(await stored(content))).toEqual(CUES);
  });

  test.each([
    ['<i>Yes</i>, <font color="#fff">{\\an8}it</font><00:00:01.500><c.red> is</c>', "Yes, it is"],
    ["<v.loud Ana Silva> Good<br>morning</v>", "Ana Silva: Good\nmorning"],
    ["R&D &amp; 1 < 2 &lt;b&gt; &eacute; A --> B", "R&D & 1 < 2 <b> é A --> B"],
    ["<script>alert(1)</script><img src=x onerror=alert(1)>", "<script>alert(1)</script><img src=x onerror=alert(1)>"],
  ])("keeps the words of %s, and no markup", async (written, shown) => {
    const text = await stored(cueWith(written), "misnamed.txt");
    expect(text).not.toContain("<");
    expect(readCues(text)).toEqual([{ startSec: 1, endSec: 2, text: shown }]);
  });

  test.each([
    ["a Windows code page", Buffer.from(cueWith("Marché"), "latin1"), /^415 not_utf8: .*Save As/],
    ["a mistyped time", SRT.replace("01:00:04", "01:0o:04"), /^400 damaged_file: .*line 7/],
    ["an end before its start", SRT.replace("00:00:02", "00:00:00"), /^400 damaged_file: .*line 2/],
    ["no cues", "WEBVTT\n", /^400 damaged_file: .*no captions/],
    ["over 2 MB", SRT.repeat(30_000), /^413 .*2 MB/],
  ])("with %s is refused with the cause", async (_case, content, expected) => {
    expect(await outcome(school.admin.tryUpload(content, "lecture.srt"))).toMatch(expected);
  });

  test("of any make is refused, or stored so that the app reads the same cues back", () => {
    const pieces = ["WEBVTT", "\n", "\n\n", "\r", "00:01.000 --> 00:02.000", "1:2:3,4-->999:59:59,9999", "-->", "NOTE"];
    const piece = fc.oneof(
      fc.constantFrom(...pieces, "\n0:1 --> 0:2\n", "7", "<v ", "<i>", ">", "&#10;", "&#0;", "&amp;lt;", "&nbsp;", " "),
      fc.string({ unit: "binary", maxLength: 4 }),
    );
    const readsBack = fc.property(fc.array(piece, { maxLength: 40, size: "max" }), (parts) => {
      let cues;
      try {
        cues = parseCaptions(parts.join(""));
      } catch (error) {
        return expect(error).toBeInstanceOf(ApiError) && undefined;
      }
      const near = ({ startSec, endSec, text }) => ({
        startSec: expect.closeTo(startSec),
        endSec: expect.closeTo(endSec),
        text,
      });
      expect(readCues(writeCues(cues))).toEqual(cues.map(near));
    });
    fc.assert(readsBack, { numRuns: 3_000 });
  });

  test.each(["<v ", "<v.", "<i ", "{\\", "\r", "0:", "&a", " "])("made of a million %j is read to its end", (unit) => {
    const text = `${cueWith(`x${unit.repeat(1_000_000 / unit.length)}`)}\n00:03.000 --> 00:04.000\nLast`;
    expect(parseCaptions(text).at(-1).text).toBe("Last");
  });
});

describe("a lesson's captions", () => {
  test("reach enrolled learners only, and a correction changes that file and no video", async () => {
    const plan = videoLesson({ sizeBytes: 50_000, captionTexts: { el: SRT, "PT-br": cueWith("Olá") } });
    const { program, lessons } = await createProgram(school.admin, { lessons: [plan] });
    const before = await giveSmallVersion(school, lessons[0]);
    expect(before.captions).toMatchObject([{ language: "el", mime: "text/vtt" }, { language: "pt-BR" }]);
    const learner = await school.learner();
    const status = async ({ path }) => (await learner.request("GET", `/media/${path}`)).status;
    expect([await status(before.captions[0]), await status(before.smallFile)]).toEqual([403, 403]);
    await enroll(learner, program.id);
    expect([await status(before.captions[0]), await status(before.smallFile)]).toEqual([200, 200]);

    const captions = [before.captions[0], ...(await uploadCaptions(school.admin, { "pt-BR": cueWith("Olá!") }))];
    const after = await school.admin.patch(`/admin/lessons/${before.id}`, { captions });
    expect(after).toMatchObject({ version: 2, files: before.files, smallFile: before.smallFile });
    expect(after.captions.map(({ sha256 }, index) => sha256 === before.captions[index].sha256)).toEqual([true, false]);
    expect(contentIdOf(after)).not.toBe(contentIdOf(before));
    expect((await school.admin.patch(`/admin/lessons/${before.id}`, { title: "New" })).captions).toEqual(
      after.captions,
    );
    expect((await school.admin.patch(`/admin/lessons/${before.id}`, { captions: [] })).captions).toBeUndefined();
  });

  test("are refused in one language twice, in no language, as another kind of file and on a case study", async () => {
    const { lessons } = await createProgram(school.admin, {
      lessons: [videoLesson(), { type: "caseStudy", title: "A" }],
    });
    const [en] = await uploadCaptions(school.admin, { en: SRT });
    const { path } = await school.admin.upload(pdfBytes(), "a.pdf");
    const save = (index, ...captions) =>
      outcome(school.admin.request("PATCH", `/admin/lessons/${lessons[index].id}`, { captions }));
    expect(await save(0, en, { ...en, language: "EN" })).toMatch(/^400 .*two files/);
    expect(await save(0, { ...en, language: "English" })).toMatch(/^400 .*language code/);
    expect(await save(0, { ...en, language: "en-a" })).toMatch(/^400 .*language code/);
    expect(await save(0, { ...en, path })).toMatch(/^400 .*WebVTT or SRT/);
    expect(await save(1, en)).toMatch(/^400 .*captions: A case study has no such field/);
  });
});
