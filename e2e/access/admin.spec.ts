import { attemptAt, upload } from "../../server/progress/progress.testing";
import { quizLesson } from "../../server/testing";
import { enrolledLearner } from "../../tests/support/enrolledLearner";
import { openAsAdmin } from "../steps/admin";
import { button, checkbox, radio, row, sheet, shown } from "../steps/controls";
import { halfwayLearner } from "../steps/halfwayLearner";
import { simulationFrame } from "../steps/lessons";
import { ESSENTIALS, essentials, tour } from "./tour";

tour("builder", async ({ school, device, page, audit, visit, peek }) => {
  await openAsAdmin(device, school);
  await audit(row(page, ESSENTIALS));
  await button(page, "New program").click();
  await visit(button(page, /^(Save|Create)/), shown(page, "Check the marked fields."));
  await button(page, "Back").click();
  await visit(row(page, ESSENTIALS), button(page, "Add module"));
  await peek(radio(page, "Archived"));
  await peek(button(page, "Add module"));
  await peek(button(page, "Add lesson to In practice"));
  await peek(button(page, "Delete Run a tender"), button(page, "Delete"));
  await peek(button(page, "Move Run a tender to another module"));
  await peek(button(page, "Duplicate"));
  await peek(button(page, "Add assignment"));
  await peek(button(page, "Delete Hand in your case study"));
  await visit(button(page, "Edit details"), checkbox(page, "Integrity"));
  await button(page, "Back").click();
  await visit(button(page, "Reorder"), button(page, "Move Run a tender down"));
});

tour("editor", async ({ school, device, page, visit, peek }) => {
  const { program, lessons } = await essentials(school);
  const [video, quiz, simulation, study] = lessons;
  await openAsAdmin(device, school, `/manage/program/${program.id}`);
  for (const [lesson, inPreview] of [
    [video, page.locator("video")],
    [quiz, button(page, "Next")],
    [study, row(sheet(page), "four-orders")],
    [simulation, simulationFrame(page).getByRole("button")],
  ]) {
    await visit(row(page, lesson.title), button(page, "Preview"));
    await peek(button(page, "Preview"), inPreview);
    await button(page, "Back").click();
  }

  await row(page, quiz.title).click();
  await peek(button(page, /^Delete Question 1\b/i));
  await button(page, "Add question").click();
  await visit(button(page, "Done"), shown(page, "Check the marked fields."));
  await sheet(page).getByRole("textbox").first().fill("Who signs?");
  await visit(button(page, "Close"), button(page, "Keep editing"));
});

tour("school", async ({ school, device, page, visit, peek }) => {
  const { program } = await halfwayLearner(school);
  await openAsAdmin(device, school);
  await visit(radio(page, "Enrollments"), row(page, program.title));
  await visit(row(page, program.title), row(page, "Registry clerk"));
  await visit(row(page, "Registry clerk"), button(page, "Issue certificate"));
  await peek(button(page, "Issue certificate"));

  const { learner, lessons } = await enrolledLearner(school, [quizLesson()]);
  const { enrollments } = await upload(learner, [], [attemptAt(lessons[0], 0)]);
  await device.open(`/manage/enrollment/${enrollments[0].id}`);
  await peek(button(page, /^Grant another attempt/));

  await device.open("/manage");
  await visit(radio(page, "School"), row(page, "Events"));
  for (const [name, opener] of [
    ["Events", button(page, "Add event")],
    ["Areas", button(page, "Add area")],
    ["People", button(page, "Add person")],
  ]) {
    await visit(row(page, name), opener);
    await peek(opener);
    await button(page, "Back").click();
  }
});
