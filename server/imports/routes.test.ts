import { expect, test } from "vitest";
import { HOUR_MS } from "@/domain/reminders";
import { sendRound } from "../jobs/scheduler";
import { createProgram, enroll, quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { formOf, workbookOf } from "./imports.testing";

let school, program;
withSchool("each", async (started) => {
  school = started;
  ({ program } = await createProgram(school.admin));
});

const add = (content, query = "") =>
  school.admin.post(`/admin/programs/${program.id}/learners${query}`, formOf(content));
const rowsOf = (table) => school.db.selectFrom(table).selectAll().execute();
const addresses = (count) => Array.from({ length: count }, (_, index) => `p${index}@example.org`);

test("a bank gives the same by file and pasted, and a quiz takes its questions as they are", async () => {
  const text = "Who?{=A ~B####Rule 4.}\n\nWhen?{#1822}";
  const bank = await school.admin.post("/admin/questions/import", formOf(text));
  expect(bank.skipped).toMatchObject([{ title: "When?", reason: expect.stringContaining("asks for a number") }]);
  expect(await school.admin.post("/admin/questions/import", { text })).toEqual(bank);
  const { lessons } = await createProgram(school.admin, { lessons: [quizLesson({ questions: bank.questions })] });
  expect(lessons[0].questions).toMatchObject([{ options: ["A", "B"], correct: [0], explanation: "Rule 4." }]);
});

test("an upload that is missing, empty or too large is refused with its cause", async () => {
  const send = (body) => outcome(school.admin.request("POST", "/admin/questions/import", body));
  expect(await send()).toMatch(/^400 invalid_input: .*field `file`/);
  expect(await send(formOf(""))).toMatch(/^400 empty_file/);
  for (const size of [10_000_001, 13_000_000])
    expect(await send(formOf(Buffer.alloc(size, "a")))).toMatch(/^413 .*10 MB/);
});

test("a preview stores nothing and foretells the result, and a repeat adds nobody", async () => {
  const [enrolled, left, suspended] = [await school.learner(), await school.learner(), await school.learner()];
  await enroll(enrolled, program.id);
  await left.delete(`/enrollments/${(await enroll(left, program.id)).id}`);
  await school.db.updateTable("users").set({ suspendedAt: 1 }).where("id", "=", suspended.id).execute();
  const list = [enrolled.email, left.email, suspended.email, "wrong@", ...addresses(600)].join("\n");
  const stored = () => Promise.all(["users", "enrollments", "auditEntries"].map(rowsOf));

  const before = await stored();
  const preview = await add(list, "?preview=true");
  expect(await stored()).toEqual(before);
  expect(preview).toMatchObject({
    added: 601,
    already: 1,
    skipped: [
      { line: 3, reason: "This person’s account is suspended." },
      { line: 4, reason: "This is not one valid e-mail address." },
    ],
  });
  expect(await add(list)).toEqual(preview);
  expect(await add(list)).toMatchObject({ added: 0, already: 602 });
  expect((await rowsOf("enrollments")).filter(({ status }) => status === "active")).toHaveLength(602);
  const audited = (await rowsOf("auditEntries")).filter(({ action }) => action === "learnersAdded");
  expect(audited.map(({ params }) => JSON.parse(params))).toEqual([{ program: program.title, count: 601 }]);
});

test("two administrators who add one list at once enroll each person once", async () => {
  const results = await Promise.all([add(addresses(700).join("\n")), add(addresses(700).reverse().join("\n"))]);
  expect(results[0].added + results[1].added).toBe(700);
  expect(await rowsOf("enrollments")).toHaveLength(700);
});

test("an added person finds her name and program at her first sign-in, and a known one keeps her own name", async () => {
  const known = await school.learner({ displayName: "Own Name" });
  const rows = [
    ["Email", "Name", "Organisation"],
    ["new@example.org", "New Person", "Customs"],
    [known.email, "Other", "Tax"],
  ];
  await add(await workbookOf({ List: rows }));

  const newcomer = await school.signIn("new@example.org");
  expect(newcomer.profile.displayName).toBe("New Person");
  expect((await newcomer.get("/progress")).enrollments).toMatchObject([{ programId: program.id, status: "active" }]);
  expect((await rowsOf("users")).find(({ id }) => id === known.id)).toMatchObject({
    displayName: "Own Name",
    organisation: "Tax",
  });
});

test("an added learner gets the reminder that the others already got", async () => {
  const dueAt = new Date(Date.now() + 5 * HOUR_MS).toISOString();
  await school.admin.post(`/admin/programs/${program.id}/assignments`, { title: "Essay", dueAt });
  while (await sendRound(school.server.school));
  await add("late@example.org");
  const { items } = await (await school.signIn("late@example.org")).get("/notifications");
  expect(items).toMatchObject([{ category: "deadlines" }]);
});

test("nobody is added to a program that is not published", async () => {
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });
  await expect(add("a@example.org")).rejects.toThrow(/409.*Publish it first/);
});
