import type { Page } from "@playwright/test";
import { createProgram, enroll, videoLesson, caseStudyLesson } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { button } from "./steps/controls";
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
