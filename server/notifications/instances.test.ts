import { sql } from "kysely";
import { afterEach, beforeEach, expect, test } from "vitest";
import { HOUR_MS } from "@/domain/reminders";
import { RECONNECT } from "../forums/hub";
import { BATCH_SIZE } from "../jobs/announcements";
import { sendRound } from "../jobs/scheduler";
import { createClient, createProgram, startSchool } from "../testing";
import { addInterestedLearners } from "../testing/crowd";
import { eventually, replyTo, sendAll, startThread, watch } from "../../tests/forums/support";

let school;
beforeEach(async () => void (school = await startSchool()));
afterEach(() => school.close());

const CROWD = 2 * BATCH_SIZE + 99;

/** The administrator has the same area, and makes one more. */
const addCrowd = () => addInterestedLearners(school.db, "procurement", CROWD - 1);

const sent = (category) =>
  school.db
    .selectFrom("notifications")
    .select(({ fn }) => [fn.countAll().as("items"), fn.count("userId").distinct().as("people")])
    .where("category", "=", category)
    .executeTakeFirst();

test("a publication that is cut off between batches, or inside one, resumes and tells everyone once", async () => {
  await school.server.scheduler.stop();
  await addCrowd();
  await createProgram(school.admin);
  expect((await sent("newPrograms")).items).toBe(0);
  await sendRound(school.server.school);
  // As if the server had died after writing the batch and before noting it.
  await school.db.updateTable("announcements").set({ lastUserId: "" }).execute();
  await sendRound(school.server.school);
  expect((await sent("newPrograms")).items).toBe(BATCH_SIZE);

  await school.restart();
  await eventually(() => school.db.selectFrom("announcements").select("id").execute()).toEqual([]);
  expect(await sent("newPrograms")).toEqual({ items: CROWD, people: CROWD });
});

test("a program that is withdrawn in mid-announcement is told to nobody more until it returns", async () => {
  await school.server.scheduler.stop();
  await addCrowd();
  const { program } = await createProgram(school.admin);
  await sendRound(school.server.school);
  for (const [status, items] of [
    ["draft", BATCH_SIZE],
    ["published", CROWD],
  ]) {
    await school.admin.patch(`/admin/programs/${program.id}`, { status });
    await sendAll(school);
    expect((await sent("newPrograms")).items).toBe(items);
  }
});

test("schedulers that race for the same reminder send it once", async () => {
  await addCrowd();
  const startsAt = new Date(Date.now() + 23 * HOUR_MS).toISOString();
  await school.admin.post("/admin/events", { title: "Conference", startsAt, areaIds: ["procurement"] });
  if (school.env.DATABASE_URL) await school.addInstance();
  await Promise.all([sendAll(school), sendAll(school), sendAll(school)]);
  expect(await sent("events")).toEqual({ items: CROWD, people: CROWD });
});

// Only PostgreSQL joins instances into one school.
if (process.env.TEST_DATABASE_URL) {
  test("a reply, a hiding and a lock reach the sockets of both instances, once each", async () => {
    const second = await school.addInstance();
    const learner = await school.learner();
    const thread = await startThread(learner);
    const sockets = [await watch(school.url, learner, thread), await watch(second, learner, thread)];
    const body = "😀".repeat(5000);
    const post = await replyTo(thread, learner, body);
    for (const { heard } of sockets) await eventually(() => heard).toMatchObject([{ post: { body } }]);

    const moderator = createClient(second, school.admin.token);
    await moderator.patch(`/posts/${post.id}`, { hidden: true });
    await moderator.patch(`/threads/${thread.id}`, { locked: true });
    for (const { heard } of sockets) {
      await eventually(() => heard.map(({ type }) => type)).toEqual(["post.created", "post.hidden", "thread.locked"]);
    }
  });

  test("an instance that lost its listener listens again, and makes its clients refetch what they missed", async () => {
    const second = await school.addInstance();
    const thread = await startThread(school.admin);
    const before = await watch(second, school.admin, thread);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(school.db);
    expect(await before.closed).toBe(RECONNECT);

    const after = await watch(second, school.admin, thread);
    await replyTo(thread, school.admin);
    await eventually(() => after.heard).toMatchObject([{ type: "post.created" }]);
  });
}
