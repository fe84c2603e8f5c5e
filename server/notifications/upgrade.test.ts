import { Migrator } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../db/connection";
import { readSettings } from "../settings";
import { startSchool } from "../testing";
import { createTestDatabase } from "../testing/database";
import { everyRow } from "../testing/everyRow";
import { scratchFolder } from "../testing/pal";
import { allOf } from "../../tests/forums/support";

const files = Object.entries(import.meta.glob("../db/migrations/000[1-7]-*.ts", { eager: true }));
const released = Object.fromEntries(files.map(([path, module]) => [/(\d{4}-.+)\.ts$/.exec(path)[1], module]));

async function writeAsFirstRelease(env, startsAt) {
  const db = await openDatabase(readSettings(env));
  await new Migrator({ db, provider: { getMigrations: async () => released } }).migrateToLatest();
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  const tell = (notice) =>
    insert("notifications", { ...notice, id: `${notice.id}-ana`, userId: "ana", read: 0, sentAt: 1 });

  await insert("users", { id: "ana", email: "ana@example.org", createdAt: 0 });
  for (const [id, title, position, hidden] of [
    ["a", "Plain title", 1, 0],
    ["b", "Hidden title", 1, 1],
    ["c", "Deleted title", 2, 0],
  ]) {
    const counts = { locked: 0, lastPostAt: 1, postCount: 1, lastPosition: 2 };
    await insert("threads", { id, forumId: "general", authorId: "ana", title, ...counts });
    await insert("posts", { id, threadId: id, position, hidden, createdAt: 1, body: "Text" });
    await tell({ id, category: "replies", title: "New reply", body: title, targetRoute: `/thread/${id}?at=latest` });
  }
  const event = { category: "events", title: "Event within 24 hours", targetRoute: "/" };
  const progress = { audiences: "[]", audienceIndex: 0, lastUserId: "", finished: 1 };
  await insert("events", { id: "talk", title: "Talk", startsAt, areaIds: "[]" });
  await insert("announcements", {
    ...event,
    ...progress,
    id: "d",
    body: "Talk",
    subjectId: "talk",
    date: startsAt,
    hours: 24,
  });
  await tell({ ...event, id: "d", body: "Talk" });
  await tell({ ...event, id: "e", body: "Last year's talk" });
  await db.destroy();
}

test("what release 0.1.0 stored keeps its text, but no title that outlived its post", async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: database.url };
  const startsAt = Date.now() + 3_600_000;
  await writeAsFirstRelease(env, startsAt);
  const school = await startSchool(env);
  onTestFinished(() => school.close());

  const ana = await school.signIn("ana@example.org");
  expect((await allOf(ana, "/notifications")).reverse()).toMatchObject([
    { title: "New reply", body: "Plain title" },
    { code: "reply_untitled" },
    { code: "reply_untitled" },
    { title: "Event within 24 hours", body: "Talk", date: new Date(startsAt).toISOString() },
    { title: "Event within 24 hours", body: "Last year's talk" },
  ]);
  expect(await ana.get("/threads/c")).toMatchObject({ titleRemoved: "deleted", authorId: null });
  expect(JSON.stringify(await everyRow(school.db))).not.toContain("Deleted title");
});
