import { randomUUID } from "node:crypto";
import { addLesson, createProgram, enroll, quizLesson } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { button, heading, row, sheet, shown } from "./steps/controls";
import { lessonPath } from "./steps/lessons";
import { expect, test } from "./support";

const reading = (title) => ({ type: "caseStudy", title, body: "Reflect." });
const bar = (page, name) => page.getByRole("progressbar", { name });
const lessonRows = (page) => shown(page, /^(First|Second|Third|Added)$/);

async function enrolled(school, lessons = ["First", "Second", "Third"].map(reading)) {
  const saved = await createProgram(school.admin, { lessons });
  const learner = await school.learner();
  await enroll(learner, saved.program.id);
  return { ...saved, learner, path: `/program/${saved.program.id}` };
}

async function openFromProgress(device) {
  await device.openTab("Progress");
  await button(device.page, /^Open program/).click();
}

test("under an open app, the count, the list and Continue follow a deleted lesson and an added one", async ({
  school,
  device,
}) => {
  const { learner, lessons, modules } = await enrolled(school);
  const { page } = device;
  await completeLessons(learner, [lessons[0]]);
  await device.signIn(learner.email);
  await expect(bar(page, "1 of 3 lessons")).toBeVisible();

  await school.admin.delete(`/admin/lessons/${lessons[1].id}`);
  await openFromProgress(device);
  await expect(bar(page, "1 of 2 lessons")).toHaveAttribute("aria-valuenow", "50");
  await expect(lessonRows(page)).toHaveText(["First", "Third"]);
  await button(page, "Continue").click();
  await expect(page).toHaveURL(new RegExp(lessonPath(lessons[2])));

  await addLesson(school.admin, modules[0].id, reading("Added"));
  await button(page, "Back").click();
  await expect(bar(page, "1 of 3 lessons")).toBeVisible();
  await expect(lessonRows(page)).toHaveText(["First", "Third", "Added"]);
});

test("after Update from Downloads, Program detail offline has the new lessons and not the old", async ({
  school,
  device,
}) => {
  const { learner, lessons, modules, path } = await enrolled(school);
  await device.signIn(learner.email);
  await device.open(path);
  await button(device.page, "Download for offline").click();
  await expect(shown(device.page, "Available offline")).toBeVisible();

  await school.admin.delete(`/admin/lessons/${lessons[0].id}`);
  await school.admin.delete(`/admin/lessons/${lessons[1].id}`);
  await addLesson(school.admin, modules[0].id, reading("Added"));
  await button(device.page, /^Manage/).click();
  await button(device.page, /^Update/).click();
  await expect(shown(device.page, "Available offline")).toBeVisible();
  await device.goOffline();
  await device.reopen(path);
  await expect(bar(device.page, "0 of 2 lessons")).toBeVisible();
  await expect(lessonRows(device.page)).toHaveText(["Third", "Added"]);
  await expect(shown(device.page, "First module")).toBeVisible();
});

test("another device's work shows when a screen comes into view, and lessons gained or lost since are explained", async ({
  school,
  device,
}) => {
  const { learner, lessons, modules } = await enrolled(school);
  const { page } = device;
  await device.signIn(learner.email);
  await expect(bar(page, "0 of 3 lessons")).toBeVisible();

  await completeLessons(learner, lessons);
  await school.admin.delete(`/admin/lessons/${lessons[0].id}`);
  await addLesson(school.admin, modules[0].id, reading("Added"));
  await device.openTab("Progress");
  await expect(page.getByTestId("course-card")).toContainText(
    /2 of 3 lessons.*100 %.*Time spent3 min.*gained 1 lesson since/,
  );
  await device.openTab("Home");
  await expect(shown(page, "Nothing to continue")).toBeVisible();
});

