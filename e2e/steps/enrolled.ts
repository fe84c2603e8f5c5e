import { enrolledLearner } from "../../tests/support/enrolledLearner";
import { expect } from "../support";
import { lessonPath } from "./lessons";

/** Signs a newly enrolled learner in on `device`, and opens the program's first lesson. */
export async function openFirstLesson(school, device, lessons) {
  const enrolled = await enrolledLearner(school, lessons);
  await device.signIn(enrolled.learner.email);
  await device.open(lessonPath(enrolled.lessons[0]));
  return enrolled;
}

/** Waits until the server holds this of the lesson's progress. */
export async function expectOnServer(learner, lesson, fields) {
  const row = async () => (await learner.get("/progress")).progress.find(({ lessonId }) => lessonId === lesson.id);
  await expect.poll(row, { timeout: 45_000 }).toMatchObject(fields);
}
