import { hash } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { BLOCK_BYTES, GB, MB } from "@/domain/limits";
import { tidyUp } from "../jobs/housekeeping";
import { createProgram, fixture, noise, pdfBytes, SIMULATION_HTML, videoBytes } from "../testing";
import { fragmentedVideoBytes } from "../testing/files";
import { startUpload } from "../testing/slowUpload";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

const incoming = () => readdir(join(school.env.DATA_DIR, "media/incoming"));
const padded = (start, sizeBytes) =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(sizeBytes - Buffer.byteLength(start), " ")]);
const cutAt = (name, box, offset) => fixture(name).subarray(0, fixture(name).lastIndexOf(box) + offset);
const oldOffice = (stream) =>
  Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex"), Buffer.alloc(1016), Buffer.from(`${stream}\0`, "utf16le")]);

describe("for a lesson", () => {
  test.each([
    ["plain.mp4", "video/mp4", 10],
    ["index-at-end.mp4", "video/mp4", 2],
    ["fragmented.mp4", "video/mp4", 2.4],
    ["long-subtitles.mp4", "video/mp4", 2],
    ["portrait.mov", "video/quicktime", 2],
    ["picture.png", "image/png", undefined],
    ["letter.docx", "application/vnd.openxmlformats-officedocument.wordprocessingml.document", undefined],
    ["budget.ods", "application/vnd.oasis.opendocument.spreadsheet", undefined],
  ])("%s gets its type and duration from its bytes, whatever it is called", async (name, mime, durationSec) => {
    const file = await school.admin.upload(fixture(name), "misnamed.txt");
    expect([file.mime, file.durationSec, file.name]).toEqual([mime, durationSec, "misnamed.txt"]);
    expect(file.path.split(".").at(-1)).toBe(name.split(".").at(-1));
  });

  test.each([
    ["a byte order mark", `\ufeff${SIMULATION_HTML}`, "text/html"],
    ["a comment and blank lines first", `\r\n<!-- saved from a browser -->\r\n${SIMULATION_HTML}`, "text/html"],
    ["an XML declaration", `<?xml version="1.0"?>\n<html><body><svg></svg></body></html>`, "text/html"],
    ["no html element", "<button>Ολοκλήρωση</button>", "text/html"],
    [
      "a camera's trailer",
      Buffer.concat([fixture("index-at-end.mp4"), Buffer.from("trailing camera data")]),
      "video/mp4",
    ],
    ["Word's old container", oldOffice("WordDocument"), "application/msword"],
  ])("a file with %s is accepted", async (_case, content, mime) => {
    expect((await school.admin.upload(content, "file")).mime).toBe(mime);
  });

  test.each([
    ["WebM", fixture("vp8.webm"), /^415 .*WebM.*Export it as an MP4 with H\.264/],
    ["HEVC", fixture("hevc.mov"), /^415 .*HEVC.*Export it as an MP4 with H\.264/],
    ["10-bit H.264", fixture("ten-bit.mp4"), /^415 .*10-bit.*Export it/],
    ["Opus sound", fixture("opus-sound.mp4"), /^415 .*sound format.*AAC/],
    ["sound alone", fixture("sound-only.mp4"), /^415 .*no picture/],
    [
      "a video cut in its pictures",
      fixture("plain.mp4").subarray(0, -1),
      /^400 damaged_file: .*cut off.*Export it again/,
    ],
    ["a video cut in its index", fixture("index-at-end.mp4").subarray(0, -20), /^400 damaged_file/],
    ["a video cut before its index", cutAt("index-at-end.mp4", "moov", -4), /^400 damaged_file/],
    ["a video cut before its pictures", cutAt("plain.mp4", "mdat", -4), /^400 damaged_file/],
    ["a video cut in a fragment", cutAt("fragmented.mp4", "mdat", 6), /^400 damaged_file/],
    ["a video cut after a fragment's index", cutAt("fragmented.mp4", "mdat", -4), /^400 damaged_file/],
    ["a cut PDF", pdfBytes().subarray(0, 300), /^400 damaged_file: The PDF/],
    ["an empty file", "", /^400 empty_file: .*again/],
    ["a 7z archive", Buffer.from("377abcaf271c0004", "hex"), /^415 zipped_file: This is a 7Z archive.*ZIP/],
    ["UTF-16 HTML", Buffer.from(`\ufeff${SIMULATION_HTML}`, "utf16le"), /^415 not_utf8: .*Save it as UTF-8/],
    ["Windows-1252 HTML", Buffer.from("<p>Marché</p>", "latin1"), /^415 not_utf8/],
    ["SVG", '<?xml version="1.0"?>\n<svg><script>1</script></svg>', /^415 unsupported_file/],
    ["a password-protected document", oldOffice("EncryptedPackage"), /^415 .*password/],
    ["noise", noise(5_000), /^415 unsupported_file: .*Upload an MP4/],
  ])("%s is refused with the cause and the remedy, and leaves nothing", async (_case, content, expected) => {
    expect(await outcome(school.admin.tryUpload(content, "lecture.mp4"))).toMatch(expected);
    expect(await incoming()).toEqual([]);
  });

  test.each([BLOCK_BYTES - 1, BLOCK_BYTES, 2 * BLOCK_BYTES + 1])(
    "a file of %i bytes has the hash of each block and of the whole",
    async (sizeBytes) => {
      const bytes = videoBytes({ sizeBytes });
      const blocks = Array.from({ length: Math.ceil(sizeBytes / BLOCK_BYTES) }, (_, index) =>
        hash("sha256", bytes.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES)),
      );
      expect(await school.admin.upload(bytes, "lecture.mp4")).toMatchObject({
        sizeBytes,
        blocks,
        sha256: hash("sha256", bytes),
      });
    },
  );

  test("a video of 324,000 fragments is measured", async () => {
    expect((await school.admin.upload(fragmentedVideoBytes(324_000), "a.mp4")).durationSec).toBe(324_000 / 8);
  });

  test.each([
    ["budget.csv", "BMW,Ελλάδα\n1,2\n", "text/csv"],
    ["BUDGET.CSV", Buffer.from("sep=;\r\nMarché;1,5\r\n\x1a", "latin1"), "text/csv"],
    ["notes.txt", Buffer.from("\ufeffΣημειώσεις\t1\r\n", "utf16le"), "text/plain"],
    ["export.csv", "name,city\nAna\0,Porto\n", "text/csv"],
    ["notes.html", "Type <script>alert(1)</script> here", "text/plain"],
  ])("the text file %s can be attached, and is handed on unchanged and inert", async (name, content, mime) => {
    const file = await school.admin.upload(content, name);
    const { modules } = await createProgram(school.admin);
    const lesson = { type: "caseStudy", title: "Figures", body: "Read them.", attachmentPaths: [file.path] };
    expect((await school.admin.post(`/admin/modules/${modules[0].id}/lessons`, lesson)).files).toMatchObject([
      { mime },
    ]);
    const { bytes, headers } = await school.admin.request("GET", `/media/${file.path}`);
    expect(bytes).toEqual(Buffer.from(content));
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": mime,
      "content-disposition": expect.stringMatching(/^attachment/),
      "content-security-policy": "sandbox; default-src 'none'",
      "x-content-type-options": "nosniff",
    });
  });

  test.each([
    ["video", /MP4 or MOV/, /HTML|PDF/, [pdfBytes(), SIMULATION_HTML, fixture("simulation.zip")]],
    ["simulation", /HTML/, /MP4|PDF/, [pdfBytes(), fixture("vp8.webm")]],
    [
      "attachment",
      /CSV|Unzip/,
      /MP4|HTML/,
      [videoBytes(), fixture("vp8.webm"), SIMULATION_HTML, fixture("simulation.zip")],
    ],
  ])("a refusal for the %s field names only what that field takes", async (field, named, unnamed, misfits) => {
    for (const content of [...misfits, noise(5_000)]) {
      const refusal = await outcome(school.admin.tryUpload(content, "file", `lesson&field=${field}`));
      expect([refusal.slice(0, 3), named.test(refusal), unnamed.test(refusal)], refusal).toEqual(["415", true, false]);
    }
  });

  test("a simulation may be 20 MB and not a byte more", async () => {
    expect(await outcome(school.admin.tryUpload(padded(SIMULATION_HTML, 20 * MB), "a.html"))).toBe("200");
    expect(await outcome(school.admin.tryUpload(padded(SIMULATION_HTML, 20 * MB + 1), "a.html"))).toMatch(
      /^413 .*one HTML file can be at most 20 MB/,
    );
  });

  test("an attachment is refused as it passes 100 MB, before the upload ends", async () => {
    const upload = startUpload(school.url, school.admin.token, "lesson");
    upload.write(padded(pdfBytes(), 103 * MB));
    expect(await outcome(upload.answer)).toMatch(/^413 .*attachment can be at most 100 MB/);
    upload.cut();
  });

  test("a video over 4 GB is refused before it is sent", async () => {
    const upload = startUpload(school.url, school.admin.token, "lesson", 4 * GB + MB);
    expect(await outcome(upload.answer)).toMatch(/^413 .*at most 4 GB/);
    upload.cut();
  });

  test("an upload that breaks off leaves no file behind", async () => {
    const upload = startUpload(school.url, school.admin.token, "lesson");
    upload.write(videoBytes({ sizeBytes: 2 * MB }));
    await vi.waitFor(async () => expect(await incoming()).toHaveLength(1), 30_000);
    upload.cut();
    await vi.waitFor(async () => expect(await incoming()).toEqual([]), 30_000);
  });

  test.each(["Σύμβαση 合同 #1?100%.pdf", `${"ω".repeat(200)}.pdf`])(
    "the name %s is kept for display and stays out of the path",
    async (name) => {
      const file = await school.admin.upload(pdfBytes(), name);
      expect([file.name, file.path]).toEqual([name, expect.stringMatching(/^[\w-]+\.pdf$/)]);
      const { headers } = await school.admin.request("GET", `/media/${file.path}`);
      expect(decodeURIComponent(headers.get("content-disposition").split("''")[1])).toBe(name);
    },
  );

  test("a name given beside the form wins, without its control characters", async () => {
    const form = new FormData();
    form.set("file", new Blob([pdfBytes()]), "3F2A.pdf");
    const name = encodeURIComponent('"Tender"\0\r\n\u202e.pdf');
    expect((await school.admin.post(`/media?purpose=lesson&name=${name}`, form)).name).toBe('"Tender".pdf');
  });

  test("a request without the field `file` says so", async () => {
    const form = new FormData();
    form.set("document", new Blob([pdfBytes()]), "a.pdf");
    for (const body of [form, {}])
      expect(await outcome(school.admin.request("POST", "/media?purpose=lesson", body))).toMatch(/^400 .*field `file`/);
  });
});

