import { sql } from "kysely";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { scormLesson } from "../../server/progress/progress.testing";
import { questions, quizLesson, simulationLesson, startSchool, videoBytes } from "../../server/testing";
import { seededRandom } from "../support/seededRandom";
import { EDITIONS } from "./simulation/courses";
import { runSeed } from "./simulation/run";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 100);

// Rows come back in the order of their ids, so a seed replays exactly only if it also decides the server's ids.
const ids = vi.hoisted(() => ({ next: undefined as (() => string) | undefined }));
vi.mock("node:crypto", async (original) => {
  const crypto = await original<typeof import("node:crypto")>();
  return { ...crypto, randomUUID: () => ids.next?.() ?? crypto.randomUUID() };
});

let stage;

beforeAll(async () => {
  const school = await startSchool();
  // The power never fails here, and waiting for the disk would be most of the run.
  if (!process.env.TEST_DATABASE_URL) await sql`pragma synchronous = off`.execute(school.db);
  let serverTime = Date.now();
  school.server.school.now = () => (serverTime += 1);

  const videoPaths = [];
  for (const durationSec of [6, 10]) {
    videoPaths.push((await school.admin.upload(videoBytes({ durationSec }), "lecture.mp4")).path);
  }
  const courses = [];
  for (const scoIds of EDITIONS) courses.push(await scormLesson(scoIds)(school.admin));
  const lessons = [
    { type: "video", title: "Video", mediaPath: videoPaths[0] },
    { type: "caseStudy", title: "Case study", body: "Reflect." },
    quizLesson({ questions: questions(2), quizSettings: { maxAttempts: 2 } }),
    await simulationLesson()(school.admin),
    courses[0],
  ];
  stage = { school, lessons, videoPaths, coursePaths: courses.map(({ mediaPath }) => mediaPath) };
});
afterAll(() => stage.school.close());

test(
  `three devices and two users lose nothing under random faults, seeds ${FIRST_SEED} to ${FIRST_SEED + SEEDS - 1}`,
  { timeout: Math.max(300_000, SEEDS * 10_000) },
  async () => {
    const reach = {
      completions: 0,
      textsApart: 0,
      overLimit: 0,
      quizLocked: 0,
      enrollmentsReturned: 0,
      versionsLost: 0,
      mended: 0,
      coursesApart: 0,
      coursesCompleted: 0,
      grantsUsed: 0,
    };
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
      ids.next = seededRandom(`server ${seed}`).uuid;
      await runSeed(stage, seed, reach).catch((cause) => {
        throw new Error(`Replay with SIMULATION_FIRST_SEED=${seed} SIMULATION_SEEDS=1. ${cause.message}`, { cause });
      });
      if (seed % 500 === 0) process.stdout.write(`Seed ${seed} passed. ${JSON.stringify(reach)}\n`);
    }
    // A simulation that never gets to the hard cases proves nothing.
    process.stdout.write(`${SEEDS} seeds passed. ${JSON.stringify(reach)}\n`);
    if (SEEDS >= 100) expect(Object.keys(reach).filter((outcome) => reach[outcome] === 0)).toEqual([]);
  },
);
