import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addLesson, caseStudyLesson, createProgram } from "../testing";
import { addInterestedLearners } from "../testing/crowd";
import { withSchool } from "../testing/suite";
import { eventually } from "../../tests/forums/support";
import { recountRound } from "../jobs/recounts";
import { RECOUNT_BATCH } from "./recounts";
import { saveProgress } from "./upload";

const CROWD = 2 * RECOUNT_BATCH + 30;
const reading = caseStudyLesson({ attachments: {} });
let school, lessons;

// Everyone has completed the first of two lessons.
withSchool("each", async (started) => {
  school = started;
  await school.server.scheduler.stop();
  ({ lessons } = await createProgram(school.admin, { lessons: [reading, reading] }));
  const { id: lessonId, programId } = lessons[0];
  const userIds = await addInterestedLearners(school.db, "integrity", CROWD);
  const halfway = { programId, status: "active", percent: 50, startedAt: 0 };
  const enrollments = userIds.map((userId) => ({ id: randomUUID(), userId, email: userId, ...halfway }));
  await school.db.insertInto("enrollments").values(enrollments).execute();
  const work = { state: "completed", positionSec: 0, timeSpentSec: 1, watched: "{}", reflections: "[]" };
  const updatedAt = Date.now();
  await saveProgress(
    school.db,
    userIds.map((userId) => ({ userId, lessonId, programId, updatedAt, ...work })),
  );
});

const percents = () =>
  school.db
    .selectFrom("enrollments")
    .select(({ fn }) => ["percent", fn.countAll().as("learners")])
    .groupBy("percent")
    .orderBy("percent")
    .execute();

test("deleting a lesson of a crowded program counts one batch, and the rest complete after a restart", async () => {
  expect(await school.admin.get(`/admin/lessons/${lessons[1].id}/removal`)).toEqual({ completes: CROWD });
  await school.admin.delete(`/admin/lessons/${lessons[1].id}`);
  expect(await percents()).toEqual([
    { percent: 50, learners: CROWD - RECOUNT_BATCH },
    { percent: 100, learners: RECOUNT_BATCH },
  ]);

  await school.restart();
  await eventually(() => school.db.selectFrom("recounts").selectAll().execute()).toEqual([]);
  expect(await percents()).toEqual([{ percent: 100, learners: CROWD }]);
  expect(await school.db.selectFrom("certificates").select("id").execute()).toHaveLength(CROWD);
});

test("an edit in mid-recount starts it again, and racing schedulers skip nobody", async () => {
  const recountAll = async () => {
    while (await recountRound(school.server.school));
  };
  await addLesson(school.admin, lessons[0].moduleId, reading);
  await recountRound(school.server.school);
  await addLesson(school.admin, lessons[0].moduleId, reading);
  await Promise.all([recountAll(), recountAll()]);
  expect(await percents()).toEqual([{ percent: 25, learners: CROWD }]);
});
