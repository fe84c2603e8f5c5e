import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test } from "vitest";
import { caseStudyLesson, createProgram, enroll, questions, quizLesson, startSchool } from "../testing";

let school;
beforeEach(async () => void (school = await startSchool()));
afterEach(() => school.close());

async function everyPage(path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await school.admin.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

const now = () => new Date().toISOString();
const attemptAt = (quiz, answers) => ({
  id: randomUUID(),
  lessonId: quiz.id,
  lessonVersion: quiz.version,
  answers,
  at: now(),
});
const reflectionOn = (lesson, text, deviceId) => ({
  lessonId: lesson.id,
  state: "inProgress",
  positionSec: 0,
  timeSpentSec: 90,
  updatedAt: now(),
  reflections: [{ text, seen: { [deviceId]: 1 } }],
});

test("pages hold each of the program's learners once, though they enrolled in the same millisecond", async () => {
  const [{ program }, other] = [await createProgram(school.admin), await createProgram(school.admin)];
  const users = {};
  for (const name of ["ca", "cb", "cc", "d", "e", "c-left", "c-elsewhere"])
    users[name] = await school.signIn(`${name}@example.org`);
  for (const name of ["ca", "cb", "cc", "d", "e"]) await enroll(users[name], program.id);
  await users["c-left"].delete(`/enrollments/${(await enroll(users["c-left"], program.id)).id}`);
  await enroll(users["c-elsewhere"], other.program.id);
  await school.db.updateTable("enrollments").set({ startedAt: 1000 }).where("userId", "<>", users.e.id).execute();

  const namesAt = async (query) =>
    (await everyPage(`/admin/programs/${program.id}/enrollments?limit=2${query}`)).map(
      ({ email }) => email.split("@")[0],
    );
  const all = await namesAt("");
  expect(all[0]).toBe("e");
  expect(all.sort()).toEqual(["ca", "cb", "cc", "d", "e"]);
  expect(await namesAt("&q=C")).toEqual(["ca", "cb", "cc"]);
});

test("a record shows both reflections and the attempt over the limit, and nobody else's work", async () => {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [
      quizLesson({ questions: questions(2), quizSettings: { maxAttempts: 1 } }),
      caseStudyLesson(),
      caseStudyLesson(),
    ],
  });
  const [quiz, study] = lessons;
  const phone = await school.learner({ displayName: "Clerk" });
  school.advance(1);
  const tablet = await school.signIn(phone.email);
  const classmate = await school.learner();
  const enrollment = await enroll(phone, program.id);
  await enroll(classmate, program.id);
  school.advance(1);
  for (const [device, text, answers] of [
    [phone, "On the phone", [[0], [1]]],
    [tablet, "On the tablet", [[0], [0]]],
    [classmate, "Private", [[1], [1]]],
  ]) {
    await device.put("/progress", {
      progress: [reflectionOn(study, text, device.deviceId)],
      attempts: [attemptAt(quiz, answers)],
    });
  }

  const record = await school.admin.get(`/admin/enrollments/${enrollment.id}`);
  expect(record).toMatchObject({ displayName: "Clerk", email: phone.email, percent: 33, programTitle: program.title });
  expect(record.lessons.map(({ state }) => state)).toEqual(["completed", "inProgress", "notStarted"]);
  expect(record.lessons[0].attempts).toMatchObject([
    { scorePercent: 50, passed: false, overLimit: false },
    { scorePercent: 100, passed: true, overLimit: true },
  ]);
  expect(record.lessons[1].reflections.sort()).toEqual(["On the phone", "On the tablet"]);
  expect(record.certificate).toBeUndefined();

  const certificate = await school.admin.post(`/admin/enrollments/${enrollment.id}/certificate`);
  await school.admin.delete(`/admin/lessons/${study.id}`);
  const later = await school.admin.get(`/admin/enrollments/${enrollment.id}`);
  expect(later.certificate).toEqual(certificate);
  expect(later.lessons.map(({ id }) => id)).toEqual([quiz.id, lessons[2].id]);
});

test("learners see neither the list nor a record, not even their own", async () => {
  const { program } = await createProgram(school.admin);
  const learner = await school.learner();
  const { id } = await enroll(learner, program.id);
  for (const path of [`/admin/programs/${program.id}/enrollments`, `/admin/enrollments/${id}`]) {
    expect((await learner.request("GET", path)).status).toBe(403);
  }
  for (const path of ["/admin/programs/none/enrollments", "/admin/enrollments/none"]) {
    expect((await school.admin.request("GET", path)).status).toBe(404);
  }
});
