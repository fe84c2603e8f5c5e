import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../scripts/lib/chromium";
import { createProgram } from "../server/testing";
import { courseLesson, scormZip, zipOf } from "../server/testing/courses";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { coursePage, scoCourse, scoPage } from "../tests/support/scormCourses";
import { button } from "./steps/controls";
import { closeCourse, courseFrame, pressInCourse, seeInCourse } from "./steps/courses";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { downloadProgram, lessonPath, markComplete } from "./steps/lessons";
import { Device, expect, PHONE, test } from "./support";

const scosOf = async (learner) => Object.values((await learner.get("/progress")).progress[0]?.scos ?? {});

for (const version of ["1.2", "2004"]) {
  test(`a SCORM ${version} course that was never opened starts offline after a browser restart, and resumes after another`, async ({
    school,
  }) => {
    const { learner, lessons } = await enrolledLearner(school, [courseLesson(scoCourse(version))]);
    const profile = await mkdtemp(join(tmpdir(), "pal-profile-"));
    let device;
    async function startBrowser() {
      await device?.context.close();
      const context = await chromium.launchPersistentContext(profile, { ...chromiumOptions(), viewport: PHONE });
      device = new Device(context, context.pages()[0], school, school.url);
    }

    try {
      await startBrowser();
      await device.signIn(learner.email);
      await downloadProgram(device, lessons[0]);
      await device.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
      await school.stop();

      await startBrowser();
      await device.open(lessonPath(lessons[0]));
      await seeInCourse(device.page, "Page 1, ab-initio, 0 kept");
      await pressInCourse(device.page, "Next page");
      // The state is stored while the course is still open, which the lesson behind it shows.
      await expect(device.page.getByText("In progress")).toBeAttached();

      await startBrowser();
      await device.open(lessonPath(lessons[0]));
      await seeInCourse(device.page, "Page 2, resume, 10000 kept");
      await pressInCourse(device.page, "Pass");
      await closeCourse(device.page);
      await expect(device.page.getByText("Passed · Score: 85 %")).toBeVisible();

      await school.restart();
      await expectOnServer(learner, lessons[0], { state: "completed" });
      expect(await scosOf(learner)).toMatchObject([{ status: "passed", scorePercent: 85 }]);
      expect(device.crashes).toEqual([]);
    } finally {
      await device?.context.close();
      await rm(profile, { recursive: true, force: true });
    }
  });
}

test("a course that is not downloaded fills the window, resumes on another device, and can start over", async ({
  school,
  device,
  newDevice,
}) => {
  const { learner, lessons } = await openFirstLesson(school, device, [courseLesson(scoCourse("2004"))]);
  await pressInCourse(device.page, "Next page");
  const { width, height } = await courseFrame(device.page).owner().boundingBox();
  expect([width, height > PHONE.height - 60]).toEqual([PHONE.width, true]);
  await expect.poll(() => scosOf(learner)).toHaveLength(1);

  const other = await newDevice();
  await other.signIn(learner.email);
  await other.open(lessonPath(lessons[0]));
  await seeInCourse(other.page, "Page 2, resume, 10000 kept");
  await closeCourse(other.page);
  await button(other.page, "Start over").click();
  await other.page.getByRole("dialog").getByRole("button", { name: "Start over" }).click();
  await seeInCourse(other.page, "Page 1, ab-initio, 0 kept");
});

test("a course that reports only on unload completes, whether it is closed, left by Back or reloaded", async ({
  school,
  device,
}) => {
  const zip = scoCourse("1.2", `<script>onunload = () => { set(cmi.completion, "completed"); finish(); };</script>`);
  const plans = ["Closed", "Left", "Reloaded"].map((title) => courseLesson(zip, { title }));
  const { learner, lessons, program } = await openFirstLesson(school, device, plans);
  const { page } = device;
  await seeInCourse(page, "Page 1, ab-initio, 0 kept");
  await closeCourse(page);
  await expect(page.getByText("All done here")).toBeVisible();

  await device.open(`/program/${program.id}`);
  await page.getByRole("button", { name: /^Left/ }).click();
  await seeInCourse(page, "Page 1, ab-initio, 0 kept");
  await page.evaluate(() => history.back());
  await expectOnServer(learner, lessons[1], { state: "completed" });

  await device.open(lessonPath(lessons[2]));
  await seeInCourse(page, "Page 1, ab-initio, 0 kept");
  await page.reload();
  await expectOnServer(learner, lessons[2], { state: "completed" });
});

