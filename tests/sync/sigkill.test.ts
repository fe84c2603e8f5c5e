import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { build } from "esbuild";
import { expect, onTestFinished, test } from "vitest";
import { attemptAt, completion, onServer, upload } from "../../server/progress/progress.testing";
import { createClient, createProgram, quizLesson, startSchool } from "../../server/testing";
import { seededRandom } from "../support/seededRandom";
import { learnerOf, manyVideos } from "./support/programs";

const KILLS = 50;

/** Compiled once. It stands under node_modules so that it finds the packages. */
async function compileServer() {
  await mkdir("node_modules/.cache", { recursive: true });
  const folder = await mkdtemp(resolve("node_modules/.cache/sigkill-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const outfile = join(folder, "server.mjs");
  const entryPoints = ["tests/sync/support/waitingServer.ts"];
  await build({ entryPoints, outfile, bundle: true, format: "esm", platform: "node", packages: "external" });
  return outfile;
}

test(`everything acknowledged is there after ${KILLS} SIGKILLs during uploads`, { timeout: 600_000 }, async () => {
  const school = await startSchool();
  onTestFinished(() => school.close());
  const videos = await manyVideos(school, 20, 20);
  const plans = Array(10).fill(quizLesson({ quizSettings: { maxAttempts: 100 } }));
  const quizzes = (await createProgram(school.admin, { lessons: plans })).lessons;
  const learners = [];
  for (let count = 0; count < 4; count += 1) {
    learners.push({ user: await learnerOf(school, [...videos, ...quizzes]), sent: 0, seconds: 0, attemptIds: [] });
  }
  await school.stop();

  const entry = await compileServer();
  const env = { ...process.env, ...school.env, DATABASE_URL: school.env.DATABASE_URL ?? "" };
  const spare = [fork(entry, { env, execArgv: [] })];
  onTestFinished(() => spare.forEach((child) => child.kill("SIGKILL")));
  const random = seededRandom("kills");
  let cutShort = 0;

  /** Each batch raises every video's time to the batch's number, so that a torn batch shows as unequal times. */
  async function uploadUntilKilled(learner, port, onReceipt) {
    const client = createClient(`http://127.0.0.1:${port}`, learner.user.token);
    for (;;) {
      const timeSpentSec = (learner.sent += 1);
      const rows = videos.map((video) => completion(video, { state: "inProgress", timeSpentSec }));
      const attempt = attemptAt(quizzes[timeSpentSec % quizzes.length], 3);
      const receipt = await upload(client, rows, [attempt]).catch((error) => {
        if (!(error instanceof TypeError)) throw error;
      });
      if (!receipt) return void (cutShort += 1);
      learner.seconds = timeSpentSec;
      if (receipt.results.at(-1).status === "stored") learner.attemptIds.push(attempt.id);
      onReceipt();
    }
  }

  async function expectAcknowledged(client, { seconds, attemptIds }) {
    const { progress, attempts } = await onServer(client);
    const times = progress.filter(({ programId }) => programId === videos[0].programId).map((row) => row.timeSpentSec);
    expect(times[0] ?? 0).toBeGreaterThanOrEqual(seconds);
    expect(times).toEqual(times.length > 0 ? Array(videos.length).fill(times[0]) : []);
    const held = new Set(attempts.map(({ id }) => id));
    expect(attemptIds.filter((id) => !held.has(id))).toEqual([]);
  }

  for (let kills = 0; kills < KILLS; kills += 1) {
    spare.push(fork(entry, { env, execArgv: [] }));
    const child = spare[0];
    child.send("start");
    const [port] = await once(child, "message");
    // Before any new upload, which would hide a loss by raising the times again.
    for (const learner of learners) {
      await expectAcknowledged(createClient(`http://127.0.0.1:${port}`, learner.user.token), learner);
    }

    let receiptsLeft = 1 + random.below(6);
    const onReceipt = () => (receiptsLeft -= 1) === 0 && setTimeout(() => child.kill("SIGKILL"), random.below(8));
    await Promise.all([once(child, "exit"), ...learners.map((learner) => uploadUntilKilled(learner, port, onReceipt))]);
    spare.shift();
  }

  await school.restart();
  for (const learner of learners) await expectAcknowledged(learner.user, learner);
  expect(learners.flatMap(({ attemptIds }) => attemptIds).length).toBeGreaterThanOrEqual(KILLS);
  expect(cutShort).toBe(KILLS * learners.length);
});
