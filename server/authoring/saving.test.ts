import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { limits } from "@/domain/limits";
import { caseStudyLesson, createProgram, enroll, questions, quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";

let school, admin;
withSchool("all", async (started) => {
  school = started;
  admin = school.admin;
});

const LATER = "2090-03-01T17:00:00.000Z";
const read = ({ id }) => admin.get(`/admin/programs/${id}`);
const tryTo = (method, path, body) => outcome(admin.request(method, path, body));

/** For each kind: where it is created and edited, the rest of its input, and how its version is read. */
const KINDS = {
  programs: { at: () => "/admin/programs", rest: { description: "", areaIds: [], level: "beginner", hours: 1 } },
  modules: { at: ({ program }) => `/admin/programs/${program.id}/modules`, rest: {} },
  lessons: { at: ({ modules }) => `/admin/modules/${modules[0].id}/lessons`, rest: quizLesson() },
  assignments: { at: ({ program }) => `/admin/programs/${program.id}/assignments`, rest: { dueAt: LATER } },
  events: { at: () => "/admin/events", rest: { startsAt: LATER, areaIds: ["procurement"] } },
};

async function stored(kind, { id, programId = id }) {
  if (kind === "events") return admin.get(`/admin/events/${id}`);
  const authored = await read({ id: programId });
  const item = kind === "programs" ? authored.program : authored[kind].find((part) => part.id === id);
  return { ...item, editVersion: authored.editVersions[id] };
}

describe.each(Object.entries(KINDS))("%s", (kind, { at, rest }) => {
  const count = async () => (await school.db.selectFrom(kind).select("id").execute()).length;

  test("a create that is sent again, at once or with other text, makes one", async () => {
    const path = at(await createProgram(admin));
    const before = await count();
    const input = { ...rest, title: "First", editId: randomUUID() };
    const [first] = await Promise.all([1, 2, 3].map(() => admin.post(path, input)));
    await admin.post(path, { ...input, title: "Corrected" });
    expect([await count(), (await stored(kind, first)).title]).toEqual([before + 1, "Corrected"]);

    await admin.patch(`/admin/${kind}/${first.id}`, { title: "A colleague's" });
    expect(await tryTo("POST", path, input)).toMatch(/^409 edit_conflict/);
  });

  test("an edit never overwrites a change that it has not seen, but may follow its own lost reply", async () => {
    const item = await admin.post(at(await createProgram(admin)), { ...rest, title: "Old" });
    const path = `/admin/${kind}/${item.id}`;
    const baseVersion = (await stored(kind, item)).editVersion;
    const [first, second] = [1, 2].map(() => ({ baseVersion, editId: randomUUID() }));
    await admin.patch(path, { ...first, title: "First" });
    await admin.patch(path, { ...first, title: "First, corrected" });
    expect(await tryTo("PATCH", path, { ...second, title: "Second" })).toMatch(/^409 edit_conflict/);

    const current = await stored(kind, item);
    expect(current.title).toBe("First, corrected");
    await admin.patch(path, { ...second, baseVersion: current.editVersion, title: "Both" });
    expect(await tryTo("PATCH", path, { ...first, title: "Late" })).toMatch(/^409 edit_conflict/);
  });
});

test("an area or a certificate that is asked for again is not refused or doubled", async () => {
  const editId = randomUUID();
  const { id } = await admin.post("/admin/areas", { editId, name: "Archivs" });
  expect(await admin.post("/admin/areas", { editId, name: "Archives" })).toEqual({ id, name: "Archives" });
  expect(await tryTo("POST", "/admin/areas", { editId, name: "Integrity" })).toMatch(/^409 area_exists/);

  const enrollment = await enroll(await school.learner(), (await createProgram(admin)).program.id);
  const issue = () => admin.post(`/admin/enrollments/${enrollment.id}/certificate`);
  expect(await issue()).toEqual(await issue());
});

test("a lesson whose first try was deleted meanwhile is created again", async () => {
  const { program, modules } = await createProgram(admin);
  const add = () => admin.post(`/admin/modules/${modules[0].id}/lessons`, { ...quizLesson(), editId: program.id });
  await admin.delete(`/admin/lessons/${(await add()).id}`);
  await add();
  expect((await read(program)).lessons).toHaveLength(2);
});

test("a version number that a restore gave out again is not taken for the one that was edited", async () => {
  const { program, lessons } = await createProgram(admin, { lessons: [quizLesson()] });
  const [{ id }] = lessons;
  await admin.patch(`/admin/lessons/${id}`, { title: "Lost with the restore" });
  const baseVersion = (await read(program)).editVersions[id];

  await school.db.updateTable("lessons").set({ version: 1 }).where("id", "=", id).execute();
  await school.db.deleteFrom("lessonVersions").where("lessonId", "=", id).where("version", "=", 2).execute();
  expect(await admin.patch(`/admin/lessons/${id}`, { title: "Written after it" })).toMatchObject({ version: 2 });
  expect(await tryTo("PATCH", `/admin/lessons/${id}`, { baseVersion, title: "Stale" })).toMatch(/^409 edit_conflict/);
});

test("an order is saved whole or not at all", async () => {
  const { program, modules } = await createProgram(admin, { lessons: [quizLesson(), quizLesson()] });
  await admin.post(`/admin/programs/${program.id}/modules`, { title: "Second" });
  const before = await read(program);
  const path = `/admin/programs/${program.id}/order`;
  const moduleOrder = [...before.program.moduleOrder].reverse();
  const lessonOrder = [...modules[0].lessonOrder].reverse();
  const order = (ids) => ({ moduleOrder, lessonOrders: [{ moduleId: modules[0].id, lessonOrder: ids }] });

  expect(await tryTo("PUT", path, order(lessonOrder.slice(1)))).toMatch(/^409 stale_order/);
  expect(await read(program)).toEqual(before);

  const baseVersion = before.orderVersion;
  await admin.put(path, { ...order(lessonOrder), baseVersion });
  expect(await read(program)).toMatchObject({ program: { moduleOrder }, modules: [{}, { lessonOrder }] });
  expect(await tryTo("PUT", path, { ...order(modules[0].lessonOrder), baseVersion })).toMatch(/^409 edit_conflict/);
});

test("the longest quiz is saved in Chinese, also when every character is escaped", async () => {
  const { modules } = await createProgram(admin, { status: "draft" });
  const longest = questions(limits.quizQuestions).map((question) => ({
    ...question,
    text: "问".repeat(limits.questionChars),
    options: Array(limits.questionOptions).fill("答".repeat(limits.optionChars)),
  }));
  const quiz = quizLesson({ body: "读".repeat(limits.lessonBodyChars), questions: longest });
  const { id, questions: saved } = await admin.post(`/admin/modules/${modules[0].id}/lessons`, quiz);
  expect(saved).toMatchObject(longest);

  const reply = await fetch(`${school.url}/admin/lessons/${id}`, {
    method: "PATCH",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": "application/json" },
    body: JSON.stringify(quiz).replaceAll("问", "\\u95ee").replaceAll("答", "\\u7b54").replaceAll("读", "\\u8bfb"),
  });
  expect(await reply.json()).toMatchObject({ id, version: 1 });
});

test("a case study takes CSV and plain text", async () => {
  const attachments = { "bids.csv": "bidder,price\nAlfa,10\n", "notes.txt": "Read the bids first." };
  const { lessons } = await createProgram(admin, { lessons: [caseStudyLesson({ attachments })] });
  expect(lessons[0].files.map(({ name }) => name)).toEqual(["bids.csv", "notes.txt"]);
});
