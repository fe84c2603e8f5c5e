import { releasedWeb } from "../../scripts/lib/releasedWeb";
import { caseStudyLesson, createProgram, enroll, quizLesson, startSchool, videoLesson } from "../../server/testing";
import { courseLesson, scormZip } from "../../server/testing/courses";
import { expectOnServer } from "../steps/enrolled";
import { downloadProgram } from "../steps/journey";
import { lessonPath, markComplete, takeQuiz, writeReflection } from "../steps/lessons";
import { Device, expect, test } from "../support";

test("a web app of release 0.1.0 that is still cached downloads, learns offline and syncs", async ({
  context,
  page,
}) => {
  // The first run builds that release.
  test.setTimeout(600_000);
  const school = await startSchool({}, { webDir: await releasedWeb() });
  const course = courseLesson(scormZip("1.2", { "index.html": "<p>Hello", "data.json": "{", "empty.css": "" }));
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [quizLesson(), caseStudyLesson(), videoLesson(), course],
  });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const [quiz, study] = lessons;

  const device = new Device(context, page, school, school.url);
  await downloadProgram(device, learner, program);
  await device.goOffline();
  await device.reopen(lessonPath(quiz));
  await takeQuiz(device.page, quiz.questions);
  await markComplete(device.page);
  await device.reopen(lessonPath(study));
  await writeReflection(device.page);
  await markComplete(device.page);

  await device.goOnline();
  for (const lesson of [quiz, study]) await expectOnServer(learner, lesson, { state: "completed" });
  expect(device.crashes).toEqual([]);
  await school.close();
});
