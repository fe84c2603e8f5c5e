import {
  giveSmallVersion,
  questions,
  quizLesson,
  uploadUnconverted,
  videoBytes,
  videoLesson,
} from "../../server/testing";
import { enrolledLearner } from "../../tests/support/enrolledLearner";
import { markSoundOnly } from "../../tests/support/soundOnly";
import { button, heading, radio, sheet, shown } from "../steps/controls";
import { ARABIC, flipBit, numberedCues } from "../steps/lectures";
import { downloadProgram, lessonPath, readyVideo, simulationFrame, takeQuiz, watchVideo } from "../steps/lessons";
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

tour("player", async ({ school, device, page, audit, visit, peek }) => {
  const video = { durationSec: 200, seed: 1 };
  const { learner, lessons } = await enrolledLearner(school, [
    videoLesson({ ...video, body: "Read the notice first.", captionTexts: { en: numberedCues(100, 2), ar: ARABIC } }),
    videoLesson({ title: "Audio lesson", captionTexts: { en: numberedCues(4, 2) } }),
    quizLesson({ questions: questions(1), quizSettings: { maxAttempts: 1 } }),
    { type: "video", title: "Recorded on a phone", mediaPath: await uploadUnconverted(school) },
  ]);
  const [lecture, audio, quiz, unconverted] = lessons;
  await markSoundOnly(school, audio);
  await device.signIn(learner.email);
  await device.open(lessonPath(unconverted));
  await audit(shown(page, "This lesson is still being prepared"));
  await school.admin.delete(`/admin/lessons/${unconverted.id}`);

  const { smallFile } = await giveSmallVersion(school, lecture, { sizeBytes: 9_500, ...video, seed: 2 });
  await device.open(lessonPath(lecture));
  await watchVideo(page, { toSec: 3 });
  await audit(button(page, /^Jump to/));
  await peek(button(page, /^Speed/));
  await peek(button(page, /^Video quality/));
  await visit(button(page, /^Captions/), sheet(page));
  await visit(radio(page, "العربية"), button(page, "Captions: العربية"));

  await device.open(lessonPath(audio));
  await audit(page.getByRole("toolbar", { name: "Transcript" }));
  await device.open(lessonPath(quiz));
  await takeQuiz(page, quiz.questions, 0);
  await audit(shown(page, /The quiz is locked/));

  await downloadProgram(device, lecture);
  await school.admin.patch(`/admin/lessons/${lecture.id}`, { body: "Read the new notice first." });
  await device.open(lessonPath(lecture));
  await audit(shown(page, /The school has changed this lesson/));
  await device.goOffline();
  await flipBit(device, smallFile, videoBytes(video).indexOf("stco"));
  for (const captions of lecture.captions) await flipBit(device, captions, 20);
  await device.open(lessonPath(lecture));
  await shown(page, "The captions could not be read").waitFor();
  await audit(shown(page, "This download is damaged"));
});
