import { readFile } from "node:fs/promises";
import { createProgram, questions, quizLesson } from "../server/testing";
import { chooseFile, confirm, openAsAdmin, save } from "./steps/admin";
import { box, button, radio, row, sheet, shown } from "./steps/controls";
import { expect, test } from "./support";

const BANK = `${Array.from({ length: 20 }, (_, index) => `Rule ${index + 1}? {=Yes ~No ####See article ${index + 1}.}`).join("\r\n\r\n")}

::Deadline::How many days? {#30}`;

async function openQuiz(device, school, count = 1) {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [quizLesson({ questions: questions(count) })],
  });
  const page = await openAsAdmin(device, school, `/manage/lesson/${program.id}/${lessons[0].id}`);
  await button(page, "Import questions").waitFor();
  return { page, saved: async () => (await school.admin.get(`/lessons/${lessons[0].id}`)).questions };
}

/** `inSystem` is the tap that the page never sees: on the file in the picker, or on Paste. */
for (const [how, inSystem, bringIn] of [
  ["a file", 1, (page) => chooseFile(page, "Choose file", "bank.txt", BANK)],
  [
    "pasted text",
    1,
    async (page) => {
      await box(page, "Or paste the questions").click();
      await page.keyboard.insertText(BANK);
      await button(sheet(page), "Preview").click();
    },
  ],
]) {
  test(`20 questions from ${how} are saved in at most 6 taps, and the skipped one is named`, async ({
    school,
    device,
  }) => {
    const { page, saved } = await openQuiz(device, school);
    await page.evaluate(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
    await button(page, "Import questions").click();
    await bringIn(page);
    await expect(sheet(page)).toContainText("DeadlineIt asks for a number.");
    await confirm(page, "Add 20 questions");
    await save(page);

    expect((await page.evaluate(() => window.taps)) + inSystem).toBeLessThanOrEqual(6);
    expect(await saved()).toHaveLength(21);
    expect((await saved())[20]).toMatchObject({ text: "Rule 20?", correct: [0], explanation: "See article 20." });
  });
}

test("a refused bank says why, and one that overfills the quiz or repeats it names what is left out", async ({
  school,
  device,
}) => {
  const { page } = await openQuiz(device, school, 198);
  await button(page, "Import questions").click();
  await chooseFile(page, "Choose file", "bank.txt", Buffer.from("Décision? {T}", "latin1"));
  await expect(sheet(page)).toContainText("not in the UTF-8 encoding");
  await chooseFile(page, "Choose file", "bank.txt", "Question 1?{=Right ~Wrong}\n\nA?{T}\n\nB?{T}\n\nC?{F}");
  await expect(sheet(page)).toContainText("Question 1?This quiz already has it.C?A quiz holds at most 200 questions.");
  await confirm(page, "Add 2 questions");
  await expect(button(page, "Import questions")).toBeDisabled();
});

test("added learners reach an open app and Onboarding, also when the first reply is lost", async ({
  school,
  device,
  newDevice,
}) => {
  const { program } = await createProgram(school.admin, { title: "Ethics" });
  const known = await school.learner();
  const open = await newDevice();
  await open.signIn(known.email);
  await expect(shown(open.page, /Pick a program to start/)).toBeVisible();

  const page = await openAsAdmin(device, school, `/manage/learners/${program.id}`);
  await button(page, "Add learners").click();
  await box(page, "Or paste the list").fill(`New Colleague <new@example.org>; ${known.email}\nwrong@example`);
  await button(sheet(page), "Preview").click();
  await expect(sheet(page)).toContainText("Line 2: wrong@exampleThis is not one valid e-mail address.");
  await page.route("**/learners", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Add 2 learners").click();
  await expect(sheet(page)).toContainText("Trying again adds nobody twice.");
  await confirm(page, "Add 2 learners");
  await expect(shown(page, "Everyone on the list who can be enrolled is enrolled.")).toBeVisible();
  await expect(shown(page, "new@example.org")).toBeVisible();

  await open.openTab("Progress");
  await expect(shown(open.page, "Ethics").first()).toBeVisible();
  const first = await newDevice();
  await first.signIn("new@example.org");
  await expect(first.page).toHaveURL(/onboarding/);
  await expect(first.page.getByRole("textbox").first()).toHaveValue("New Colleague");
});

test("both reports are saved as CSV files, and say so when there is no connection", async ({ school, device }) => {
  const { program } = await createProgram(school.admin, { title: "Ethics" });
  await school.admin.post(`/admin/programs/${program.id}/learners`, { text: "Zofia Żak <a@example.org>" });
  const page = await openAsAdmin(device, school);
  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
    return `${file.suggestedFilename()} ${await readFile(await file.path(), "utf8")}`;
  }
  await radio(page, "Enrollments").click();
  expect(await download("Download school report")).toMatch(/\.csv \ufeffProgram,.*\r\nEthics,Zofia Żak,a@example.org/);
  await row(page, "Ethics").click();
  expect(await download("Download report")).toMatch(/^Ethics\.csv \ufeffName,.*\r\nZofia Żak,a@example.org/);
  await device.context.setOffline(true);
  await button(page, "Download report").click();
  await expect(shown(page, "The report was not downloaded")).toBeVisible();
});
