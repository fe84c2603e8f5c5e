import type { Page } from "@playwright/test";
import { createProgram, enroll, videoLesson, caseStudyLesson } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { box, button, heading, tab } from "./steps/controls";
import { lessonPath, writeReflection } from "./steps/lessons";
import { expect, test } from "./support";

/** Everything that the app has stored in this browser, apart from its own code. */
function storedText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const found: unknown[] = [{ ...localStorage }];
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const rows = database.transaction(table).objectStore(table);
        found.push(await Promise.all([rows.getAllKeys(), rows.getAll()].map(settled)));
      }
      database.close();
    }
    async function walk(folder, path) {
      for await (const entry of folder.values()) {
        if (entry.kind === "file") found.push(`file:${path}/${entry.name}`);
        else await walk(entry, `${path}/${entry.name}`);
      }
    }
    await walk(await navigator.storage.getDirectory(), "").catch(() => found.push("file: being removed"));
    return JSON.stringify(found);
  });
}

test("deleting the account wipes this device, and another one when it comes back online", async ({
  school,
  newDevice,
}) => {
  const learner = await school.learner({ displayName: "Leaving Learner" });
  const { program, lessons } = await createProgram(school.admin, { lessons: [videoLesson(), caseStudyLesson()] });
  await enroll(learner, program.id);
  await completeLessons(learner, lessons);
  const traces = new RegExp([learner.id, learner.email, "Leaving Learner", program.id, "file:", "token"].join("|"));

  const [phone, tablet] = [await newDevice(), await newDevice()];
  for (const device of [phone, tablet]) {
    await device.signIn(learner.email);
    await device.openTab("Progress");
    await button(device.page, /^Download PDF/).click();
    await expect(button(device.page, /^Open PDF/)).toBeVisible();
    await device.open(`/program/${program.id}`);
    await button(device.page, /^Download for offline/).click();
    await expect(device.page.getByText("Available offline")).toBeVisible();
    expect(await storedText(device.page)).toMatch(/Leaving Learner.*file:[^"]*certificates/);
  }
  await tablet.goOffline();

  await phone.open("/account");
  await phone.goOffline();
  await button(phone.page, "Delete account").click();
  await button(phone.page, "Delete for good").click();
  await expect(phone.page.getByRole("dialog").getByText("This needs a connection.")).toBeVisible();
  await phone.goOnline();
  await button(phone.page, "Delete for good").click();
  await expect(phone.page).toHaveURL(/sign-in/);

  await tablet.goOnline();
  for (const { page } of [phone, tablet]) {
    await expect(page.getByRole("textbox", { name: "E-mail" })).toBeVisible();
    await expect.poll(() => storedText(page)).not.toMatch(traces);
  }
  await phone.signIn(learner.email);
  await expect(phone.page).toHaveURL(/onboarding/);
});

test("Sign out warns of unsent work, keeps it, and ends the session on the server", async ({ school, device }) => {
  const learner = await school.learner();
  const { program, lessons } = await createProgram(school.admin);
  await enroll(learner, program.id);
  const sessions = () => school.db.selectFrom("sessions").selectAll().where("userId", "=", learner.id).execute();
  const { page } = device;

  await device.signIn(learner.email);
  await page.route("**/progress", (route) => (route.request().method() === "PUT" ? route.abort() : route.fallback()));
  await device.open(lessonPath(lessons[0]));
  await writeReflection(page);
  await device.open("/account");
  await button(page, "Sign out").click();
  await expect(page.getByText("1 item of your work has not reached the school yet.")).toBeVisible();
  await button(page, "Stay signed in").click();
  expect(await sessions()).toHaveLength(2);

  await button(page, "Sign out").click();
  await button(page, "Sign out anyway").click();
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(sessions).toHaveLength(1);

  await page.unrouteAll();
  await device.signIn(learner.email);
  await expect.poll(async () => (await learner.get("/progress")).progress).toMatchObject([{ state: "completed" }]);
});

test("a name that no certificate can show is refused beside the field, and another spelling is saved", async ({
  school,
  device,
}) => {
  const learner = await school.learner();
  const { page } = device;
  await device.signIn(learner.email);
  await button(page, "Account").click();
  await expect(page.getByText(learner.email)).toBeVisible();

  await button(page, "Change name").click();
  const name = page.getByRole("dialog").getByRole("textbox");
  await name.fill("Li 明");
  await name.press("Enter");
  await expect(name).toHaveAccessibleDescription(/cannot show “明”\. Use another spelling/);
  await expect(name).toHaveValue("Li 明");

  await name.fill("Λι Μινγκ");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Λι Μινγκ" })).toBeVisible();
  expect((await learner.get("/me")).displayName).toBe("Λι Μινγκ");
});

test("signing out offline ends the session once the server answers, and leaves no link for the next", async ({
  school,
  device,
}) => {
  const learner = await school.learner();
  const sessions = () => school.db.selectFrom("sessions").selectAll().where("userId", "=", learner.id).execute();
  await device.signIn(learner.email);
  await button(device.page, "Account").click();
  await device.goOffline();
  await button(device.page, "Sign out").click();
  await expect(device.page).toHaveURL(/sign-in/);
  await device.reopen();
  expect(await sessions()).toHaveLength(2);

  await device.goOnline();
  await expect.poll(sessions).toHaveLength(1);
  await expect.poll(() => device.page.evaluate(() => localStorage.length)).toBe(0);
  await device.signIn(learner.email);
  await button(device.page, "Account").click();
  await button(device.page, "Sign out").click();
  await expect(device.page).toHaveURL(/sign-in/);
  await device.signIn((await school.learner()).email);
  await expect(heading(device.page, "Home")).toBeVisible();
});

test("a new role reaches an open app with the next screen, and an unchanged profile costs a 304", async ({
  school,
  device,
}) => {
  const learner = await school.learner();
  await device.signIn(learner.email);
  await expect(heading(device.page, "Home")).toBeVisible();
  const unchanged = device.page.waitForResponse((reply) => reply.url().endsWith("/me") && reply.status() === 304);
  await device.openTab("Catalog");
  await device.openTab("Progress");
  await unchanged;
  await school.admin.patch(`/admin/users/${learner.id}`, { role: "admin" });
  await device.openTab("Home");
  await expect(tab(device.page, "Admin")).toBeVisible();
});

test("Edit goals puts back nothing that another device saved, and follows the fields left alone", async ({
  school,
  device,
}) => {
  const learner = await school.learner({ displayName: "Old Name", goals: ["Old goal"] });
  const { page } = device;
  await device.signIn(learner.email);
  await button(page, "Edit goals").click();
  await page.getByRole("radio", { name: "Advanced" }).click();
  await learner.patch("/me", { goals: ["New goal", "Another"] });
  await device.goOffline();
  await device.goOnline();
  await expect(box(page, "Goal 2")).toHaveValue("Another");

  await learner.patch("/me", { displayName: "New Name" });
  await button(page, "Save").click();
  await expect(button(page, "New goal")).toBeVisible();
  const expected = { displayName: "New Name", goals: ["New goal", "Another"], level: "advanced" };
  expect(await learner.get("/me")).toMatchObject(expected);
  await button(page, "Edit goals").click();
  await expect(box(page, "Display name")).toHaveValue("New Name");
  await expect(button(page, "Start again")).toHaveCount(0);
});

test("a name typed on Account outlives the end of the session", async ({ school, device }) => {
  const learner = await school.learner();
  const { page } = device;
  await device.signIn(learner.email);
  await button(page, "Account").click();
  await button(page, "Change name").click();
  await box(page, "Display name").fill("Ana Sol");
  await school.db.deleteFrom("sessions").execute();
  await button(page, "Save").click();
  await expect(page).toHaveURL(/sign-in/);

  await device.signIn(learner.email);
  await button(page, "Account").click();
  await button(page, "Change name").click();
  await expect(box(page, "Display name")).toHaveValue("Ana Sol");
});
