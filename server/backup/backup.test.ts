import { hash } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { backUp } from ".";
import { startServer } from "../main";
import { readSettings } from "../settings";
import { caseStudyLesson, createClient, createProgram, enroll, simulationLesson, videoLesson } from "../testing";
import { courseLesson, zipOf } from "../testing/courses";
import { scratchFolder, spawnPal } from "../testing/pal";
import { withSchool } from "../testing/suite";

let school;
withSchool("each", (started) => (school = started), { DATABASE_URL: undefined });

test("a backup taken while the school is being written to restores, and a learner downloads a program from it", async () => {
  const course = courseLesson(zipOf({ "index.html": "<p>Hello", "empty.js": "" }));
  const lessons = [videoLesson({ sizeBytes: 2_500_000 }), simulationLesson(), caseStudyLesson(), course];
  const saved = await createProgram(school.admin, { lessons });
  const learner = await school.learner();
  const enrollment = await enroll(learner, saved.program.id);
  const certificate = await school.admin.post(`/admin/enrollments/${enrollment.id}/certificate`);

  const folder = join(await scratchFolder(), "Αντίγραφο 'one'");
  const pal = await spawnPal(["backup", folder], school.env);
  let exitCode;
  void pal.ended.then((code) => (exitCode = code));
  while (exitCode === undefined) await createProgram(school.admin, { lessons: [videoLesson()] });
  expect([exitCode, pal.output()]).toEqual([0, expect.stringContaining("Copied the database")]);
  await school.stop();
  await rm(school.env.DATA_DIR, { recursive: true });

  const restored = await startServer(readSettings({ DATA_DIR: folder, PORT: "0" }));
  onTestFinished(() => restored.close());
  const [client, admin] = [learner, school.admin].map(({ token }) =>
    createClient(`http://127.0.0.1:${restored.port}`, token),
  );
  expect(await client.get(`/programs/${saved.program.id}/package`)).toEqual(saved);
  for (const file of saved.lessons.flatMap((lesson) => lesson.files)) {
    expect(hash("sha256", (await client.request("GET", `/media/${file.path}`)).bytes)).toBe(file.sha256);
  }
  for (const { path } of await restored.school.db.selectFrom("mediaFiles").select("path").execute()) {
    expect((await admin.request("HEAD", `/media/${path}`)).status).toBe(200);
  }
  expect((await client.request("GET", `/media/${certificate.pdfPath}`)).bytes.toString("latin1", 0, 5)).toBe("%PDF-");
});

test("a backup overwrites nothing, and does not pass off an empty or an unreachable school as copied", async () => {
  const settings = readSettings(school.env);
  const [folder, empty] = [await scratchFolder(), await scratchFolder()];
  await expect(backUp({ ...settings, DATA_DIR: empty }, folder)).rejects.toThrow("holds no school");
  await expect(
    backUp({ ...settings, DATABASE_URL: `postgres://localhost/school?host=${empty}` }, folder),
  ).rejects.toThrow("The backup failed");
  await backUp(settings, folder);
  await expect(backUp(settings, folder)).rejects.toThrow("is not empty");
});

test("a lesson file that the media folder has lost is reported", async () => {
  const { lessons } = await createProgram(school.admin, { lessons: [videoLesson()] });
  await rm(join(school.env.DATA_DIR, "media/lesson"), { recursive: true });
  const { missing } = await backUp(readSettings(school.env), await scratchFolder());
  expect(missing).toEqual([expect.stringContaining(lessons[0].files[0].sha256)]);
});
