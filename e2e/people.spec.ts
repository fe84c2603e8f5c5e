import { caseStudyLesson, createProgram, enroll } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { confirm, openAsAdmin } from "./steps/admin";
import { box, button, checkbox, radio, row, sheet, shown } from "./steps/controls";
import { downloadProgram, learnAllOffline, openedFile } from "./steps/journey";
import { REFLECTION } from "./steps/lessons";
import { expect, test } from "./support";

test("a stranger is told whom to ask, and once added meets Onboarding with her name filled in", async ({
  school,
  device,
  newDevice,
}) => {
  // Codes go on being printed, where the test reads them.
  school.server.school.settings.SMTP_URL = "smtp://127.0.0.1";
  await school.admin.patch("/admin/school", { contact: "office@example.org" });
  const hers = await newDevice();
  await hers.open();
  await box(hers.page, "E-mail").fill("clerk@example.org");
  await button(hers.page, "Send code").click();
  await expect(shown(hers.page, "ask to be added: office@example.org")).toBeVisible();

  const page = await openAsAdmin(device, school, "/manage/people");
  await button(page, "Add person").click();
  await box(sheet(page), "E-mail").fill("clrek@example.org");
  await box(page, "Name").fill("Régistry clerk");
  await confirm(page, "Save");
  await expect(shown(page, "has not signed in yet")).toBeVisible();
  await button(page, "Edit details").click();
  await box(sheet(page), "E-mail").fill(school.admin.email);
  await button(sheet(page), "Save").click();
  await expect(sheet(page)).toContainText("Another account has this address.");
  await box(sheet(page), "E-mail").fill("Clerk@example.org");
  await confirm(page, "Save");

  await hers.signIn("clerk@example.org");
  await expect(hers.page).toHaveURL(/onboarding/);
  await expect(hers.page.getByRole("textbox").first()).toHaveValue("Régistry clerk");
  await checkbox(hers.page, "Integrity").click();
  await button(hers.page, "Continue").click();
  await button(hers.page, "Save").click();
  await expect(hers.page).not.toHaveURL(/onboarding/);

  await button(page, "Back").click();
  await box(page, "Find by e-mail address").fill("GISTRY");
  await expect(row(page, "Administrator")).toHaveCount(0);
  await row(page, "Régistry clerk").click();
  await button(page, "Delete account").click();
  await confirm(page, "Delete for good");
  await expect(shown(page, "Nobody found")).toBeVisible();
  await device.open("/manage/activity");
  for (const text of ["Deleted an account", "Changed the e-mail address of Former user", "settings: Contact"]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test("a suspended learner is told so, and the work that she did offline arrives when she is let back in", async ({
  school,
  device,
  newDevice,
}) => {
  const { program, lessons } = await createProgram(school.admin, { hours: 2.5, lessons: [caseStudyLesson()] });
  const learner = await school.learner({ displayName: "Registry clerk" });
  const enrollment = await enroll(learner, program.id);
  const percent = async () => (await school.admin.get(`/admin/enrollments/${enrollment.id}`)).percent;
  await downloadProgram(device, learner, program);
  await learnAllOffline(device, lessons);
  await device.reopen("/my-progress");
  await expect(shown(device.page, "Earned this year").locator("..")).toContainText("2.5 hours");

  const page = await openAsAdmin(await newDevice(), school, `/manage/person/${learner.id}`);
  await button(page, "Suspend").click();
  await confirm(page, "Suspend");
  await device.goOnline();
  await expect(device.page.getByRole("status").filter({ hasText: "This account is suspended." })).toContainText(
    "unsent work stay",
  );
  await device.reopen();
  await box(device.page, "E-mail").fill(learner.email);
  await button(device.page, "Send code").click();
  await expect(shown(device.page, "This account is suspended.")).toBeVisible();
  expect(await percent()).toBe(0);

  await button(page, "Let back in").click();
  await confirm(page, "Let back in");
  await device.signIn(learner.email);
  await expect.poll(percent).toBe(100);
  await device.open("/account");
  const data = JSON.parse(await openedFile(device.page, "Download my data"));
  expect(data).toMatchObject({
    lessonProgress: [{ reflections: [{ text: REFLECTION }] }],
    certificates: [{ hours: 2.5 }],
  });
});

test("Enrollments counts and filters its learners, and one who is removed loses the program", async ({
  school,
  device,
  newDevice,
}) => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson(), caseStudyLesson()] });
  const people = {};
  for (const [displayName, organisation, done] of [
    ["Auditor", "Treasury", 2],
    ["Cashier", "Treasury", 1],
    ["Inspector", "Customs", 0],
  ]) {
    const learner = (people[displayName] = await school.learner({ displayName }));
    await school.admin.patch(`/admin/users/${learner.id}`, { organisation });
    await enroll(learner, program.id);
    await completeLessons(learner, lessons.slice(0, done));
  }
  const hers = await newDevice();
  await hers.signIn(people.Cashier.email);
  await hers.openTab("Progress");
  await expect(shown(hers.page, "1 lesson completed")).toBeVisible();

  const page = await openAsAdmin(device, school, `/manage/learners/${program.id}`);
  await expect(radio(page, "All (3)")).toBeChecked();
  await button(page, "All organisations").click();
  await radio(sheet(page), "Treasury").click();
  await radio(page, "Not finished (1)").click();
  await expect(button(page, /^(Auditor|Cashier|Inspector)/)).toHaveText([/Cashier/]);

  await row(page, "Cashier").click();
  await button(page, "Remove from program").click();
  await confirm(page, "Remove from program");
  await button(page, "Back").click();
  await expect(radio(page, "Not finished (0)")).toBeChecked();
  await hers.reopen("/my-progress");
  await expect(shown(hers.page, "No progress yet")).toBeVisible();
});
