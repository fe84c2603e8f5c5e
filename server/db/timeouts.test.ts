import { sql } from "kysely";
import pg from "pg";
import { expect, test, vi } from "vitest";
import { enrolledIn } from "../progress/progress.testing";
import { quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { withoutTimeouts } from "./timeouts";

let school;
withSchool("each", (started) => (school = started));

const ask = (path) => outcome(school.anonymous.request("GET", path));

test("a server whose database is stuck is alive but not ready", async () => {
  expect(await ask("/ready")).toBe("204");
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const hold = (connection) => sql`select 1`.execute(connection).then(() => released);
  const held = Array.from({ length: 5 }, () => school.db.connection().execute(hold));
  expect([await ask("/ready"), await ask("/health")]).toEqual([expect.stringMatching(/^503 not_ready/), "204"]);
  release();
  await Promise.all(held);
  expect(await ask("/ready")).toBe("204");
});

if (process.env.TEST_DATABASE_URL) {
  test("while another instance is frozen on a lock, reads go on and the writers that wait are told to try again", async () => {
    const [blocked, { user: other, programId }] = [await school.learner(), await enrolledIn(school, [quizLesson()])];
    const frozen = new pg.Client(school.env.DATABASE_URL);
    await frozen.on("error", () => undefined).connect();
    await frozen.query(`begin; update users set level = level where id = '${blocked.id}'`);

    let answered = 0;
    const write = () => blocked.request("PATCH", "/me", { level: "advanced" }).finally(() => (answered += 1));
    const writes = Array.from({ length: 15 }, write);
    const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitFor(async () => expect((await waiting.execute(school.db)).rows).toHaveLength(10), 30_000);
    const ofProgram = [`/programs/${programId}`, `/programs/${programId}/package`];
    for (const path of [
      ...ofProgram,
      "/me",
      "/programs",
      "/progress",
      "/forums",
      "/notifications",
      "/certificates",
      "/agenda",
    ]) {
      expect([path, await outcome(other.request("GET", path))]).toEqual([path, "200"]);
    }
    expect(answered).toBe(0);

    const first = await Promise.race(writes);
    expect([first.status, first.headers.get("retry-after")]).toEqual([503, "5"]);
    await frozen.end();
    await Promise.all(writes);
    expect(await outcome(write())).toBe("200");
  });

  test("an instance that freezes in a transaction loses its locks", async () => {
    const learner = await school.learner();
    const rename = () => outcome(learner.request("PATCH", "/me", { displayName: "Renamed" }));
    const frozen = school.db.transaction().execute(async (trx) => {
      await trx.updateTable("users").set({ displayName: "Frozen" }).where("id", "=", learner.id).execute();
      await vi.waitFor(async () => expect(await rename()).toBe("200"), 60_000);
    });
    await expect(frozen).rejects.toThrow(/connection/i);
    expect((await learner.get("/me")).displayName).toBe("Renamed");
  });

  test("a long migration is not cut off, and its connection has the timeouts again afterwards", async () => {
    const timeoutOf = async (db) => (await sql`show statement_timeout`.execute(db)).rows[0].statement_timeout;
    expect([await withoutTimeouts(school.db, timeoutOf), await timeoutOf(school.db)]).toEqual(["0", "30s"]);
  });
}
