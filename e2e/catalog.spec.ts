import { caseStudyLesson, createProgram, enroll, quizLesson } from "../server/testing";
import { button, shown } from "./steps/controls";
import { expectPrograms } from "./steps/discovery";
import { expect, OFFLINE_BANNER, test } from "./support";

const ALL = ["Ethics at work", "Évaluation of tenders", "Open tenders"];

async function publishThree(admin) {
  await createProgram(admin, { title: "Open tenders", lessons: [quizLesson()] });
  await createProgram(admin, { title: "Évaluation of tenders", level: "advanced" });
  await createProgram(admin, { title: "Ethics at work", areaIds: ["integrity"] });
}

test("search and each filter narrow the catalog, and Reset brings it all back", async ({ school, device }) => {
  await publishThree(school.admin);
  const { page } = device;
  await device.signIn((await school.learner()).email);
  await device.openTab("Catalog");
  await expectPrograms(page, ALL);
  await expect(page.getByRole("button", { name: /Open tenders A program\. Beginner 2 hours 1 module$/ })).toBeVisible();

  const search = page.getByRole("textbox", { name: "Search programs" });
  await search.pressSequentially("EVALU");
  await expectPrograms(page, ["Évaluation of tenders"]);
  await search.fill("R&D #1");
  await expect(page.getByText("No programs match")).toBeVisible();
  await button(page, "Clear search").click();

  for (const [filter, choice, title] of [
    ["Area", "Integrity", "Ethics at work"],
    ["Level", "Advanced", "Évaluation of tenders"],
    ["Format", "Quiz", "Open tenders"],
  ]) {
    await button(page, filter).click();
    await page.getByRole("radio", { name: choice }).click();
    await expectPrograms(page, [title]);
    await button(page, "Reset").click();
    await expectPrograms(page, ALL);
  }
});

test("a goal searches for any of its words, also when it is tapped a second time", async ({ school, device }) => {
  await publishThree(school.admin);
  const { page } = device;
  await device.signIn((await school.learner({ goals: ["Teach ethics & more"] })).email);

  for (let round = 0; round < 2; round += 1) {
    await button(page, "Teach ethics & more").click();
    await expectPrograms(page, ["Ethics at work"]);
    await button(page, "Reset").click();
    await expectPrograms(page, ALL);
    await device.openTab("Home");
  }
});

