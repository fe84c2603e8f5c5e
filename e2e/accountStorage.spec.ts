import { cp, readFile, rm } from "node:fs/promises";
import Database from "better-sqlite3";
import { caseStudyLesson, createProgram, enroll, startSchool, videoLesson } from "../server/testing";
import { browserReaching, ORIGIN } from "./releases/origin";
import { box, button, heading, shown } from "./steps/controls";
import { expectOnServer } from "./steps/enrolled";
import { lessonPath, readyVideo, REFLECTION, reflectionBox, writeReflection } from "./steps/lessons";
import { storedValues } from "./steps/storage";
import { Device, expect, PHONE, test } from "./support";

/** Copies the stopped school's folder, and gives the function that puts the copy back. */
async function backUp(school) {
  const copy = test.info().outputPath("backup");
  await school.stop();
  await cp(school.env.DATA_DIR, copy, { recursive: true });
  await school.restart();
  return async () => {
    await school.stop();
    await rm(school.env.DATA_DIR, { recursive: true });
    await cp(copy, school.env.DATA_DIR, { recursive: true });
    await school.restart();
  };
}

async function downloadAndWork(device, learner, { program, lessons }) {
  await enroll(learner, program.id);
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, /^Download for offline/).click();
  await expect(shown(device.page, "Available offline")).toBeVisible();
  await device.open(lessonPath(lessons[1]));
  await writeReflection(device.page);
}

async function signOut(device) {
  await device.open("/account");
  await button(device.page, "Sign out").click();
  // The last seconds of a lesson may still have been on their way. The app then asks, and says when they have arrived.
  const allSent = button(device.page.getByRole("dialog"), "Sign out");
  await expect(allSent.or(box(device.page, "E-mail"))).toBeVisible();
  if (await allSent.isVisible()) await allSent.click();
  await expect(box(device.page, "E-mail")).toBeVisible();
}

const course = (school) => createProgram(school.admin, { lessons: [videoLesson(), caseStudyLesson()] });

for (const late of [false, true]) {
  const when = late ? "also if her sign-in did not bring it" : "and never to a colleague";
  test(`what a restore took with her account comes to her new one, ${when}`, async ({ school, device }) => {
    const { page } = device;
    const content = await course(school);
    const restore = await backUp(school);
    const lost = await school.learner({ displayName: "Ana Sol", goals: ["Run a tender"] });
    await downloadAndWork(device, lost, content);
    await expectOnServer(lost, content.lessons[1], { state: "completed" });
    await restore();
    await device.open();
    await expect(box(page, "E-mail")).toBeVisible();

    if (late) {
      await page.route("**/me/stored-accounts", (route) => route.abort());
      await device.signIn(lost.email);
      await expect(box(page, "Display name")).toBeVisible();
      await page.unrouteAll();
      await device.open();
    } else {
      const colleague = await school.learner();
      await device.signIn(colleague.email);
      await signOut(device);
      expect((await colleague.get("/progress")).progress).toEqual([]);
      await device.signIn(lost.email);
    }
    await expect(button(page, "Run a tender")).toBeVisible();

    const again = await school.signIn(lost.email);
    expect(again.profile).toMatchObject({ displayName: "Ana Sol", id: expect.not.stringMatching(lost.id) });
    await expectOnServer(again, content.lessons[1], { state: "completed", reflections: [{ text: REFLECTION }] });
    await device.goOffline();
    await device.open(lessonPath(content.lessons[0]));
    await readyVideo(page);
  });
}

test("what release 0.1.0 stored for an account that a restore lost comes to her new one", async () => {
  const kept = "e2e/releases/0.1.0";
  const { lessons, replies } = JSON.parse(await readFile(`${kept}/facts.json`, "utf8"));
  const { id, email } = replies["/me"];
  const DATA_DIR = test.info().outputPath("school");
  await cp(`${kept}/school`, DATA_DIR, { recursive: true });
  // The school as a backup from before her first sign-in would have it.
  const database = new Database(`${DATA_DIR}/school.sqlite`);
  database.prepare("delete from sessions where userId = ?").run(id);
  database.prepare("delete from users where id = ?").run(id);
  database.close();

  const school = await startSchool({ DATA_DIR });
  const browser = await browserReaching(school.server.port);
  const page = await browser.newPage({ storageState: `${kept}/device.json`, serviceWorkers: "block", viewport: PHONE });
  const device = new Device(page.context(), page, school, ORIGIN);
  await device.signIn(email);
  await expectOnServer(await school.signIn(email), lessons[3], { reflections: [{ text: REFLECTION }] });
  await page.route("**/media/**", (route) => route.abort());
  await device.open(lessonPath(lessons[0]));
  await readyVideo(page);
  await browser.close();
  await school.close();
});

test("a deleted account's work leaves a signed-out device at its next sign-in, and never returns", async ({
  school,
  device,
}) => {
  const content = await course(school);
  const deleted = await school.learner();
  await downloadAndWork(device, deleted, content);
  await expectOnServer(deleted, content.lessons[1], { state: "completed" });
  await signOut(device);
  await deleted.delete("/me");

  await device.signIn(deleted.email);
  await expect(box(device.page, "Display name")).toHaveValue("");
  expect((await storedValues(device.page, "")).join()).not.toMatch(new RegExp(`${deleted.id}|${REFLECTION}`));
  const folders = () => navigator.storage.getDirectory().then((root) => Array.fromAsync(root.keys()));
  expect(await device.page.evaluate(folders)).toEqual([]);
  expect((await (await school.signIn(deleted.email)).get("/progress")).progress).toEqual([]);
});

test("with a cut-off profile and device id she goes on offline, and with a cut-off token she signs in", async ({
  school,
  device,
}) => {
  const { page } = device;
  const content = await course(school);
  const learner = await school.learner({ displayName: "Ana Sol" });
  await downloadAndWork(device, learner, content);
  await device.goOffline();
  for (const key of ["/profile", "device-id"]) expect(await storedValues(page, key, true)).toHaveLength(1);
  await page.reload();
  await expect(reflectionBox(page)).toHaveValue(REFLECTION);
  await device.goOnline();
  await expect.poll(async () => (await storedValues(page, "/profile"))[0]).toMatch(/Ana Sol.*\}\}$/);

  await page.evaluate(() => localStorage.setItem("pal.session", localStorage.getItem("pal.session").slice(0, 40)));
  await device.open(`/program/${content.program.id}`);
  await expect(box(page, "E-mail")).toBeVisible();
  await device.signIn(learner.email);
  await expect(shown(page, "Available offline")).toBeVisible();
});

test("a window that may store nothing says so, and not that the device is locked or full", async ({ device }) => {
  await device.page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException("The operation is insecure.", "SecurityError");
    };
  });
  await device.open();
  await expect(heading(device.page, "This window cannot keep downloads")).toBeVisible();
  await expect(device.page.getByText(/Unlock|free some space/i)).toHaveCount(0);
});
