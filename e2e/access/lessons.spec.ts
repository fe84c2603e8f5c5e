import { button, heading, sheet, shown } from "../steps/controls";
import { lessonPath, readyVideo, simulationFrame, takeQuiz } from "../steps/lessons";
import { signInEnrolled, tour } from "./tour";

tour("lessons", async (walk) => {
  const { school, device, page, audit, visit, peek } = walk;
  const { learner, lessons } = await signInEnrolled(walk);
  const [, quiz, simulation, study] = lessons;
  await audit(button(page, /^Continue/));
  await button(page, /^Continue/).click();
  await readyVideo(page);
  await visit(button(page, "Mark complete"), shown(page, /of the 90 % needed/));

  await device.open(lessonPath(quiz));
  await audit(button(page, "Next"));
  for (let turn = 1; turn < quiz.questions.length; turn += 1) await button(page, "Next").click();
  await visit(button(page, "Submit"), sheet(page));
  await visit(button(page, "Submit anyway"), heading(page, "Failed"));
  await button(page, "Retry").click();
  await takeQuiz(page, quiz.questions);
  await audit(heading(page, "Passed"));

  await device.open(lessonPath(simulation));
  await audit(simulationFrame(page).getByRole("button"));

  const updatedAt = new Date().toISOString();
  for (const text of ["Written on the train.", "Written at my desk."]) {
    const other = await school.signIn(learner.email);
    const reflections = [{ text, seen: { [other.deviceId]: 1 } }];
    const begun = { lessonId: study.id, state: "inProgress", positionSec: 0, timeSpentSec: 60, updatedAt, reflections };
    await other.put("/progress", { progress: [begun], attempts: [] });
  }
  await device.open(lessonPath(study));
  await audit(button(page, "Discard this text"));
  await peek(button(page, "Discard this text"));
});
