import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { environmentSchema } from "./settings";
import { createClient, createProgram, enroll, videoBytes, videoLesson } from "./testing";
import { scratchFolder, spawnPal } from "./testing/pal";
import { startUpload } from "./testing/slowUpload";
import { withSchool } from "./testing/suite";
import { tidyUp } from "./jobs/housekeeping";

let school;
withSchool("all", (started) => (school = started));

const incoming = () => readdir(join(school.env.DATA_DIR, "media/incoming"));

async function run(words, settings) {
  const pal = await spawnPal(words, settings);
  return { code: await pal.ended, output: pal.output() };
}

test("--help names every command and setting", async () => {
  const { code, output } = await run(["--help"]);
  expect(code).toBe(0);
  for (const word of ["pal backup <folder>", ...Object.keys(environmentSchema.shape)]) expect(output).toContain(word);
});

test("a bad setting, a busy port, an unusable folder or a wrong command stops it with one plain line", async () => {
  const file = join(await scratchFolder(), "file");
  await writeFile(file, "");
  expect(await run([], { PORT: "eighty" })).toEqual({ code: 1, output: expect.stringMatching(/^PORT must be .*\n$/) });
  expect(await run([], { PORT: String(school.server.port) })).toEqual({
    code: 1,
    output: expect.stringMatching(/^PORT \d+ is in use.*\n$/),
  });
  expect(await run([], { DATA_DIR: file })).toEqual({
    code: 1,
    output: expect.stringMatching(/^DATA_DIR must be .*\n$/),
  });
  expect(await run(["bakup"])).toEqual({ code: 1, output: '"bakup" is not a command. See pal --help.\n' });
});

test("the address is printed last, codes follow it, and SIGTERM lets an upload finish", async () => {
  const pal = await spawnPal([], school.env);
  const url = await pal.address();
  expect(pal.output()).toMatch(/ http:\/\/localhost:\d+\n$/);
  await createClient(url).post("/auth/start", { email: "learner@example.org" });
  await vi.waitFor(() => expect(pal.output()).toMatch(/^Sign-in code for learner@example.org: \d{6}$/m), 30_000);

  const upload = startUpload(url, school.admin.token, "lesson");
  upload.write(videoBytes());
  await vi.waitFor(async () => expect(await incoming()).toHaveLength(1), 30_000);
  const stopped = pal.stop("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 30_000);
  upload.finish();
  expect((await upload.answer).status).toBe(200);
  expect(await stopped).toBe(0);
});

test("an instance killed in mid-upload leaves no half file, and the other serves what it had acknowledged", async () => {
  const pal = await spawnPal([], school.env);
  const url = await pal.address();
  const { program, lessons } = await createProgram(createClient(url, school.admin.token), {
    lessons: [videoLesson({ seed: 1 })],
  });
  const files = () => school.db.selectFrom("mediaFiles").select("path").orderBy("path").execute();
  const before = await files();
  startUpload(url, school.admin.token, "lesson").write(videoBytes({ sizeBytes: 3_000_000 }));
  await vi.waitFor(async () => expect(await incoming()).toHaveLength(1), 30_000);
  await pal.stop("SIGKILL");

  const learner = await school.learner();
  await enroll(learner, program.id);
  expect((await learner.request("GET", `/media/${lessons[0].mediaPath}`)).bytes.equals(videoBytes({ seed: 1 }))).toBe(
    true,
  );
  expect(await files()).toEqual(before);
  await tidyUp(school.server.school);
  expect(await incoming()).toHaveLength(1);
  school.advance(2 * 86_400_000);
  await tidyUp(school.server.school);
  expect(await incoming()).toEqual([]);
});