describe("for a forum", () => {
  test("only images and PDFs of up to 10 MB pass", async () => {
    const learner = await school.learner();
    const attach = (content) => outcome(learner.tryUpload(content, "picture.png", "forum"));
    expect(await attach(fixture("picture.png"))).toBe("200");
    expect(await attach(padded(pdfBytes(), 10 * MB))).toBe("200");
    expect(await attach(padded(pdfBytes(), 10 * MB + 1))).toMatch(/^413 .*at most 10 MB/);
    expect(await attach(padded(pdfBytes(), 30 * MB))).toMatch(/^413 .*at most 10 MB/);
    for (const content of [SIMULATION_HTML, videoBytes(), fixture("letter.docx")])
      expect(await attach(content)).toMatch(/^415 .*Only images/);
  });

  test("a learner cannot get round that limit by uploading for a lesson", async () => {
    expect(await outcome((await school.learner()).tryUpload(pdfBytes(), "a.pdf", "lesson"))).toMatch(/^403/);
  });

  test("an upload that no post took goes after a day, and an equal one in a post stays", async () => {
    const learner = await school.learner();
    const [unused, posted] = [
      await learner.upload(pdfBytes(), "a.pdf", "forum"),
      await learner.upload(pdfBytes(), "a.pdf", "forum"),
    ];
    await learner.post("/forums/general/threads", { title: "Form", body: "See this.", attachmentPath: posted.path });
    school.advance(2 * 86_400_000);
    await tidyUp(school.server.school);
    const stored = (await readdir(join(school.env.DATA_DIR, "media/forum"), { recursive: true })).join();
    expect(stored).not.toContain(unused.path);
    expect((await learner.request("GET", `/media/${posted.path}`)).bytes).toEqual(pdfBytes());
  });
});
