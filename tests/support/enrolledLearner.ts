import {
  caseStudyLesson,
  createProgram,
  enroll,
  questions,
  quizLesson,
  simulationLesson,
  videoLesson,
} from "../../server/testing";

const allFourTypes = () => [
  videoLesson({ durationSec: 20, sizeBytes: 2_500_000 }),
  quizLesson({ questions: questions(2) }),
  simulationLesson(),
  caseStudyLesson(),
];

/** A new program, authored through the API, and a new learner who is enrolled in it. */
export async function enrolledLearner(school, lessons = allFourTypes()) {
  const published = await createProgram(school.admin, { lessons });
  const learner = await school.learner();
  await enroll(learner, published.program.id);
  return { ...published, learner };
}
