import { caseStudyLesson, createProgram, enroll, questions, quizLesson } from "../server/testing";
import { chooseFile, confirm, openAsAdmin, save, startLesson, upload } from "./steps/admin";
import { box, button, radio, row, sheet, shown } from "./steps/controls";
import { expect, test } from "./support";

async function openProgram(school, device, lessons = [quizLesson({ questions: questions(2) })]) {
  const authored = await createProgram(school.admin, { lessons });
  const { id } = authored.program;
  const page = await openAsAdmin(device, school, `/manage/program/${id}`);
  return { ...authored, page, read: () => school.admin.get(`/admin/programs/${id}`) };
}

/** The next change reaches the server, and its reply does not come back. */
async function saveUnheard(page) {
  let lost = false;
  await page.context().route("**/admin/**", async (route) => {
    if (lost || route.request().method() === "GET") return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await button(page, "Save").click();
  await expect(shown(page, "Not saved")).toBeVisible();
}

async function addQuestion(page, text) {
  await button(page, "Add question").click();
  await radio(page, "True/false").click();
  await box(page, "Question").fill(text);
  await radio(page, "True").click();
}

test("saving again after a lost reply makes no second lesson, also with other text and after a reload", async ({
  school,
  device,
}) => {
  const { page, read } = await openProgram(school, device);
  page.on("dialog", (question) => question.accept());
  await startLesson(page, "Case study", "A gfit");
  await box(page, "Case text").fill("What do you do?");
  await saveUnheard(page);
  await page.reload();
  await expect(box(page, "Case text")).toHaveValue("What do you do?");
  await box(page, "Title").fill("A gift");
  await save(page);
  expect((await read()).lessons).toMatchObject([{ type: "quiz" }, { title: "A gift", body: "What do you do?" }]);

  await startLesson(page, "Case study", "Another");
  await expect(box(page, "Case text")).toHaveValue("");
});

test("the second of two editors is told, and nothing of either is lost", async ({ school, device }) => {
  const { page, lessons, read } = await openProgram(school, device);
  await row(page, "Quiz lesson").click();
  await box(page, "Title").fill("My title");
  await box(page, "Attempts allowed").fill("5");
  await addQuestion(page, "Mine?");
  await confirm(page, "Done");
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { title: "Their title", questions: questions(3) });

  await button(page, "Save").click();
  await expect(shown(page, "Someone else changed this")).toBeVisible();
  await expect(shown(page, "Their title")).toBeInViewport();
  await expect(box(page, "Title")).toHaveValue("My title");
  expect((await read()).lessons).toMatchObject([{ title: "Their title", quizSettings: { maxAttempts: 3 } }]);

  await button(page, "Use theirs: Title").click();
  await save(page);
  expect((await read()).lessons).toMatchObject([
    {
      title: "Their title",
      quizSettings: { maxAttempts: 5 },
      questions: ["Question 1?", "Question 2?", "Question 3?", "Mine?"].map((text) => ({ text })),
    },
  ]);
});

test("Reorder saves nothing over a colleague's new lesson, and then saves all", async ({ school, device }) => {
  const plans = ["One", "Two"].map((title) => caseStudyLesson({ title, attachments: {} }));
  const { page, program, modules, read } = await openProgram(school, device, plans);
  const titles = async () => {
    const saved = await read();
    return [...saved.modules, ...saved.lessons].map(({ title }) => title);
  };
  await school.admin.post(`/admin/programs/${program.id}/modules`, { title: "Second module" });
  await button(page, "Reorder").click();
  await button(page, "Move Second module up").click();
  await button(page, "Move Two up").click();
  await school.admin.post(`/admin/modules/${modules[0].id}/lessons`, quizLesson({ title: "Three" }));

  await button(page, "Save").click();
  await expect(shown(page, "Someone else changed this program")).toBeVisible();
  expect(await titles()).toEqual(["First module", "Second module", "One", "Two", "Three"]);
  await save(page);
  expect(await titles()).toEqual(["Second module", "First module", "Two", "One", "Three"]);
});

test("a question survives the browser's Back, a reload and an expired session", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  page.on("dialog", (question) => question.accept());
  await row(page, "Quiz lesson").click();
  await addQuestion(page, "Half a question");
  await page.evaluate(() => history.back());
  await button(sheet(page), "Keep editing").click();
  await expect(box(page, "Question")).toHaveValue("Half a question");

  await page.reload();
  await expect(box(page, "Question")).toHaveValue("Half a question");
  await expect(radio(page, "True")).toBeChecked();
  await confirm(page, "Done");

  const address = new URL(page.url()).pathname;
  await school.db.deleteFrom("sessions").where("userId", "=", school.admin.id).execute();
  await button(page, "Save").click();
  await expect(box(page, "E-mail")).toBeVisible();
  await openAsAdmin(device, school, address);
  await expect(shown(page, "This is what you typed earlier")).toBeVisible();
  await save(page);
  await row(page, "Quiz lesson").click();
  await expect(shown(page, "Half a question")).toBeVisible();
  await expect(shown(page, "This is what you typed earlier")).toHaveCount(0);
});

test("text that was discarded or started again does not come back", async ({ school, device }) => {
  const { page, program } = await openProgram(school, device);
  page.on("dialog", (question) => question.accept());
  await button(page, "Add module").click();
  await box(page, "Title").fill("Given up");
  await button(page, "Close").click();
  await confirm(page, "Discard");
  await button(page, "Add module").click();
  await expect(box(page, "Title")).toHaveValue("");
  await confirm(page, "Close");

  await button(page, "Edit details").click();
  await box(page, "Title").fill("Given up");
  await button(page, "Back").click();
  await confirm(page, "Keep editing");
  await page.reload();
  await button(page, "Start again").click();
  await expect(box(page, "Title")).toHaveValue(program.title);
  await button(page, "Back").click();
  await button(page, "Edit details").click();
  await expect(box(page, "Title")).toHaveValue(program.title);
});

test("a case study takes a CSV file, and its refusal names only what can be attached", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  await startLesson(page, "Case study", "The bids");
  await upload(page, "Add attachment", "bids.csv", "bidder,price\nAlfa,10\n");
  await chooseFile(page, "Add attachment", "tool.exe", Buffer.from([0x4d, 0x5a, 0, 1, 2, 3]));
  await expect(page.getByRole("alert")).toContainText(/tool.exe cannot be attached.*CSV/);
  await expect(page.getByRole("alert")).not.toContainText(/video|simulation/i);
});

test("an administrator sees when a learner finished, when that arrived, and the mark that applied", async ({
  school,
  device,
}) => {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [quizLesson({ questions: questions(1) })],
  });
  const learner = await school.learner();
  const { id } = await enroll(learner, program.id);
  const at = new Date().toISOString();
  school.advance(3 * 86_400_000);
  const attempt = { id: crypto.randomUUID(), lessonId: lessons[0].id, lessonVersion: 1, answers: [[0]], at };
  await learner.put("/progress", { progress: [], attempts: [attempt] });
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { quizSettings: { passPercent: 40 } });
  const record = await school.admin.get(`/admin/enrollments/${id}`);
  expect(Date.parse(record.completionReceivedAt) - Date.parse(record.completedAt)).toBeGreaterThan(2 * 86_400_000);

  const page = await openAsAdmin(device, school, `/manage/enrollment/${id}`);
  for (const text of [/^Finished$/, "Reached the server", "Pass mark 70 %"])
    await expect(shown(page, text)).toBeVisible();
});
