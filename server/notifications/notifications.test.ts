import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { HOUR_MS } from "@/domain/reminders";
import { createProgram, enroll, startSchool } from "../testing";
import { allOf, eventually, refusal, replyTo, sendAll, startThread } from "../../tests/forums/support";

let school, area, otherArea;
beforeAll(async () => {
  school = await startSchool();
  [area, otherArea] = (await school.admin.get("/areas")).items.map(({ id }) => id).filter((id) => id !== "procurement");
});
afterAll(() => school.close());

const inHours = (hours) => new Date(school.server.school.now() + hours * HOUR_MS).toISOString();
const learner = (notificationPrefs = {}, areaIds = [area]) => school.learner({ areaIds, notificationPrefs });

/** The titles of the user's notifications about `subject`, oldest first, once all that is due has been sent. */
async function told(user, subject) {
  await sendAll(school);
  const items = await allOf(user, "/notifications");
  return items.flatMap(({ title, body }) => (body.includes(subject) ? [title] : [])).reverse();
}

async function course(...learners) {
  const { program } = await createProgram(school.admin);
  for (const each of learners) await enroll(each, program.id);
  const due = (title, dueAt) => school.admin.post(`/admin/programs/${program.id}/assignments`, { title, dueAt });
  return { program, due };
}

const FIRST = "Deadline within 48 hours";
const SECOND = "Deadline within 24 hours";
const EVENT = "Event within 24 hours";

describe("new programs", () => {
  test("the first publication tells those with a matching area and the preference on, once", async () => {
    const users = [await learner({}, [area, otherArea]), await learner({ newPrograms: false }), await school.learner()];
    const plan = { title: "Open data", areaIds: [area, otherArea], status: "draft" };
    const { program } = await createProgram(school.admin, plan);
    expect(await told(users[0], "Open data")).toEqual([]);
    for (const status of ["published", "draft", "published"]) {
      await school.admin.patch(`/admin/programs/${program.id}`, { status });
      await sendAll(school);
    }
    expect(await Promise.all(users.map((user) => told(user, "Open data")))).toEqual([["New program"], [], []]);
    expect((await users[0].get("/notifications")).items).toMatchObject([
      { category: "newPrograms", userId: users[0].id, read: false, targetRoute: `/program/${program.id}` },
    ]);
  });
});

describe("deadlines", () => {
  test("one reminder comes 48 h ahead and one 24 h ahead, and a restart repeats neither", async () => {
    const user = await learner();
    await (await course(user)).due("Essay", inHours(49));
    for (const [hours, expected] of [
      [0, []],
      [1, [FIRST]],
      [23, [FIRST]],
      [1, [FIRST, SECOND]],
      [50, [FIRST, SECOND]],
    ]) {
      school.advance(hours * HOUR_MS);
      expect(await told(user, "Essay")).toEqual(expected);
      await school.restart();
    }
  });

  test("the running scheduler sends what fell due while it was down, but nothing after the date", async () => {
    const user = await learner();
    const { due } = await course(user);
    await due("Passed", inHours(50));
    await due("Close", inHours(70));
    await school.stop();
    school.advance(60 * HOUR_MS);
    await school.restart();
    await eventually(() => allOf(user, "/notifications")).toMatchObject([
      { category: "deadlines", title: SECOND, body: "Close (Test program)" },
    ]);
  });

  test("only active enrollments with the preference on are told, also if it is turned on later", async () => {
    const [active, off, completed, withdrawn, stranger] = [
      await learner(),
      await learner({ deadlines: false }),
      await learner(),
      await learner(),
      await learner(),
    ];
    const { program, due } = await course(active, off, completed);
    await withdrawn.delete(`/enrollments/${(await enroll(withdrawn, program.id)).id}`);
    await school.db
      .updateTable("enrollments")
      .set({ status: "completed" })
      .where("userId", "=", completed.id)
      .execute();
    await due("Report", inHours(47));
    expect(await told(active, "Report")).toEqual([FIRST]);
    await school.restart();
    await off.patch("/me", { notificationPrefs: { deadlines: true } });
    for (const user of [off, completed, withdrawn, stranger]) expect(await told(user, "Report")).toEqual([]);
  });

  test("someone who enrolls inside the window is reminded too, and once", async () => {
    const user = await learner();
    const { program, due } = await course();
    await due("Memo", inHours(47));
    await sendAll(school);
    await user.delete(`/enrollments/${(await enroll(user, program.id)).id}`);
    await enroll(user, program.id);
    expect(await told(user, "Memo")).toEqual([FIRST]);
  });

  test("moving a date arms its reminders again, even back to where it was, and renaming does not", async () => {
    const user = await learner();
    const dueAt = inHours(40);
    const { id } = await (await course(user)).due("Plan", dueAt);
    for (const [change, count] of [
      [{ title: "Plan" }, 1],
      [{ title: "Plan B" }, 1],
      [{ dueAt: inHours(200) }, 1],
      [{ dueAt }, 2],
      [{ dueAt: inHours(45) }, 3],
    ]) {
      await school.admin.patch(`/admin/assignments/${id}`, change);
      expect(await told(user, "Plan")).toHaveLength(count);
    }
  });
});

