import { deepStrictEqual, strictEqual } from "node:assert";
import { shownReflections } from "@/domain/learning/reflections";
import { countWaiting, refusedItemsOf, type SyncEngine } from "@/offline/sync";
import { flush } from "../../support/virtualClock";
import { coursesKept } from "./courses";
import { randomEvent } from "./events";
import { checkOpenApps, checkPromises, checkSentIsStored } from "./promises";
import { createWorld, drainNetwork, signIn, sweepTabs, type Stage, type World } from "./world";

const EVENTS_PER_SEED = 160;

/** How often the rarer outcomes came about, to show that the faults leave room for them. */
export type Reach = Record<
  | "completions"
  | "textsApart"
  | "overLimit"
  | "quizLocked"
  | "enrollmentsReturned"
  | "versionsLost"
  | "mended"
  | "coursesApart"
  | "coursesCompleted"
  | "grantsUsed",
  number
>;

/** After a restore, one device's read gives back what the next has then to read. */
async function readInTurn(world: World, engines: SyncEngine[]): Promise<void> {
  for (let pass = 0; pass < (world.restored ? 4 : 2); pass += 1) {
    for (const engine of engines) void engine.readChanges();
    await drainNetwork(world);
  }
}

/** Nobody taps "Sync now" and no network event comes: the apps that still run must empty their queues by themselves. */
async function heal(world: World): Promise<void> {
  const { devices, network, clock } = world;
  network.heal();
  for (const device of devices)
    Object.assign(device, { offline: false, storageFailing: false, writesUntilKill: Infinity });
  const waiting = (): number => {
    devices.forEach(sweepTabs);
    return devices.flatMap(({ tabs }) => tabs).reduce((sum, { engine }) => sum + countWaiting(engine.state.get()), 0);
  };
  await drainNetwork(world);
  for (let seconds = 0; seconds < 90 && waiting() > 0; seconds += 5) {
    await clock.advance(5_000);
    await drainNetwork(world);
  }
  strictEqual(waiting(), 0, "A running app left work in its queue.");
  // A request that was lost in silence holds its tab's turn until it times out.
  for (let timeouts = 0; timeouts < 2; timeouts += 1) {
    await clock.advance(20_000);
    await drainNetwork(world);
  }
  devices.forEach(sweepTabs);
  await readInTurn(
    world,
    devices.flatMap(({ tabs }) => tabs.map(({ engine }) => engine)),
  );
  devices.forEach(sweepTabs);
  await checkOpenApps(world);
  for (const { tabs } of devices) for (const { store } of tabs) store.kill();
}

export async function runSeed(stage: Stage, seed: number, reach: Reach): Promise<void> {
  const world = await createWorld(stage, seed);
  for (let count = 1; count <= EVENTS_PER_SEED; count += 1) {
    await randomEvent(world);
    if (world.random.chance(0.6)) await flush();
    if (count % 40 === 0) for (const user of world.users) await checkSentIsStored(world, user);
  }
  await heal(world);

  for (const user of world.users) {
    const used = world.devices.filter(({ shownCompleted }) => shownCompleted.has(user));
    for (const device of used) await signIn(world, device, user);
    await drainNetwork(world);
    const engines = used.map(({ tabs }) => tabs[0]!.engine);
    await readInTurn(world, engines);

    const states = engines.map(({ state }) => state.get());
    const server = await checkPromises(world, user, states);
    reach.completions += Number(server.enrollments[0]?.status === "completed");
    reach.textsApart += Number(server.progress.some(({ reflections }) => shownReflections(reflections).length > 1));
    reach.overLimit += Number(server.attempts.some(({ overLimit }) => overLimit));
    reach.quizLocked += Number(states.flatMap(refusedItemsOf).some(({ code }) => code === "quiz_locked"));
    reach.enrollmentsReturned += Number(world.restored && !world.backup?.holdsEnrollments);
    reach.versionsLost += Number(states.flatMap(refusedItemsOf).some(({ code }) => code === "unknown_version"));
    reach.coursesApart += coursesKept(server, user, world);
    reach.coursesCompleted += Number(server.progress.some(({ scos, state }) => scos && state === "completed"));
    reach.grantsUsed += Number(
      world.program.lessons.some(
        ({ id, quizSettings }) =>
          server.enrollments[0]?.extraAttempts?.[id] &&
          server.attempts.filter(({ lessonId, overLimit }) => lessonId === id && !overLimit).length >
            quizSettings!.maxAttempts,
      ),
    );
    reach.mended += Number(states.some(({ damaged }) => damaged.size > 0));
  }
  deepStrictEqual(world.problems, []);
}
