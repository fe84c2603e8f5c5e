import { randomUUID } from "node:crypto";
import { caseStudyLesson, createProgram, enroll, questions, quizLesson } from "../../server/testing";

/** A learner who failed the quiz's only attempt on one device, passed on another, and began a reflection. */
export async function halfwayLearner(school) {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [quizLesson({ questions: questions(2), quizSettings: { maxAttempts: 1 } }), caseStudyLesson()],
  });
  const [quiz, study] = lessons;
  const phone = await school.learner({ displayName: "Registry clerk" });
  const tablet = await school.signIn(phone.email);
  await enroll(phone, program.id);
  school.advance(1);

  const at = new Date().toISOString();
  const attempt = (answers) => ({ id: randomUUID(), lessonId: quiz.id, lessonVersion: quiz.version, answers, at });
  const reflections = [{ text: "<b>Declare</b> it early.", seen: { [phone.deviceId]: 1 } }];
  const begun = {
    lessonId: study.id,
    state: "inProgress",
    positionSec: 0,
    timeSpentSec: 120,
    updatedAt: at,
    reflections,
  };
  await phone.put("/progress", { progress: [begun], attempts: [attempt([[1], [1]])] });
  await tablet.put("/progress", { progress: [], attempts: [attempt([[0], [0]])] });
  return { program, learner: phone };
}
