import { caseStudyLesson, createProgram, enroll, quizLesson } from "../server/testing";
import { scormZip, zipOf } from "../server/testing/courses";
import { completeLessons } from "../server/testing/learning";
import { addModule, chooseFile, confirm, openAsAdmin, save, startLesson, upload } from "./steps/admin";
import { box, button, row, sheet, shown } from "./steps/controls";
import { closeCourse, seeInCourse } from "./steps/courses";
import { expect, test } from "./support";

test("an administrator is told why a file is no course, then previews and saves a ZIP", async ({ school, device }) => {
  const { program } = await createProgram(school.admin);
  const page = await openAsAdmin(device, school, `/manage/program/${program.id}`);
  const saved = async () => (await school.admin.get(`/admin/programs/${program.id}`)).lessons[1];

  await startLesson(page, "Simulation", "The course");
  await chooseFile(page, "Upload simulation", "index.html", '<html><script src="app.js"></script>');
  await expect(shown(page, "needs other files beside it, such as app.js")).toBeVisible();
  await chooseFile(page, "Upload simulation", "quiz.h5p", zipOf({ "h5p.json": "{}", "content/content.json": "{}" }));
  await expect(shown(page, "This is H5P content")).toBeVisible();
  const members = {
    "index.html": '<h1></h1><script src="app.js"></script>',
    "app.js": 'document.querySelector("h1").append("Tenders")',
  };
  await upload(page, "Upload simulation", "tenders.zip", scormZip("1.2", members));

  await button(page, "Preview").click();
  await button(page, "Open course").click();
  await seeInCourse(page, "Tenders");
  await closeCourse(page);
  await button(page, "Close").last().click();
  await save(page);
  const first = await saved();
  expect(first.course.standard).toBe("scorm12");

  await row(page, "The course").click();
  await expect(shown(page, "tenders.zip")).toBeVisible();
  await box(page, "Title").fill("Fair tenders");
  await save(page);
  expect(await saved()).toMatchObject({ title: "Fair tenders", files: first.files });
});

test("a program is duplicated once, although the first reply is lost", async ({ school, device }) => {
  const { program } = await createProgram(school.admin, { title: "Fair tenders" });
  const page = await openAsAdmin(device, school, `/manage/program/${program.id}`);
  await page.route("**/copy", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(page, "Duplicate").click();
  await button(sheet(page), "Create draft").click();
  await expect(sheet(page).getByRole("alert")).toBeVisible();
  await confirm(page, "Create draft");
  await expect(page.getByRole("heading", { name: "Fair tenders (copy)" })).toBeVisible();
  await expect(row(page, "Case study lesson").filter({ visible: true })).toBeVisible();
  const { items } = await school.admin.get("/admin/programs?q=fair+tenders");
  expect(items.map(({ status }) => status)).toEqual(["draft", "published"]);
});

test("a moved lesson keeps its progress and its download on a learner's open app", async ({
  school,
  device,
  newDevice,
}) => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson(), quizLesson()] });
  const learner = await school.learner();
  await enroll(learner, program.id);
  await completeLessons(learner, [lessons[0]]);
  const phone = await newDevice();
  await phone.signIn(learner.email);
  await phone.open(`/program/${program.id}`);
  await button(phone.page, "Download for offline").click();
  await expect(shown(phone.page, "Available offline")).toBeVisible();

  const page = await openAsAdmin(device, school, `/manage/program/${program.id}`);
  await addModule(page, "Second module");
  await button(page, "Move Case study lesson to another module").click();
  await row(sheet(page), "Second module").click();
  const inNewOrder = /Quiz lesson.*Second module.*Case study lesson/s;
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.locator("body")).toContainText(inNewOrder);

  await phone.goOffline();
  await phone.goOnline();
  await expect(phone.page.locator("body")).toContainText(inNewOrder);
  await expect(shown(phone.page, "Available offline")).toBeVisible();
  await expect(row(phone.page, "Case study lesson")).toHaveAccessibleName(/Completed/);
});
