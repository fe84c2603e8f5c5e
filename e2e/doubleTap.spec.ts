import { setTimeout as pause } from "node:timers/promises";
import { caseStudyLesson, createProgram, questions, quizLesson } from "../server/testing";
import { openAsAdmin } from "./steps/admin";
import { box, button, checkbox, heading, radio, row, sheet, shown, tab } from "./steps/controls";
import { writeReflection } from "./steps/lessons";
import { addAuthenticator, onLocalhost } from "./steps/passkeys";
import { expect, test } from "./support";

const GAPS_MS = [100, 250, 450];
const CONTROLS = "button, [role=radio], [role=checkbox], [role=switch], [role=tab]";

/** A device whose `twice` double-taps with raw input, by mouse and finger in turn, and checks that one tap arrived. */
async function doubleTapper(newDevice, options = {}) {
  const device = await newDevice({ hasTouch: true, ...options });
  const { page } = device;
  await page.addInitScript((controls) => {
    addEventListener("click", (event) => event.isTrusted && event.target.closest(controls) && window.taps++, true);
  }, CONTROLS);

  let turn = 0;
  async function twiceAt(x, y) {
    const tap = ++turn % 2 ? (dx) => page.mouse.click(x + dx, y) : (dx) => page.touchscreen.tap(x + dx, y);
    await page.evaluate(() => (window.taps = 0));
    const start = performance.now();
    const first = tap(0);
    await pause(GAPS_MS[turn % GAPS_MS.length]);
    await first;
    // A busy machine may be so late that it would be a tap of its own.
    if (performance.now() - start < 480) await tap(3);
    return page.evaluate(() => window.taps);
  }
  async function twice(control) {
    await control.click({ trial: true });
    // Until the last tap's cover has gone, the control's centre may be free while its side is not.
    await expect(page.locator("body > [aria-hidden]:empty")).toHaveCount(0);
    const { x, y, width, height } = await control.boundingBox();
    expect(await twiceAt(x + width / 2, y + height / 2), String(control)).toBe(1);
  }
  const press = (name) => twice(button(page, name));
  async function confirm(name) {
    await twice(button(sheet(page), name));
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  return { device, page, twice, twiceAt, press, confirm };
}

test("a double tap counts once on everything that a learner submits, saves or deletes", async ({
  school,
  newDevice,
}) => {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [quizLesson({ questions: questions(2) }), caseStudyLesson()],
  });
  const { device, page, twice, press, confirm } = await doubleTapper(newDevice, onLocalhost(school.url));
  await addAuthenticator(device);
  const email = "clerk@example.org";
  await device.open();
  await box(page, "E-mail").fill(email);
  await press("Send code");
  await box(page, "Code").waitFor();
  await box(page, "Code").fill(school.codeFor(email));
  await press("Sign in");
  await box(page, "Display name").fill("Registry clerk");
  await twice(checkbox(page, "Procurement"));
  await press("Continue");
  await expect(heading(page, "Level and goals")).toBeVisible();
  await press("Save");
  await twice(tab(page, "Catalog"));
  const learner = await school.signIn(email);

  await press(new RegExp(program.title));
  await press("Enroll");
  await press("Unenroll");
  await press("Enroll");
  await press(/^Download for offline/);
  await expect(shown(page, "Available offline")).toBeVisible();
  await school.admin.patch(`/admin/lessons/${lessons[1].id}`, { body: "A newer case." });
  await page.reload();
  await press("Update");
  await expect(shown(page, "Available offline")).toBeVisible();

  await press("Start");
  await twice(radio(page, "Right"));
  await press("Next");
  await expect(heading(page, "Question 2?")).toBeVisible();
  await twice(radio(page, "Right"));
  await press("Submit");
  await press("Mark complete");
  await writeReflection(page);
  await press("Mark complete");
  await expect
    .poll(() => learner.get("/progress"))
    .toMatchObject({ enrollments: [{ status: "completed" }], attempts: [{ scorePercent: 100 }] });

  const saved = [];
  page.on("download", (file) => saved.push(file));
  await device.open("/my-progress");
  await press(/^Download PDF/);
  await expect(button(page, /^Open PDF/)).toBeVisible();
  await expect.poll(() => saved).toHaveLength(1);

  await device.open("/downloads");
  await press(`Delete ${program.title}`);
  await confirm("Delete");
  await device.open(`/program/${program.id}`);
  await press(/^Download for offline/);
  await expect(shown(page, "Available offline")).toBeVisible();
  await device.open("/downloads");
  await press("Delete all");
  await confirm("Delete all");

  await device.open("/account");
  await press("Change name");
  await box(sheet(page), "Display name").fill("Head clerk");
  await confirm("Save");
  await press("Add a passkey");
  await press(/^Remove passkey/);
  await confirm("Remove passkey");
  await press("Sign out");
  await expect(box(page, "E-mail")).toBeVisible();
  await device.signIn(email);
  await device.open("/account");
  await press("Delete account");
  await expect(button(page, "Delete for good")).toBeVisible();
  expect(await learner.get("/me")).toMatchObject({ displayName: "Head clerk" });
  await confirm("Delete for good");
  await expect(box(page, "E-mail")).toBeVisible();
});

