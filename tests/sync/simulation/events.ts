import type { Package } from "@/domain/schemas/catalog";
import type { AttemptAllowance, Snapshot } from "@/domain/schemas/progress";
import { questions } from "../../../server/testing";
import { learn } from "./learner";
import { mishap } from "./mishaps";
import { call, drainNetwork, launchTab, signIn, sweepTabs, type SimDevice, type World } from "./world";

const YEAR_MS = 365 * 86_400_000;

async function editProgram(world: World): Promise<void> {
  const { school, random, program } = world;
  const author = <Body>(method: string, path: string, body?: unknown) =>
    call<Body>(school, school.admin.token, method, path, body);
  const lesson = random.pick(program.lessons);
  const path = `/admin/lessons/${lesson.id}`;

  if (lesson.type === "quiz" && random.chance(0.8)) {
    await author("PATCH", path, {
      questions: questions(1 + random.below(3)).map((question) => ({ ...question, correct: [random.below(2)] })),
      quizSettings: { maxAttempts: 1 + random.below(3) },
    });
  } else if (lesson.type === "video" && random.chance(0.6)) {
    await author("PATCH", path, { mediaPath: random.pick(world.videoPaths) });
  } else if (lesson.course && random.chance(0.7)) {
    await author("PATCH", path, { mediaPath: random.pick(world.coursePaths) });
  } else if (program.lessons.length > 1 && random.chance(0.6)) {
    await author("DELETE", path);
  } else {
    await author("POST", `/admin/modules/${lesson.moduleId}/lessons`, random.pick(world.lessons));
  }
  world.program = await author<Package>("GET", `/programs/${program.program.id}/package`);
}

/** Sent twice, as after a lost reply. */
async function grantAttempt({ school, random, program, users, problems }: World): Promise<void> {
  const { token } = users[Number(random.chance(0.25))]!;
  const [enrollment] = (await call<Snapshot>(school, token, "GET", "/progress")).enrollments;
  const quiz = program.lessons.find(({ type }) => type === "quiz");
  if (!enrollment || !quiz) return;
  const body = { lessonId: quiz.id, extraAttempts: enrollment.extraAttempts?.[quiz.id] ?? 0 };
  const grant = () =>
    call<AttemptAllowance>(school, school.admin.token, "POST", `/admin/enrollments/${enrollment.id}/attempts`, body);
  const [first, second] = [await grant(), await grant()];
  if (first.attemptsLeft === 0) problems.push("A grant left the quiz locked.");
  if (second.extraAttempts !== first.extraAttempts) problems.push("A repeated grant counts twice.");
}

function useApp(world: World, device: SimDevice): Promise<void> | void {
  const { random } = world;
  if (!device.session) return signIn(world, device, world.users[Number(random.chance(0.25))]!);
  if (device.tabs.length === 0) return launchTab(world, device);
  learn(world, device, random.pick(device.tabs), device.session.user);
}

async function expireToken({ school }: World, { session, id }: SimDevice): Promise<void> {
  if (!session) return;
  await school.db.deleteFrom("sessions").where("userId", "=", session.user.id).where("deviceId", "=", id).execute();
}

type Event = (world: World, device: SimDevice) => unknown;

const WEIGHTED: [weight: number, event: Event][] = [
  [46, useApp],
  [24, ({ network }) => network.move()],
  [4, drainNetwork],
  [9, ({ clock, random }) => clock.advance(random.pick([1_600, 1_600, 5_000, 20_000]))],
  [3, (_, device) => (device.offline = !device.offline)],
  [3, (_, device) => void device.tabs[0]?.engine.syncNow()],
  [3, ({ random }, device) => (device.writesUntilKill = 1 + random.below(4))],
  [2, (_, device) => (device.storageFailing = !device.storageFailing)],
  [1, expireToken],
  [1, (world, device) => signIn(world, device, world.random.pick(world.users))],
  [2, (world, device) => device.tabs.length < 2 && launchTab(world, device)],
  [2, ({ random }, device) => (device.clockErrorMs = random.pick([-80, -3, 0, 3, 9_000]) * YEAR_MS)],
  [3, editProgram],
  [1, grantAttempt],
  [3, mishap],
  [4, (_, device) => void device.tabs.at(-1)?.engine.readChanges()],
  [2, ({ program }, device) => (device.download = program)],
];
const EVENTS = WEIGHTED.flatMap(([weight, event]) => Array<Event>(weight).fill(event));

export async function randomEvent(world: World): Promise<void> {
  const device = world.random.pick(world.devices);
  sweepTabs(device);
  await world.random.pick(EVENTS)(world, device);
}