test("Continue goes on where she last worked, past a locked quiz, and a fresh enrollment does not displace it", async ({
  school,
  device,
}) => {
  const quiz = quizLesson({ quizSettings: { passPercent: 70, maxAttempts: 1 } });
  const { learner, lessons, path } = await enrolled(school, [reading("First"), quiz, reading("Third")]);
  const { id: lessonId, questions } = lessons[1];
  const at = new Date().toISOString();
  const failed = { id: randomUUID(), lessonId, lessonVersion: 1, answers: questions.map(() => []), at };
  await learner.put("/progress", { progress: [], attempts: [failed] });
  school.advance(60_000);
  await enroll(learner, (await createProgram(school.admin, { title: "Fresh" })).program.id);

  const { page } = device;
  await device.signIn(learner.email);
  await expect(shown(page, "Next: Third")).toBeVisible();

  await completeLessons(learner, [lessons[0], lessons[2]]);
  await device.open(path);
  await expect(shown(page, "You have no attempts left at “Quiz lesson”")).toBeVisible();
  await expect(row(page, "Quiz lesson")).toContainText("No attempts left");
  await expect(button(page, "Continue")).toBeHidden();
});

test("a program emptied of its lessons offers no certificate", async ({ school, device }) => {
  const { learner, program, lessons, path } = await enrolled(school, [reading("First")]);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "draft" });
  await school.admin.delete(`/admin/lessons/${lessons[0].id}`);
  await device.signIn(learner.email);
  await device.open(path);
  await expect(shown(device.page, "This program has no lessons at the moment.")).toBeVisible();
  await expect(button(device.page, "See certificate")).toBeHidden();
});

test("leaving a program that was archived under the open screen asks first, and ends in the Catalog", async ({
  school,
  device,
}) => {
  const { learner, program } = await enrolled(school);
  const { page } = device;
  const status = async () => (await learner.get("/progress")).enrollments[0]?.status;
  await device.signIn(learner.email);
  await openFromProgress(device);
  await expect(button(page, "Unenroll")).toBeVisible();
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });

  await button(page, "Unenroll").click();
  await expect(sheet(page)).toContainText("cannot enroll again");
  await button(sheet(page), "Cancel").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await status()).toBe("active");

  await button(page, "Unenroll").click();
  await button(sheet(page), "Unenroll").click();
  await expect(heading(page, "Catalog")).toBeVisible();
  expect(await status()).not.toBe("active");
});

test("when the reply to Enroll is lost, the screen still says that she is enrolled", async ({ school, newDevice }) => {
  const { program } = await createProgram(school.admin);
  const device = await newDevice({ serviceWorkers: "block" });
  const { page } = device;
  await device.signIn((await school.learner()).email);
  await page.route("**/enrollments", (route) => route.fetch().then(() => route.abort()));
  await page.getByRole("button", { name: program.title }).click();

  await button(page, "Enroll").click();
  await expect(page.getByText("Enrolled", { exact: true })).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("Progress draws ten programs, counts them all, and shows the rest on request", async ({ school, device }) => {
  const learner = await school.learner();
  for (let count = 0; count < 12; count += 1) await enroll(learner, (await createProgram(school.admin)).program.id);
  const { page } = device;
  await device.signIn(learner.email);
  await device.openTab("Progress");
  await expect(shown(page, "0 of 12 programs finished")).toBeVisible();
  await expect(page.getByTestId("course-card")).toHaveCount(10);
  await button(page, "Show more programs").click();
  await expect(page.getByTestId("course-card")).toHaveCount(12);
});

test("a new device whose first read fails on the server is not told that it needs a connection", async ({
  school,
  newDevice,
}) => {
  const learner = await school.learner();
  const device = await newDevice({ serviceWorkers: "block" });
  const json = { error: { code: "server_error", message: "Failed." } };
  await device.context.route("**/progress/changes*", (route) =>
    route.fulfill({ status: 500, headers: { "X-Api-Version": "1" }, json }),
  );
  await device.signIn(learner.email);
  await device.open("/my-progress");
  await expect(device.page.getByText(/Your programs could not be fetched/)).toBeVisible();
  await expect(device.page.getByText(/needs a connection/i)).toHaveCount(0);
});