test("scrolling reaches programs beyond the first page, and so does a search offline", async ({ school, device }) => {
  await createProgram(school.admin, { title: "The oldest program" });
  while ((await school.admin.get("/programs")).next === null) await createProgram(school.admin);
  await device.signIn((await school.learner()).email);
  await device.openTab("Catalog");

  await expect(async () => {
    await device.page.getByTestId("program-card").last().scrollIntoViewIfNeeded();
    await expect(device.page.getByText("The oldest program")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await device.goOffline();
  await device.reopen("/catalog");
  await expect(device.page.getByText("51 programs", { exact: true })).toBeVisible();
  await device.page.getByRole("textbox", { name: "Search programs" }).fill("oldest");
  await expectPrograms(device.page, ["The oldest program"]);
});

test("after a cold start offline, the catalog and a program show their saved copies", async ({ school, device }) => {
  await publishThree(school.admin);
  await device.signIn((await school.learner()).email);
  await device.openTab("Catalog");
  await device.page.getByRole("button", { name: "Ethics at work" }).click();
  await expect(button(device.page, "Enroll")).toBeVisible();
  // Copies are written behind the screen, under a lock.
  await expect.poll(() => device.page.evaluate(async () => (await navigator.locks.query()).held)).toEqual([]);
  await device.goOffline();
  await device.reopen("/catalog");

  const { page } = device;
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expectPrograms(page, ALL);
  await page.getByRole("textbox", { name: "Search programs" }).fill("ethiks");
  await expectPrograms(page, ["Ethics at work"]);
  await button(page, "Reset").click();
  await expectPrograms(page, ALL);

  await page.getByRole("button", { name: "Open tenders" }).click();
  await expect(page.getByText("This needs a connection")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("button", { name: "Ethics at work" }).click();
  await button(page, "Enroll").click();
  await expect(page.getByRole("alert")).toContainText("needs a connection");

  await createProgram(school.admin, { title: "Published meanwhile" });
  await device.goOnline();
  await expect(shown(page, "needs a connection")).toBeHidden();
  await button(page, "Back").click();
  await expectPrograms(page, ["Published meanwhile", ...ALL]);
});

test("a downloaded program opens offline after its saved copy has been dropped", async ({ school, device }) => {
  const { program } = await createProgram(school.admin);
  const learner = await school.learner();
  await enroll(learner, program.id);
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();
  await expect(device.page.getByText("Available offline")).toBeVisible();
  await device.goOffline();
  await device.page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = (await done(indexedDB.open("pal"))).transaction("values", "readwrite").objectStore("values");
    const copies = (await done(values.getAllKeys())).filter((key) => key.includes("saved/"));
    if (copies.length === 0) throw new Error("There was no saved copy to drop.");
    for (const key of copies) await done(values.delete(key));
  });

  await device.page.reload();
  await expect(device.page.getByRole("heading", { name: program.title })).toBeVisible();
  await expect(device.page.getByRole("button", { name: "Case study lesson" })).toBeVisible();
});

test("Unenroll works at 0 % and is gone once a lesson is complete", async ({ school, device }) => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson(), quizLesson()] });
  const learner = await school.learner();
  const { page } = device;
  await device.signIn(learner.email);
  await page.getByRole("button", { name: program.title }).click();

  await button(page, "Enroll").click();
  await button(page, "Unenroll").click();
  await expect(page.getByText("Not enrolled")).toBeVisible();
  await button(page, "Enroll").click();
  await expect(button(page, "Unenroll")).toBeVisible();

  const done = { state: "completed", positionSec: 0, timeSpentSec: 300, updatedAt: new Date().toISOString() };
  await learner.put("/progress", { progress: [{ lessonId: lessons[0].id, ...done }], attempts: [] });
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "1 of 2 lessons" })).toHaveAttribute("aria-valuenow", "50");
  await expect(button(page, "Unenroll")).toBeHidden();

  await device.open("/my-progress");
  await expect(page.getByTestId("course-card")).toContainText(/50 %.*Time spent5 min.*Quiz lessonNot taken/);
  await expect(page.getByRole("img", { name: /Quiz: 0 of 1.*Case study: 1 of 1/ })).toBeVisible();
  await device.openTab("Home");
  await button(page, "Continue").click();
  await expect(page).toHaveURL(new RegExp(`/lesson/${program.id}/${lessons[1].id}`));
});

test("an archived program stays open to its learners", async ({ school, device }) => {
  const { program } = await createProgram(school.admin);
  const learner = await school.learner();
  await enroll(learner, program.id);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });
  await device.signIn(learner.email);

  await device.open(`/program/${program.id}`);
  await expect(device.page.getByText("You keep your access")).toBeVisible();
  await expect(button(device.page, "Start")).toBeVisible();
});

test("a 403 shows “Not allowed”, and no longer the saved copy", async ({ school, newDevice }) => {
  const { program } = await createProgram(school.admin);
  const device = await newDevice({ serviceWorkers: "block" });
  const { page } = device;
  await device.signIn((await school.learner()).email);
  await page.getByRole("button", { name: program.title }).click();
  await expect(button(page, "Enroll")).toBeVisible();

  // The server's own refusal of this learner, borrowed from a route that they may not use.
  await page.route(`**/programs/${program.id}`, (route) => route.continue({ url: `${school.url}/admin/programs` }));
  await page.reload();

  await expect(page.getByText("Not allowed")).toBeVisible();
  await expect(page.getByText(program.title)).toBeHidden();
});

test('a long program draws 60 lessons, and "Show more lessons" brings the rest', async ({ school, device }) => {
  const lessons = Array.from({ length: 62 }, (_, index) => ({
    type: "caseStudy",
    title: `Case ${index + 1}`,
    body: "Reflect.",
  }));
  const { program } = await createProgram(school.admin, { lessons });
  const { page } = device;
  await device.signIn((await school.learner()).email);
  await device.open(`/program/${program.id}`);
  await expect(page.getByText(/^Case \d+$/)).toHaveCount(60);
  await button(page, "Show more lessons").click();
  await expect(page.getByText(/^Case \d+$/)).toHaveText(lessons.map(({ title }) => title));
  await expect(button(page, "Show more lessons")).toBeHidden();
});