test("a double tap counts once on everything that is posted, moderated or deleted in a forum", async ({
  school,
  newDevice,
}) => {
  const { device, page, twice, press, confirm } = await doubleTapper(newDevice);
  await openAsAdmin(device, school, "/forum/general");
  await press("New thread");
  await box(page, "Title").fill("Framework agreements");
  await box(page, "Message").fill("How long may one run?");
  await press("Post thread");
  await box(page, "Reply").fill("Four years.");
  await press("Send");
  const reply = page.getByTestId("post").filter({ hasText: "Four years" });
  await twice(button(reply, "Edit post"));
  await box(sheet(page), "Message").fill("Four years, as a rule.");
  await confirm("Save");
  const { items: threads } = await school.admin.get("/forums/general/threads");
  expect(threads).toMatchObject([{ postCount: 2 }]);
  await twice(button(reply, "Delete post"));
  await confirm(/^Delete/);

  await (await school.learner()).post(`/threads/${threads[0].id}/posts`, { body: "Off topic." });
  await press("Hide post by Learner");
  await press("Restore post by Learner");
  await press("Lock thread");
  await expect(button(page, "Unlock thread")).toBeVisible();

  await device.open("/inbox");
  const category = page.getByRole("switch").first();
  await twice(category);
  await expect(category).not.toBeChecked();
});

test("a double tap counts once on everything that an administrator saves or deletes", async ({ school, newDevice }) => {
  const { device, page, twice, twiceAt, press, confirm } = await doubleTapper(newDevice);
  async function add(name, title, field = "Title") {
    await press(name);
    await box(page, field).fill(title);
    await confirm("Save");
  }
  async function remove(title) {
    await press(`Delete ${title}`);
    await confirm("Delete");
  }
  await openAsAdmin(device, school);
  await press("New program");
  await box(page, "Title").fill("Ethics");
  await press("Save");
  await add("Add module", "Basics");
  await add("Add module", "Spare");
  await add("Add assignment", "Hand in");
  await press("Add lesson to Basics");
  await twice(row(sheet(page), "Quiz"));
  await box(page, "Title").fill("The test");
  for (const text of ["Secrecy helps.", "A slip."]) {
    await press("Add question");
    await twice(radio(page, "True/false"));
    await box(page, "Question").fill(text);
    await twice(radio(page, "False"));
    await confirm("Done");
  }
  await remove("Question 2");
  const { items: programs } = await school.admin.get("/admin/programs");
  const read = () => school.admin.get(`/admin/programs/${programs[0].id}`);
  expect([programs.length, (await read()).lessons]).toEqual([1, []]);
  await press("Save");
  await press("Reorder");
  await press("Move Spare up");
  await press("Save");
  await twice(radio(page, "Published"));
  await confirm("Publish");
  expect(await read()).toMatchObject({
    program: { status: "published" },
    modules: [{ title: "Spare" }, { title: "Basics" }],
    lessons: [{ questions: [{ text: "Secrecy helps." }] }],
    assignments: [{ title: "Hand in" }],
  });

  await press("Add module");
  await expect(page.locator("body > [aria-hidden]:empty")).toHaveCount(0);
  // The sheet's backdrop, over the screen's Back button.
  expect(await twiceAt(26, 26)).toBe(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await school.admin.post(`/admin/modules/${(await read()).modules[0].id}/lessons`, quizLesson());
  await remove("Hand in");
  await remove("The test");
  await remove("Basics");

  const learner = await school.learner({ displayName: "Course office" });
  const enrollment = await learner.post("/enrollments", { programId: programs[0].id });
  await device.open(`/manage/enrollment/${enrollment.id}`);
  await press("Issue certificate");
  await confirm("Issue certificate");
  await device.open("/manage/people");
  await box(page, "Find by e-mail address").fill(learner.email);
  await twice(row(page, "Course office"));
  await twice(radio(page, /^Administrator and moderator/));
  await press("Save");
  await expect(button(page, "Save")).toHaveCount(0);
  await device.open("/manage/areas");
  await add("Add area", "Archives", "Name");
  await device.open("/manage/events");
  await press("Add event");
  await box(page, "Title").fill("Open day");
  await twice(checkbox(page, "Archives"));
  await confirm("Save");
  expect((await school.admin.get("/admin/events")).items).toHaveLength(1);
  await remove("Open day");
});

test("neither the keyboard nor a quick tap elsewhere is held up", async ({ school, device }) => {
  const page = await openAsAdmin(device, school, "/manage/new");
  const centres = [];
  for (const name of ["Intermediate", "Advanced"]) {
    await radio(page, name).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await radio(page, name).boundingBox();
    centres.push([x + width / 2, y + height / 2]);
  }
  for (const centre of centres) await page.mouse.click(...centre);
  await expect(radio(page, "Advanced")).toBeChecked();

  await checkbox(page, "Budgeting").click();
  await page.keyboard.press("Space");
  await expect(checkbox(page, "Budgeting")).not.toBeChecked();
});