test("a course of several SCOs lists them, keeps them apart, and completes with the last", async ({
  school,
  device,
}) => {
  const members = { "a.html": scoPage("2004"), "b.html": scoPage("2004"), "terms.html": coursePage("Terms in full") };
  const items = [
    { title: "Budgets", href: "a.html" },
    { title: "Audits", href: "b.html?part=2" },
    { title: "Glossary", href: "terms.html", asset: true },
  ];
  await openFirstLesson(school, device, [courseLesson(scormZip("2004", members, items))]);
  const { page } = device;
  await page.getByRole("button", { name: "Glossary" }).click();
  await seeInCourse(page, "Terms in full");
  await closeCourse(page);
  for (const [done, title] of ["Budgets", "Audits"].entries()) {
    await expect(page.getByText(`Finished ${done} of the 2 parts needed`)).toBeVisible();
    await page.getByRole("button", { name: title }).click();
    await seeInCourse(page, "Page 1, ab-initio, 0 kept");
    await pressInCourse(page, "Next page");
    await pressInCourse(page, "Pass");
    await closeCourse(page);
  }
  await markComplete(page);
});

test("a zipped simulation finds its files however it spells them, online and offline, and says complete", async ({
  school,
  device,
}) => {
  const film = Buffer.from(Array.from({ length: 2_500_000 }, (_, index) => index % 251));
  const zip = zipOf({
    "index.html": coursePage(
      `<p id="log"></p><a href="pages/">Go on</a><script type="module" src="JS/Main.js?v=2"></script>`,
    ),
    "js/main.js": `
      const part = async (range) => {
        const reply = await fetch("film.bin", { headers: { range } });
        return reply.status + ":" + new Uint8Array(await reply.arrayBuffer()).slice(0, 4).join("-");
      };
      const texts = ["Zażółć 100%.txt".normalize("NFD"), "empty.txt"].map(async (name) => (await fetch(name)).text());
      const missing = (await fetch("missing.png")).status;
      const parts = ["bytes=1048574-1048577", "bytes=-2", "bytes=2400000-"].map(part);
      log.textContent = (await Promise.all([...texts, missing, ...parts])).join(" | ");`,
    "Zażółć 100%.txt": "found",
    "empty.txt": "",
    "film.bin": film,
    "pages/index.html": coursePage(
      `<button onclick="ReactNativeWebView.postMessage('{&quot;type&quot;:&quot;complete&quot;}')">Finish</button>`,
    ),
  });
  const bytes = (start, end) => `206:${film.subarray(start, end).join("-")}`;
  const found = ["found | ", 404, bytes(1048574, 1048578), bytes(-2), bytes(2400000, 2400004)].join(" | ");
  const { lessons } = await openFirstLesson(school, device, [courseLesson(zip)]);
  await expect(courseFrame(device.page).locator("#log")).toHaveText(found);

  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  await device.reopen(lessonPath(lessons[0]));
  await expect(courseFrame(device.page).locator("#log")).toHaveText(found);
  await pressInCourse(device.page, "Go on");
  await pressInCourse(device.page, "Finish");
  await closeCourse(device.page);
  await markComplete(device.page);
});

test("an administrator's preview plays a course and records nothing", async ({ school, device }) => {
  const { lessons } = await createProgram(school.admin, { lessons: [courseLesson(scoCourse("1.2"))] });
  await device.signIn(school.admin.email);
  await device.open(`/manage/lesson/${lessons[0].programId}/${lessons[0].id}`);
  await button(device.page, "Preview").click();
  await button(device.page, "Open course").click();
  await pressInCourse(device.page, "Pass");
  await closeCourse(device.page);
  await expect(device.page.getByText("The course reported its completion.")).toBeVisible();
  expect((await school.admin.get("/progress")).progress).toEqual([]);
});

test("a learner is told when the school has no address for courses, also beside her download", async ({
  school,
  device,
}) => {
  school.server.school.contentPort = undefined;
  const { lessons } = await openFirstLesson(school, device, [courseLesson(scoCourse("1.2"))]);
  await expect(device.page.getByText("This course cannot open in a browser yet")).toBeVisible();
  await downloadProgram(device, lessons[0]);
  await expect(device.page.getByText("Courses will not open offline yet")).toBeVisible();

  await school.restart();
  await device.open(lessonPath(lessons[0]));
  await seeInCourse(device.page, "Page 1, ab-initio, 0 kept");
});
