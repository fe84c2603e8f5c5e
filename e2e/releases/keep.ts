import { mkdir, writeFile } from "node:fs/promises";
import manifest from "../../package.json" with { type: "json" };
import { backUp } from "../../server/backup";
import {
  caseStudyLesson,
  createProgram,
  enroll,
  fixture,
  questions,
  quizLesson,
  simulationLesson,
  videoLesson,
} from "../../server/testing";
import { completeLessons } from "../../server/testing/learning";
import { expectOnServer } from "../steps/enrolled";
import { downloadProgram } from "../steps/journey";
import { answerQuestion, lessonPath, REFLECTION, takeQuiz, watchVideo, writeReflection } from "../steps/lessons";
import { Device, expect, PHONE, test } from "../support";
import { browserReaching, ORIGIN } from "./origin";

const FOLDER = `e2e/releases/${manifest.version}`;
const NEXT_WEEK = new Date(Date.now() + 7 * 86_400_000).toISOString();

async function furnish(school) {
  const { admin } = school;
  const learner = await school.learner({ displayName: "Εκπαιδευόμενος", goals: ["Run a tender"] });
  const begun = await createProgram(admin, {
    title: "Begun program",
    lessons: [
      videoLesson({ durationSec: 20 }),
      quizLesson({ questions: questions(2) }),
      simulationLesson(),
      caseStudyLesson(),
    ],
  });
  const finished = await createProgram(admin, { lessons: [quizLesson(), caseStudyLesson({ attachments: {} })] });
  await enroll(learner, begun.program.id);
  await enroll(learner, finished.program.id);
  await completeLessons(learner, finished.lessons, REFLECTION);
  await admin.patch(`/admin/lessons/${finished.lessons[0].id}`, { title: "Quiz, second version" });
  await admin.post(`/admin/programs/${begun.program.id}/assignments`, { title: "Hand in", dueAt: NEXT_WEEK });
  await admin.post("/admin/events", { title: "Open day", startsAt: NEXT_WEEK, areaIds: ["procurement"] });

  const [forum] = (await learner.get("/forums")).items;
  const picture = await learner.upload(fixture("picture.png"), "picture.png", "forum");
  const thread = await learner.post(`/forums/${forum.id}/threads`, {
    title: "Q",
    body: "?",
    attachmentPath: picture.path,
  });
  await admin.post(`/threads/${thread.id}/posts`, { body: "An answer" });

  const reads = ["/me", "/areas", "/programs", "/agenda", "/progress", "/certificates", "/notifications", "/forums"];
  reads.push(
    `/threads/${thread.id}/posts`,
    ...[begun, finished].map(({ program }) => `/programs/${program.id}/package`),
  );
  return { learner, begun, reads, files: [picture, ...begun.lessons.flatMap((lesson) => lesson.files)] };
}

/** Leaves a synced video, a stored certificate, and an attempt, a half-answered quiz and a reflection that are unsent. */
async function learn(device, learner, { program, lessons: [video, quiz, , caseStudy] }) {
  const { page } = device;
  await downloadProgram(device, learner, program);
  await device.open(lessonPath(video));
  await watchVideo(page, { toSec: 10, rate: 2 });
  await expectOnServer(learner, video, { positionSec: 10 });
  await device.open("/my-progress");
  await page.getByRole("button", { name: /^Download PDF/ }).click();
  await expect(page.getByRole("button", { name: /^Open PDF/ })).toBeVisible();

  await device.goOffline();
  await device.open(lessonPath(quiz));
  await takeQuiz(page, quiz.questions, 1);
  await page.getByRole("button", { name: "Retry" }).click();
  await answerQuestion(page, quiz.questions[0]);
  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByText("Question 2 of 2")).toBeVisible();
  await device.open(lessonPath(caseStudy));
  await writeReflection(page);
  await device.open("/");
}

test(`keep what release ${manifest.version} stores`, async ({ school }) => {
  await mkdir(FOLDER);
  const { learner, begun, reads, files } = await furnish(school);
  const browser = await browserReaching(school.server.port);
  const context = await browser.newContext({ viewport: PHONE });
  await learn(new Device(context, await context.newPage(), school, ORIGIN), learner, begun);
  await context.storageState({ path: `${FOLDER}/device.json`, indexedDB: true, opfs: true });
  await browser.close();

  const replies = Object.fromEntries(await Promise.all(reads.map(async (path) => [path, await learner.get(path)])));
  const facts = { keptAt: Date.now(), token: learner.token, lessons: begun.lessons, replies, files };
  await writeFile(`${FOLDER}/facts.json`, JSON.stringify(facts, null, 2));
  await backUp(school.server.school.settings, `${FOLDER}/school`);
});