describe("events", () => {
  test("matching areas and the linked program's learners are told once, 24 h ahead", async () => {
    const [both, enrolled, off] = [await learner(), await school.learner(), await learner({ events: false })];
    const [interested, stranger] = [await learner(), await learner({}, [otherArea])];
    const { program } = await course(both, enrolled, off);
    const event = { title: "Webinar", startsAt: inHours(25), areaIds: [area], programId: program.id };
    const { id } = await school.admin.post("/admin/events", event);
    expect(await told(both, "Webinar")).toEqual([]);
    school.advance(HOUR_MS);
    for (const user of [both, enrolled, interested]) expect(await told(user, "Webinar")).toEqual([EVENT]);
    for (const user of [off, stranger]) expect(await told(user, "Webinar")).toEqual([]);

    await school.admin.patch(`/admin/events/${id}`, { areaIds: [area, otherArea] });
    for (const user of [both, stranger, await learner()]) expect(await told(user, "Webinar")).toEqual([EVENT]);
  });
});

describe("replies", () => {
  test("the thread's author and earlier posters are told once each, and never the replier", async () => {
    const [author, poster, off, last] = [
      await learner(),
      await learner(),
      await learner({ replies: false }),
      await learner(),
    ];
    const thread = await startThread(author, { title: "Thresholds" });
    for (const user of [poster, poster, off, author, last]) await replyTo(thread, user);
    const counts = [author, poster, off, last].map(async (user) => (await told(user, "Thresholds")).length);
    expect(await Promise.all(counts)).toEqual([4, 3, 0, 0]);
    const { category, targetRoute } = (await author.get("/notifications")).items[0];
    expect([category, targetRoute]).toEqual(["replies", `/thread/${thread.id}?at=latest`]);
  });

  test("a poster who can no longer see the forum is not told", async () => {
    const [outsider, enrolled] = [await learner(), await learner()];
    const { program } = await course(enrolled);
    const thread = await startThread(enrolled, { title: "Closing" }, program.id);
    await replyTo(thread, outsider);
    await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });
    await replyTo(thread, school.admin);
    expect([await told(outsider, "Closing"), await told(enrolled, "Closing")]).toEqual([
      [],
      ["New reply", "New reply"],
    ]);
  });
});

test("the inbox is paged newest first, and only its owner marks it as read", async () => {
  const [owner, replier] = [await learner({}, []), await learner({}, [])];
  for (const title of ["One", "Two", "Three"]) {
    school.advance(1000);
    await replyTo(await startThread(owner, { title }), replier);
  }
  const readState = async () => (await allOf(owner, "/notifications?limit=2")).map(({ body, read }) => [body, read]);
  const path = `/notifications/${(await owner.get("/notifications")).items[1].id}`;
  expect(await refusal(replier, "PATCH", path, { read: true })).toEqual([404, "not_found"]);
  await replier.post("/notifications/read");
  await owner.patch(path, { read: true });
  expect(await readState()).toEqual([
    ["Three", false],
    ["Two", true],
    ["One", false],
  ]);
  await owner.post("/notifications/read");
  expect((await readState()).map(([, read]) => read)).toEqual([true, true, true]);
});
