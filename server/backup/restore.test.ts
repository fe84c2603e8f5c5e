import { execFileSync } from "node:child_process";
import { cp, readdir, readFile, rm, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { storedName } from "../media/store";
import { readSettings } from "../settings";
import { createProgram, enroll, fixture, videoBytes, videoLesson } from "../testing";
import { scratchFolder, spawnPal } from "../testing/pal";
import { withSchool } from "../testing/suite";
import { backUp } from ".";
import { restore } from "./restore";
import { databaseTools } from "./tools";

let school, settings, course;
withSchool("each", async (started) => {
  school = started;
  settings = readSettings(school.env);
  course = await createProgram(school.admin, { lessons: [videoLesson({ seed: 1 })] });
});

const videoIn = (folder) => join(folder, "media", storedName({ ...course.lessons[0].files[0], purpose: "lesson" }));
const programCount = async () => (await school.admin.get("/admin/programs")).items.length;
const servedVideo = async () => (await school.admin.request("GET", `/media/${course.lessons[0].mediaPath}`)).bytes;

async function backup() {
  const folder = await scratchFolder();
  await backUp(settings, folder);
  return folder;
}

async function nextNumber() {
  const enrollment = await enroll(await school.learner(), course.program.id);
  const { serial } = await school.admin.post(`/admin/enrollments/${enrollment.id}/certificate`);
  expect(serial).toMatch(new RegExp(`^\\d{4}-${course.program.id}-[1-9]\\d*$`));
  return Number(serial.split("-").at(-1));
}

/** Release 0.1.0 did not note where its database lives. */
const forgetPlace = () => school.db.deleteFrom("facts").where("name", "=", "databasePlace").execute();

async function pal(...words) {
  const command = await spawnPal(words, school.env);
  return `${await command.ended} ${command.output()}`;
}

test("pal restore brings back the rows and files of pal backup, and keeps the database that it replaces", async () => {
  const photo = await school.admin.upload(fixture("picture.png"), "photo.png", "forum");
  const folder = join(await scratchFolder(), "Αντίγραφο 'one'");
  expect(await pal("backup", folder)).toMatch(/^0 Copied the database and 2 media/);
  await createProgram(school.admin);
  await school.stop();
  await rm(join(settings.DATA_DIR, "media"), { recursive: true });

  const said = await pal("restore", folder, "--replace");
  expect(said).toMatch(/^0 Restored the database and 2 media/);
  await school.restart();
  expect(await programCount()).toBe(1);
  expect(await servedVideo()).toEqual(videoBytes({ seed: 1 }));
  expect((await school.admin.request("GET", `/media/${photo.path}`)).bytes).toEqual(fixture("picture.png"));

  await school.stop();
  await restore(settings, /is kept in (.*)/.exec(said)[1], { replace: true });
  await school.restart();
  expect(await programCount()).toBe(2);
});

test("a restore replaces no school unasked, and none that is running", async () => {
  const folder = await backup();
  await createProgram(school.admin);
  await expect(restore(settings, folder, { replace: true })).rejects.toThrow("Stop every server");
  await school.stop();
  await expect(restore(settings, folder)).rejects.toThrow("add --replace");
  await expect(restore({ ...settings, DATA_DIR: folder }, folder, { replace: true })).rejects.toThrow("own folder");
  await school.restart();
  expect(await programCount()).toBe(2);
});

test("a backup that is cut off, empty or unfinished changes nothing", async () => {
  const folder = await backup();
  const dump = join(folder, databaseTools(settings).fileName);
  await createProgram(school.admin);
  await school.stop();
  const before = await readdir(settings.DATA_DIR);
  for (const length of [Math.floor((await readFile(dump)).length * 0.97), 0]) {
    await truncate(dump, length);
    await expect(restore(settings, folder, { replace: true })).rejects.toThrow("nothing was restored");
  }
  await rm(dump);
  await expect(restore(settings, folder, { replace: true })).rejects.toThrow("not a whole backup");
  expect(await readdir(settings.DATA_DIR)).toEqual(before);
  await school.restart();
  expect(await programCount()).toBe(2);
});

test("a damaged file in a backup never replaces a whole one, and is named where there is none", async () => {
  const folder = await backup();
  await school.stop();
  await writeFile(videoIn(folder), "damaged");
  expect((await restore(settings, folder, { replace: true })).missing).toEqual([]);
  expect(await readFile(videoIn(settings.DATA_DIR))).toEqual(videoBytes({ seed: 1 }));
  await rm(videoIn(settings.DATA_DIR));
  expect((await restore(settings, folder, { replace: true })).missing).toHaveLength(1);
});

test.skipIf(process.env.TEST_DATABASE_URL)("a database too damaged to open can be replaced", async () => {
  const folder = await backup();
  await school.stop();
  await writeFile(join(settings.DATA_DIR, "school.sqlite"), "damaged".repeat(1000));
  await restore(settings, folder, { replace: true });
  await school.restart();
  expect(await programCount()).toBe(1);
});

test("a school that was never restored counts on by one, through a backup, an upgrade and restarts", async () => {
  const numbers = [await nextNumber()];
  await forgetPlace();
  await school.restart();
  numbers.push(await nextNumber());
  await backup();
  // Only PostgreSQL serves several instances.
  await Promise.all([school.env.DATABASE_URL && school.addInstance(), school.restart()]);
  expect([...numbers, await nextNumber()]).toEqual([1, 2, 3]);
});

/** Each takes a backup, and gives the way to put it back. */
const WAYS = {
  async "pal restore"() {
    const folder = await backup();
    return () => restore(settings, folder, { replace: true });
  },
  async hand() {
    const { DATABASE_URL, DATA_DIR } = settings;
    if (DATABASE_URL) {
      const input = execFileSync("pg_dump", ["--clean", "--if-exists", DATABASE_URL]);
      return () => execFileSync("psql", ["--single-transaction", "--set=ON_ERROR_STOP=1", DATABASE_URL], { input });
    }
    const copy = await readFile(join(await backup(), "school.sqlite"));
    return () => writeFile(join(DATA_DIR, "school.sqlite"), copy);
  },
};

test.each([
  ["this release", "pal restore"],
  ["this release", "hand"],
  ["0.1.0", "pal restore"],
  ["0.1.0", "hand"],
])("no serial is given twice when a backup of %s is restored twice by %s", async (release, way) => {
  if (release === "0.1.0") await forgetPlace();
  const putBack = await WAYS[way]();
  const numbers = [await nextNumber(), await nextNumber()];
  for (let time = 0; time < 2; time += 1) {
    await school.stop();
    await putBack();
    await school.restart();
    numbers.push(await nextNumber(), await nextNumber());
  }
  expect(new Set(numbers).size).toBe(6);
  expect(numbers[5]).toBe(numbers[4] + 1);
});

test.skipIf(process.env.TEST_DATABASE_URL)("nor when a plain copy of the data folder is put back", async () => {
  const copy = await scratchFolder();
  await school.stop();
  await cp(settings.DATA_DIR, copy, { recursive: true });
  await school.restart();
  const lost = await nextNumber();
  await school.stop();
  await rm(settings.DATA_DIR, { recursive: true });
  await cp(copy, settings.DATA_DIR, { recursive: true });
  await school.restart();
  expect(await nextNumber()).toBeGreaterThan(lost);
});
