import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";
import { hashColumns } from "../media/ingest";
import { hashBlocks, storedName } from "../media/store";
import { createProgram, enroll, fixture } from "../testing";
import { describePhoto, photoBytes } from "../testing/photos";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("each", (started) => (school = started));

/** Stores a file as release 0.1.0 did: untouched. */
async function storeOld(path, purpose, bytes, more) {
  const row = { path, purpose, name: path, kind: "image", mime: "image/jpeg", uploaderId: school.admin.id, ...more };
  Object.assign(row, { createdAt: Date.now() }, hashColumns(await hashBlocks([bytes])));
  const place = join(school.server.school.mediaDir, storedName(row));
  await mkdir(dirname(place), { recursive: true });
  await writeFile(place, bytes);
  await school.db.insertInto("mediaFiles").values(row).execute();
  return place;
}

async function lessonBeforeAndAfter(input) {
  const { program, modules } = await createProgram(school.admin);
  const before = await school.admin.post(`/admin/modules/${modules[0].id}/lessons`, { title: "Old", ...input });
  const learner = await school.learner();
  await enroll(learner, program.id);
  await school.stop();
  // Only PostgreSQL serves several instances.
  await Promise.all([school.env.DATABASE_URL && school.addInstance(), school.restart()]);
  return { before, after: (await learner.get(`/programs/${program.id}/package`)).lessons.at(-1), learner };
}

test("a forum photo stored by 0.1.0 is held back until it has lost its position, and keeps its address", async () => {
  await storeOld("old.jpg", "forum", await photoBytes());
  const thread = await school.admin.post("/forums/general/threads", {
    title: "T",
    body: "B",
    attachmentPath: "old.jpg",
  });
  const reader = await school.learner();
  expect(await outcome(reader.request("GET", "/media/old.jpg"))).toMatch(/^503/);
  await school.restart();
  const { bytes, headers } = await reader.request("GET", "/media/old.jpg");
  expect(await describePhoto(bytes)).toBe("20x40 red on top, bare");
  expect(headers.get("etag")).toBe(`"${hash("sha256", bytes)}"`);
  expect((await reader.get(`/threads/${thread.id}/posts`)).items[0].attachment.sizeBytes).toBe(bytes.length);
});

test("a lesson's photo stored by 0.1.0 is replaced in a new version, and its old bytes are gone", async () => {
  const place = await storeOld("old.jpg", "lesson", await photoBytes());
  await storeOld("again.jpg", "lesson", await photoBytes());
  await storeOld("bare.png", "lesson", fixture("picture.png"), { mime: "image/png" });
  const input = { type: "caseStudy", body: "Look.", attachmentPaths: ["old.jpg", "bare.png"] };
  const { before, after, learner } = await lessonBeforeAndAfter(input);

  expect([after.version, after.files[0].name, after.files[1]]).toEqual([2, "old.jpg", before.files[1]]);
  const { bytes } = await learner.request("GET", `/media/${after.files[0].path}`);
  expect([await describePhoto(bytes), hash("sha256", bytes)]).toEqual([
    "20x40 red on top, bare",
    after.files[0].sha256,
  ]);
  for (const path of ["old.jpg", "again.jpg"])
    expect(await outcome(school.admin.request("GET", `/media/${path}`))).toMatch(/^404/);
  expect(existsSync(place)).toBe(false);
});

test.each([
  ["measured by its subtitles gets its true duration, in a new version", 4, true],
  ["measured rightly keeps its version", 2, false],
])("a video that 0.1.0 %s", async (_case, durationSec, renewed) => {
  await storeOld("old.mp4", "lesson", fixture("long-subtitles.mp4"), { kind: "video", mime: "video/mp4", durationSec });
  const { before, after } = await lessonBeforeAndAfter({ type: "video", mediaPath: "old.mp4" });
  expect([after.files, after.version > 1]).toEqual([[{ ...before.files[0], durationSec: 2 }], renewed]);
});
