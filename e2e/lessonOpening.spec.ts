import { caseStudyLesson, createProgram, quizLesson, simulationLesson } from "../server/testing";
import { button } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { downloadProgram, lessonPath, reflectionBox, writeReflection } from "./steps/lessons";
import { expect, TABLET, test } from "./support";

test("a lesson's link before enrolling leads to its program", async ({ school, device }) => {
  const { lessons } = await createProgram(school.admin);
  await device.signIn((await school.learner()).email);
  await device.open(lessonPath(lessons[0]));
  await expect(device.page.getByText("Enroll in the program to open this lesson.")).toBeVisible();
  await button(device.page, "See the program").click();
  await expect(button(device.page, "Enroll")).toBeVisible();
});

test("a lesson deleted under an open app leaves the player's outline and its way on", async ({ school, newDevice }) => {
  const device = await newDevice({ viewport: TABLET });
  const titles = ["First", "Second", "Third", "Fourth"];
  const { lessons } = await openFirstLesson(
    school,
    device,
    titles.map((title) => caseStudyLesson({ title })),
  );
  await expect(device.page.getByText("Lesson 1 of 4")).toBeVisible();
  await school.admin.delete(`/admin/lessons/${lessons[2].id}`);
  await device.page.getByRole("navigation", { name: "Lessons" }).getByText("Second").click();
  await expect(device.page.getByText("Lesson 2 of 3")).toBeVisible();
  await writeReflection(device.page);
  await expect(device.page.getByText("Up next: Fourth")).toBeVisible();
});

test("a changed download says so in the player, and Update shows it with her reflection kept", async ({
  school,
  newDevice,
}) => {
  const device = await newDevice({ viewport: TABLET });
  const { lessons } = await openFirstLesson(school, device, [caseStudyLesson({ body: "The old rule." })]);
  await downloadProgram(device, lessons[0]);
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { body: "The new rule." });
  await device.open(lessonPath(lessons[0]));
  await expect(device.page.getByText(/Update available/)).toBeVisible();
  await expect(device.page.getByText("The old rule.")).toBeVisible();
  await writeReflection(device.page, "So far");
  await button(device.page, "Update").click();
  await expect(device.page.getByText("The new rule.")).toBeVisible();
  await expect(device.page.getByText(/Update available/)).toHaveCount(0);
  await expect(reflectionBox(device.page)).toHaveValue("So far");
});

test("lessons of a newer server ask for an update, and the rest of their program works", async ({
  school,
  newDevice,
}) => {
  const device = await newDevice({ viewport: TABLET });
  await device.context.route(/\/(lessons|programs|progress)\b/, async (route) => {
    if (route.request().resourceType() !== "fetch") return route.fallback();
    const response = await route.fetch().catch(() => undefined);
    if (!response) return route.abort();
    const body = (await response.text())
      .replaceAll('"type":"simulation"', '"type":"workshop"')
      .replace(/"kind":"(single|multi|trueFalse)"/g, '"kind":"ordering"');
    await route.fulfill({ response, body });
  });
  const { learner, lessons } = await openFirstLesson(school, device, [
    simulationLesson(),
    quizLesson(),
    caseStudyLesson(),
  ]);
  await downloadProgram(device, lessons[0]);
  await expect(device.page.getByText(/Needs a newer app/)).toBeVisible();
  await device.context.unrouteAll({ behavior: "wait" });
  await device.goOffline();

  await device.reopen(lessonPath(lessons[0]));
  for (const place of ["Lesson 1 of 3", "Lesson 2 of 3"]) {
    await expect(device.page.getByText(place)).toBeVisible();
    await expect(device.page.getByText("Update the app to open this lesson")).toBeVisible();
    await button(device.page, "Next lesson").click();
  }
  await writeReflection(device.page);
  await device.goOnline();
  await expectOnServer(learner, lessons[2], { state: "completed" });
});
