import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { attemptAt, completion, enrolledIn, onServer, upload, verdictsOf } from "./progress/progress.testing";
import { createClient, quizLesson, videoBytes, videoLesson } from "./testing";
import { spawnPal } from "./testing/pal";
import { startUpload } from "./testing/slowUpload";
import { withSchool } from "./testing/suite";

let school;
withSchool("each", (started) => (school = started));

/** Two processes on the school's database and media. The first is to be killed. */
async function twoInstances(token) {
  const processes = await Promise.all([spawnPal([], school.env), spawnPal([], school.env)]);
  const urls = await Promise.all(processes.map((pal) => pal.address()));
  const [doomed, survivor] = urls.map((url) => ({ ...createClient(url, token), url }));
  return { doomed, survivor, kill: () => processes[0].stop("SIGKILL") };
}

test("killing one of two instances in a media upload loses no acknowledged file, and the other takes the rest", async () => {
  const { doomed, survivor, kill } = await twoInstances(school.admin.token);
  const [first, cut, other] = [1, 2, 3].map((seed) => videoBytes({ seed, sizeBytes: 3_000_000 }));
  const acknowledged = await doomed.upload(first, "first.mp4");
  startUpload(doomed.url, school.admin.token, "lesson").write(cut.subarray(0, 2_000_000));
  const goingOn = startUpload(survivor.url, school.admin.token, "lesson");
  goingOn.write(other.subarray(0, 2_000_000));
  const incoming = () => readdir(join(school.env.DATA_DIR, "media/incoming"));
  await vi.waitFor(async () => expect(await incoming()).toHaveLength(2), 30_000);
  await kill();

  goingOn.write(other.subarray(2_000_000));
  goingOn.finish();
  const files = [acknowledged, await survivor.upload(cut, "again.mp4"), (await goingOn.answer).body];
  for (const [index, bytes] of [first, cut, other].entries()) {
    expect((await survivor.request("GET", `/media/${files[index].path}`)).bytes.equals(bytes)).toBe(true);
  }
  expect(await school.db.selectFrom("mediaFiles").select("path").execute()).toHaveLength(3);
});

// Only PostgreSQL lets a test hold a transaction up halfway.
if (process.env.TEST_DATABASE_URL) {
  test("killing one of two instances in a progress upload stores no half of it, and the other takes it once", async () => {
    const { user, lessons } = await enrolledIn(school, [videoLesson(), videoLesson(), quizLesson()]);
    const { doomed, survivor, kill } = await twoInstances(user.token);
    await upload(doomed, [completion(lessons[0])]);
    const acknowledged = await onServer(survivor);
    expect(acknowledged.progress).toMatchObject([{ state: "completed" }]);
    const rest = [[completion(lessons[1])], [attemptAt(lessons[2], 10)]];

    // The upload writes its rows and completes the enrollment, then waits here for the certificate's serial.
    await school.db.transaction().execute(async (trx) => {
      await sql`lock table "certificateCounters"`.execute(trx);
      const answer = upload(doomed, ...rest).catch(() => "cut off");
      const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
      await vi.waitFor(async () => expect((await waiting.execute(school.db)).rows).toHaveLength(1), 30_000);
      await kill();
      expect(await answer).toBe("cut off");
    });
    expect(await onServer(survivor)).toEqual(acknowledged);

    expect(verdictsOf(await upload(survivor, ...rest))).toEqual(["stored", "stored"]);
    expect(await onServer(survivor)).toMatchObject({
      progress: Array(3).fill({ state: "completed" }),
      attempts: [{ passed: true }],
      enrollments: [{ status: "completed" }],
    });
    expect((await survivor.get("/certificates")).items).toMatchObject([{ serial: expect.stringMatching(/-1$/) }]);
  });
}
