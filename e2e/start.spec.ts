import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { createProgram } from "../server/testing";
import { expectPrograms, onboard } from "./steps/discovery";
import { expect, test } from "./support";

test("check 1, fresh install: a new e-mail leads to Onboarding, and Home recommends from the 2 areas", async ({
  school,
  device,
}) => {
  await createProgram(school.admin, { title: "Open tenders", areaIds: ["procurement"] });
  await createProgram(school.admin, { title: "Declaring interests", areaIds: ["integrity"] });
  await createProgram(school.admin, { title: "Leading a unit", areaIds: ["leadership"] });

  await device.signIn("new@example.org");
  await expect(device.page).toHaveURL(/onboarding/);
  await onboard(device.page, { areas: ["Procurement", "Integrity"] });

  await expectPrograms(device.page, ["Declaring interests", "Open tenders", "Leading a unit"]);
});

test("check 2, recommendation ordering: the intermediate program ranks above the beginner one", async ({
  school,
  device,
}) => {
  await device.signIn("new@example.org");
  await onboard(device.page, { areas: ["Procurement"], level: "Intermediate" });
  const draft = await createProgram(school.admin, { title: "Framework deals", level: "intermediate", status: "draft" });
  await createProgram(school.admin, { title: "First purchases", level: "beginner" });
  await device.page.reload();
  await expectPrograms(device.page, ["First purchases"]);

  await school.admin.patch(`/admin/programs/${draft.program.id}`, { status: "published" });
  // Newer than both, so only the level can put the intermediate program first.
  await createProgram(school.admin, { title: "Small orders", level: "beginner" });
  await device.openTab("Catalog");
  await device.openTab("Home");

  await expectPrograms(device.page, ["Framework deals", "Small orders", "First purchases"]);
});

test("check 12, empty state: Home invites a new user to pick a program, and Progress is empty", async ({
  school,
  device,
}) => {
  await device.signIn((await school.learner()).email);
  await expect(device.page.getByText("Pick a program to start.")).toBeVisible();

  await device.openTab("Progress");
  await expect(device.page.getByText("No progress yet")).toBeVisible();
  await expect(device.page.getByTestId("course-card")).toHaveCount(0);
  await expect(device.page.getByRole("tab", { name: "Admin" })).toHaveCount(0);
});

test("a mistyped address or a wrong code is named beside its field, and a pasted code works", async ({
  school,
  device,
}) => {
  const { page } = device;
  await device.open();
  const email = page.getByRole("textbox", { name: "E-mail" });
  await email.fill("clerk@example");
  await email.press("Enter");
  await expect(email).toHaveAccessibleDescription(/Enter an e-mail address/);
  await email.fill(" Clerk@Example.org ");
  await email.press("Enter");

  const code = page.getByRole("textbox", { name: "Code" });
  await expect(code).toBeFocused();
  const right = school.codeFor("clerk@example.org");
  await code.fill(right === "000000" ? "111111" : "000000");
  await code.press("Enter");
  await expect(code).toHaveAccessibleDescription(/That code is not right/);
  await expect(code).toBeFocused();

  await code.fill(`${right.slice(0, 3)} ${right.slice(3)}`);
  await code.press("Enter");
  await expect(page).toHaveURL(/onboarding/);
});

test("an address that the mail server refuses is told so beside its field", async ({ school, device }) => {
  const { email } = await school.learner();
  const mail = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(new Error("No such user")),
  });
  await once(mail.listen(0, "127.0.0.1"), "listening");
  try {
    Object.assign(school.env, { SMTP_URL: `smtp://127.0.0.1:${mail.server.address().port}`, LOG_LEVEL: "silent" });
    await school.restart();
    await device.open();
    const field = device.page.getByRole("textbox", { name: "E-mail" });
    await field.fill(email);
    await field.press("Enter");
    await expect(field).toHaveAccessibleDescription(/mail server refuses this address/);
    await expect(field).toHaveValue(email);
  } finally {
    mail.close();
  }
});

test("a failed sign-in says that she is back online only while she is", async ({ device }) => {
  const { page, context } = device;
  await device.open();
  const field = page.getByRole("textbox", { name: "E-mail" });
  await field.fill("clerk@example.org");
  await context.setOffline(true);
  await field.press("Enter");
  await expect(field).toHaveAccessibleDescription(/needs a connection/);
  await context.setOffline(false);
  await expect(field).toHaveAccessibleDescription(/You are back online/);
  // The first error on screen asked for the icons' font, offline.
  await page.waitForFunction(() => [...document.fonts].some(({ family }) => family.includes("material")));
  await expect(page.getByText(/[\ue000-\uf8ff]/).first()).toBeVisible();
  await context.setOffline(true);
  await expect(field).toHaveAccessibleDescription(/needs a connection/);
});

test("Onboarding needs a printable name and an area, and a refusal loses nothing typed", async ({ device }) => {
  const { page } = device;
  await device.signIn("new@example.org");
  const name = page.getByRole("textbox", { name: "Display name" });
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(name).toHaveAccessibleDescription(/This is required/);
  await expect(page.getByText("Pick at least one area.")).toBeVisible();

  await name.fill("Learner 🦉");
  await page.getByRole("checkbox", { name: "Integrity" }).press("Space");
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("textbox", { name: "Goal 1" }).fill("Audit a grant");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(name).toHaveAccessibleDescription(/🦉/);

  await name.fill("Learner");
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Audit a grant" })).toBeVisible();
  await expect(page.getByText("Beginner · Integrity")).toBeVisible();
});

test("Edit goals keeps to 5 goals of 120 characters, and asks before dropping changes", async ({ school, device }) => {
  const learner = await school.learner({ goals: ["One", "Two", "Three", "Four"] });
  const { page } = device;
  await device.signIn(learner.email);
  await page.getByRole("button", { name: "Edit goals" }).click();
  await page.getByRole("button", { name: "Add a goal" }).click();
  await expect(page.getByRole("button", { name: "Add a goal" })).toBeHidden();

  const fifth = page.getByRole("textbox", { name: "Goal 5" });
  await fifth.fill("x".repeat(121));
  await page.getByRole("button", { name: "Save" }).click();
  await expect(fifth).toHaveAccessibleDescription(/at most 120 characters/);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await fifth.fill("Five");
  await page.getByRole("button", { name: "Remove goal 2" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Five" })).toBeVisible();
  expect((await learner.get("/me")).goals).toEqual(["One", "Three", "Four", "Five"]);
});

test("a link leads to its program through Sign-in and Onboarding, and a reload on the way loses nothing", async ({
  school,
  device,
}) => {
  const { program } = await createProgram(school.admin, { title: "Open tenders" });
  const { page } = device;
  await device.open(`/program/${program.id}`);
  await page.getByRole("textbox", { name: "E-mail" }).fill("Ana Sol <ana@example.org>");
  await page.getByRole("button", { name: "Send code" }).click();
  const code = page.getByRole("textbox", { name: "Code" });
  await code.waitFor();
  await page.reload();
  await code.fill(`\u200b${school.codeFor("ana@example.org")}.`);
  await code.press("Enter");

  await page.getByRole("textbox", { name: "Display name" }).fill("Ana Sol");
  await page.getByRole("checkbox", { name: "Integrity" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("textbox", { name: "Goal 1" }).fill("Audit a grant");
  await page.getByRole("button", { name: "Back" }).click();
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Display name" })).toHaveValue("Ana Sol");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("textbox", { name: "Goal 1" })).toHaveValue("Audit a grant");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Open tenders" })).toBeVisible();
});
