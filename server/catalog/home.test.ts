import { expect, test } from "vitest";
import { createProgram, enroll } from "../testing";
import { withSchool } from "../testing/suite";

const DAY = 86_400_000;
let school;
withSchool("each", (started) => (school = started));

async function publish(title, areaIds, level = "beginner") {
  school.advance(1_000);
  return (await createProgram(school.admin, { title, areaIds, level })).program;
}

const recommended = async (learner) => (await learner.get("/recommendations")).items.map(({ title }) => title);
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();

test("recommendations score 3 an area, 2 for the level and 1 for the last 30 days, and ties go to the newest", async () => {
  const learner = await school.learner({ areaIds: ["procurement", "integrity"], level: "intermediate" });
  await publish("6: two areas", ["procurement", "integrity"]);
  await publish("5: area and level", ["procurement"], "intermediate");
  await publish("3: area", ["procurement"]);
  await publish("2: level", ["budgeting"], "intermediate");
  await publish("0", ["budgeting"]);
  school.advance(31 * DAY);
  await publish("4: area and new", ["integrity"]);
  await publish("3: level and new", ["budgeting"], "intermediate");
  await publish("1: new", []);
  expect(await recommended(learner)).toEqual([
    "6: two areas",
    "5: area and level",
    "4: area and new",
    "3: level and new",
    "3: area",
    "2: level",
    "1: new",
    "0",
  ]);
  school.advance(31 * DAY);
  expect((await recommended(learner)).slice(2, 5)).toEqual(["4: area and new", "3: area", "3: level and new"]);
});

test("the top ten leave out enrolled programs, and without areas they are simply the newest", async () => {
  const programs = [await publish("Oldest, and the best match", ["integrity"], "advanced")];
  for (let index = 1; index <= 11; index++) programs.push(await publish(String(index), ["budgeting"]));
  const newest = ["11", "10", "9", "8", "7", "6", "5", "4", "3", "2"];
  expect(await recommended(await school.learner({ areaIds: [], level: "advanced" }))).toEqual(newest);

  const learner = await school.learner({ areaIds: ["integrity"] });
  const best = [programs[0].title, ...newest.slice(0, 9)];
  expect(await recommended(learner)).toEqual(best);
  const enrollment = await enroll(learner, programs[0].id);
  expect(await recommended(learner)).toEqual(newest);
  await learner.delete(`/enrollments/${enrollment.id}`);
  expect(await recommended(learner)).toEqual(best);
});

test("the agenda has the coming deadlines of one's programs and the events of one's areas or programs, once each", async () => {
  const learner = await school.learner({ areaIds: ["integrity", "leadership"] });
  const [mine, other] = [await publish("Mine", []), await publish("Other", [])];
  const draft = (await createProgram(school.admin, { status: "draft" })).program;
  await enroll(learner, mine.id);
  for (const [program, title, days] of [
    [mine, "Later", 5],
    [mine, "Sooner", 2],
    [mine, "Past", -1],
    [other, "Not mine", 1],
  ]) {
    await school.admin.post(`/admin/programs/${program.id}/assignments`, { title, dueAt: inDays(days) });
  }
  for (const [title, days, areaIds, program] of [
    ["Both", 3, ["integrity", "leadership"], mine],
    ["Program", 2, [], mine],
    ["Area", 1, ["integrity"], draft],
    ["Past", -1, ["integrity"]],
    ["Not mine", 1, ["budgeting"], other],
  ]) {
    await school.admin.post("/admin/events", { title, startsAt: inDays(days), areaIds, programId: program?.id });
  }
  const { assignments, events } = await learner.get("/agenda");
  expect(assignments.map(({ title, programTitle }) => [title, programTitle])).toEqual([
    ["Sooner", "Mine"],
    ["Later", "Mine"],
  ]);
  expect(events.map(({ title, programId }) => [title, programId])).toEqual([
    ["Area", undefined],
    ["Program", mine.id],
    ["Both", mine.id],
  ]);
});

test("a crowded calendar does not push the soonest events out of the agenda", async () => {
  const learner = await school.learner({ areaIds: ["budgeting"] });
  for (let day = 25; day > 0; day -= 1) {
    await school.admin.post("/admin/events", { title: `${day}`, startsAt: inDays(day / 100), areaIds: ["budgeting"] });
  }
  const { events } = await learner.get("/agenda");
  expect(events.map(({ title }) => Number(title))).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});
