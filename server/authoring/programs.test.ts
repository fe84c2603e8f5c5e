import { expect, test } from "vitest";
import { addLesson, createProgram, quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";

let school, admin;
withSchool("all", (started) => {
  school = started;
  admin = school.admin;
});

const tryChange = ({ id }, change) => outcome(admin.request("PATCH", `/admin/programs/${id}`, change));

async function allPages(path, field) {
  const values = [];
  for (let cursor = ""; cursor !== null;) {
    const { items, next } = await admin.get(`${path}limit=2&cursor=${cursor}`);
    values.push(...items.map((item) => item[field]));
    cursor = next;
  }
  return values;
}

test("a published program never has no lesson", async () => {
  const empty = await createProgram(admin, { status: "draft", lessons: [] });
  expect(await tryChange(empty.program, { status: "published", title: "Lost" })).toMatch(/^409 needs_lesson/);
  expect((await admin.get(`/admin/programs/${empty.program.id}`)).program).toEqual({
    ...empty.program,
    publishedAt: null,
  });

  const { program, modules, lessons } = await createProgram(admin, { lessons: [quizLesson(), quizLesson()] });
  expect(await outcome(admin.request("DELETE", `/admin/modules/${modules[0].id}`))).toMatch(/^409 needs_lesson/);
  const raced = await Promise.all(lessons.map(({ id }) => admin.request("DELETE", `/admin/lessons/${id}`)));
  expect(raced.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await admin.get(`/admin/programs/${program.id}`)).lessons).toHaveLength(1);
});

test("publishedAt stays the first publication", async () => {
  const { program } = await createProgram(admin);
  school.advance(86_400_000);
  for (const status of ["draft", "published", "archived", "published"]) {
    expect(await admin.patch(`/admin/programs/${program.id}`, { status })).toEqual({ ...program, status });
  }
});

test("ordering moves lessons in the package without a new version, and a stale order drops nothing", async () => {
  const { program, modules, lessons } = await createProgram(admin, {
    lessons: [quizLesson({ title: "A" }), quizLesson({ title: "B" })],
  });
  const second = await admin.post(`/admin/programs/${program.id}/modules`, { title: "Second" });
  await addLesson(admin, second.id, quizLesson({ title: "C" }));
  await admin.patch(`/admin/programs/${program.id}`, { moduleOrder: [second.id, modules[0].id] });
  await admin.patch(`/admin/modules/${modules[0].id}`, { lessonOrder: [lessons[1].id, lessons[0].id] });
  for (const moduleOrder of [[second.id], [second.id, second.id], [second.id, "other"]]) {
    expect(await tryChange(program, { moduleOrder })).toMatch(/^409 stale_order/);
  }
  const after = await admin.get(`/programs/${program.id}/package`);
  expect(after.lessons.map(({ title, version }) => title + version)).toEqual(["C1", "B1", "A1"]);
});

test("modules and lessons added at the same moment are all kept", async () => {
  const { program, modules } = await createProgram(admin, { status: "draft", lessons: [] });
  await Promise.all(
    [1, 2, 3, 4, 5].flatMap(() => [
      admin.post(`/admin/programs/${program.id}/modules`, { title: "More" }),
      addLesson(admin, modules[0].id, quizLesson()),
    ]),
  );
  const after = await admin.get(`/admin/programs/${program.id}`);
  expect([after.modules.length, after.lessons.length]).toEqual([6, 5]);
});

test("the administrators' list has every status, newest first, and searches without accents", async () => {
  for (const status of ["draft", "published", "archived"]) {
    school.advance(1_000);
    await createProgram(admin, { title: `Éthique ${status}`, status });
  }
  expect(await allPages("/admin/programs?q=ETHIQUE&", "status")).toEqual(["archived", "published", "draft"]);
});

test("an assignment is added, moved and deleted, and Program detail follows", async () => {
  const { program } = await createProgram(admin);
  const shown = async () => (await admin.get(`/programs/${program.id}`)).assignments;
  expect(await shown()).toEqual([]);
  const { id } = await admin.post(`/admin/programs/${program.id}/assignments`, {
    title: "Essay",
    dueAt: "2100-03-01T12:00:00+02:00",
  });
  expect(await shown()).toEqual([{ id, programId: program.id, title: "Essay", dueAt: "2100-03-01T10:00:00.000Z" }]);
  await admin.patch(`/admin/assignments/${id}`, { dueAt: "2100-04-01T00:00:00Z" });
  expect(await shown()).toMatchObject([{ title: "Essay", dueAt: "2100-04-01T00:00:00.000Z" }]);
  expect(await outcome(admin.request("PATCH", `/admin/assignments/${id}`, { dueAt: "2100-02-30T00:00:00Z" }))).toMatch(
    /^400 .*dueAt/,
  );
  await admin.delete(`/admin/assignments/${id}`);
  expect(await shown()).toEqual([]);
});

test("events are listed, edited and deleted, and one that nobody would see is refused", async () => {
  const { program } = await createProgram(admin);
  const input = { startsAt: "2100-01-01T09:00:00.000Z", areaIds: ["integrity"], programId: program.id };
  const events = await Promise.all(
    ["A", "B", "C", "D"].map((title) => admin.post("/admin/events", { title, ...input })),
  );
  expect(await admin.patch(`/admin/events/${events[0].id}`, { programId: null })).toEqual({
    ...events[0],
    programId: undefined,
  });
  expect(await outcome(admin.request("PATCH", `/admin/events/${events[0].id}`, { areaIds: [] }))).toMatch(
    /^400 .*nobody will see/,
  );
  expect(await outcome(admin.request("PATCH", `/admin/events/${events[0].id}`, { programId: "none" }))).toMatch(
    /^400 .*programId/,
  );
  await admin.delete(`/admin/events/${events[1].id}`);
  expect((await allPages("/admin/events?", "title")).sort()).toEqual(["A", "C", "D"]);
});

test("a new area can be chosen at once, and is not added twice under another spelling", async () => {
  const area = await admin.post("/admin/areas", { name: "Sécurité" });
  expect(await outcome(admin.request("POST", "/admin/areas", { name: " SECURITE " }))).toMatch(/^409 area_exists/);
  const learner = await school.learner({ areaIds: [area.id] });
  expect((await learner.get("/areas")).items).toContainEqual(area);
});
