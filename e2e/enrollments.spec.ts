import { enroll } from "../server/testing";
import { confirm, openAsAdmin } from "./steps/admin";
import { box, button, radio, row, sheet, shown } from "./steps/controls";
import { halfwayLearner } from "./steps/halfwayLearner";
import { expect, test } from "./support";

test("Enrollments shows progress, quiz results and reflections, and issues a certificate by hand", async ({
  school,
  device,
}) => {
  const { program, learner } = await halfwayLearner(school);
  const classmate = await school.signIn("zone-office@example.org");
  await enroll(classmate, program.id);

  const page = await openAsAdmin(device, school);
  await radio(page, "Enrollments").click();
  await row(page, program.title).click();
  await expect(shown(page, classmate.email)).toBeVisible();
  await box(page, "Find by e-mail address").fill("Learner-");
  await expect(shown(page, classmate.email)).toHaveCount(0);
  await expect(row(page, "Registry clerk")).toContainText("50 %");
  await row(page, "Registry clerk").click();

  for (const text of [
    "Not passed",
    /^Passed$/,
    /^Over the limit$/,
    "<b>Declare</b> it early.",
    "In progress · 2 min",
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, "Issue certificate").click();
  await confirm(page, "Issue certificate");
  const [certificate] = (await learner.get("/certificates")).items;
  await expect(shown(page, certificate.serial)).toBeVisible();
  expect((await learner.get("/progress")).enrollments).toMatchObject([{ status: "active", percent: 50 }]);
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Open PDF").click()]);
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
});

test("deleting a lesson first says how many enrollments that completes", async ({ school, device }) => {
  const { program, learner } = await halfwayLearner(school);
  const page = await openAsAdmin(device, school, `/manage/program/${program.id}`);
  await button(page, "Delete Quiz lesson").click();
  await expect(sheet(page)).toContainText("This completes no enrollment.");
  await confirm(page, "Cancel");

  await button(page, "Delete Case study lesson").click();
  await expect(sheet(page)).toContainText("This completes 1 enrollment");
  await confirm(page, "Delete");
  await expect(row(page, "Case study lesson")).toHaveCount(0);
  expect((await learner.get("/progress")).enrollments).toMatchObject([{ status: "completed" }]);
});

test("an administrator appoints a moderator, who gets the Admin tab and loses it on stepping down", async ({
  school,
  device,
  newDevice,
}) => {
  const user = await school.learner({ displayName: "Course office" });
  const page = await openAsAdmin(device, school, "/manage/people");
  await box(page, "Find by e-mail address").fill(user.email);
  await row(page, "Course office").click();
  await page.getByRole("radio", { name: /^Administrator and moderator/ }).click();
  await button(page, "Save").click();
  await expect(button(page, "Save")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(row(page, "Course office")).toContainText("Administrator and moderator");

  const theirs = await newDevice();
  await theirs.signIn(user.email);
  await theirs.openTab("Admin");
  await radio(theirs.page, "School").click();
  await row(theirs.page, "People").click();
  await row(theirs.page, "Course office").click();
  await theirs.page.getByRole("radio", { name: /^Learner/ }).click();
  await button(theirs.page, "Save").click();
  await expect(shown(theirs.page, "This part of the app is for")).toBeVisible();
  expect(await user.get("/me")).toMatchObject({ role: "learner", isModerator: false });
});
