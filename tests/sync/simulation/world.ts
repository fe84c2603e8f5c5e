import type { LessonInput } from "@/domain/schemas/authoring";
import type { Package } from "@/domain/schemas/catalog";
import { lessonStateOf, type ReflectionEditor, type ScoSession } from "@/offline/sync";
import { ensureUser, startSession } from "../../../server/accounts/sessions";
import type { TestSchool } from "../../../server/testing";
import { createMemoryDisk, isWrite, type MemoryDisk, type StoreCall, type StoreFault } from "../../support/memoryStore";
import { seededRandom, type SeededRandom } from "../../support/seededRandom";
import { createVirtualClock, flush, type VirtualClock } from "../../support/virtualClock";
import { openTab, type Tab } from "../support/tab";
import { deliver } from "../support/wire";
import { backUp, type Backup } from "./mishaps";
import { createNetwork, type Network } from "./network";
import { createStory, type Story } from "./story";

/** What all seeds share: the server, and uploaded files to build lessons from. */
export type Stage = { school: TestSchool; lessons: LessonInput[]; videoPaths: string[]; coursePaths: string[] };

export type User = { id: string; mark: string; token: string; story: Story };
export type OpenTab = Tab & {
  editors: Map<string, ReflectionEditor>;
  launches: Map<string, { session: ScoSession; text: string }>;
};

export type SimDevice = {
  id: string;
  disk: MemoryDisk;
  offline: boolean;
  storageFailing: boolean;
  /** A stored value has been damaged here, so the device may forget a completion until it next reads. */
  damaged: boolean;
  /** The app dies at its nth write from now. */
  writesUntilKill: number;
  clockErrorMs: number;
  /** The program as this device downloaded it. It falls behind the administrator's edits. */
  download: Package;
  session?: { user: User; token: string };
  tabs: OpenTab[];
  /** For each user who has signed in here, the lessons shown as completed. */
  shownCompleted: Map<User, Set<string>>;
};

export type World = Stage & {
  random: SeededRandom;
  clock: VirtualClock;
  network: Network;
  program: Package;
  users: User[];
  devices: SimDevice[];
  mishaps: "none" | "restores" | "damage";
  backup: Backup | undefined;
  restored: boolean;
  /** Broken promises noticed along the way. */
  problems: string[];
};

/** A call that the faults do not touch. */
export async function call<Body>(school: TestSchool, token: string, method: string, path: string, body?: unknown) {
  const headers = {
    authorization: `Bearer ${token}`,
    ...(body !== undefined && { "content-type": "application/json" }),
  };
  const reply = await school.server.app.inject({
    method: method as "GET",
    url: path,
    headers,
    payload: JSON.stringify(body),
  });
  if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.body}`);
  return (reply.body && reply.json()) as Body;
}

/** Uses up the attempts on an older device, so that one which has not yet heard of them gets refused. */
async function failQuizBeforehand(school: TestSchool, user: User, program: Package, random: SeededRandom) {
  const { id: lessonId, version, quizSettings } = program.lessons.find(({ type }) => type === "quiz")!;
  const { maxAttempts } = quizSettings!;
  const attempts = Array.from({ length: maxAttempts }, () => {
    const id = random.uuid();
    user.story.attempts.set(id, { lessonId, maxAttempts, scores: [0], saved: true });
    return { id, lessonId, lessonVersion: version, answers: [], at: new Date(0).toISOString() };
  });
  await call(school, user.token, "PUT", "/progress", { progress: [], attempts });
}

export async function createWorld(stage: Stage, seed: number): Promise<World> {
  const { school } = stage;
  const random = seededRandom(seed);
  const author = <Body = { id: string }>(method: string, path: string, body?: unknown) =>
    call<Body>(school, school.admin.token, method, path, body);

  const about = { title: `Seed ${seed}`, description: "", areaIds: ["procurement"], level: "beginner", hours: 1 };
  const { id: programId } = await author("POST", "/admin/programs", about);
  const module = await author("POST", `/admin/programs/${programId}/modules`, { title: "Module" });
  for (const lesson of stage.lessons) await author("POST", `/admin/modules/${module.id}/lessons`, lesson);
  await author("PATCH", `/admin/programs/${programId}`, { status: "published" });
  const program = await author<Package>("GET", `/programs/${programId}/package`);

  const mishaps = random.pick(["none", "restores", "damage"] as const);
  const backup = mishaps === "restores" && random.chance(0.4) ? await backUp(school.db, programId) : undefined;

  const users: User[] = [];
  for (const mark of ["α", "β"]) {
    const id = await ensureUser(school.server.school, `${random.uuid()}@example.org`);
    const { token } = await startSession(school.server.school, id, "observer");
    await call(school, token, "POST", "/enrollments", { programId });
    const user = { id, mark, token, story: createStory() };
    if (!backup && random.chance(0.25)) await failQuizBeforehand(school, user, program, random);
    users.push(user);
  }

  const devices = ["phone", "tablet", "browser"].map((id): SimDevice => ({
    id,
    disk: createMemoryDisk(),
    offline: false,
    storageFailing: false,
    damaged: false,
    writesUntilKill: Infinity,
    clockErrorMs: 0,
    download: program,
    tabs: [],
    shownCompleted: new Map(),
  }));
  const clock = createVirtualClock();
  clock.setWall(school.server.school.now());
  const network = createNetwork(random, (request) => deliver(school, request));
  return { ...stage, random, clock, network, program, users, devices, mishaps, backup, restored: false, problems: [] };
}

async function faultOf({ random }: World, device: SimDevice, storeCall: StoreCall): Promise<StoreFault | undefined> {
  // Calls take different times, so that concurrent work interleaves.
  for (let ticks = random.below(3) * 8; ticks > 0; ticks -= 1) await Promise.resolve();
  if (isWrite(storeCall) && (device.writesUntilKill -= 1) === 0)
    return random.pick(["killBefore", "killAfter"] as const);
  if (device.storageFailing && random.chance(0.4)) return random.pick(["fail", "fail", "failAfter"] as const);
  return undefined;
}

/** Notes every completion that the tab shows, and objects if one goes away for any reason but a lost attempt or damage. */
function watchCompletions(world: World, device: SimDevice, user: User, { engine }: Tab): void {
  const onDevice = device.shownCompleted.get(user) ?? new Set();
  device.shownCompleted.set(user, onDevice);
  const inTab = new Set(onDevice);
  engine.state.subscribe(() => {
    const state = engine.state.get();
    if (!state.loaded) return;
    const attempts = [...state.attempts.values()];
    for (const id of new Set([...inTab, ...state.progress.keys(), ...attempts.map(({ lessonId }) => lessonId)])) {
      if (lessonStateOf(state, id) === "completed") {
        for (const shown of [inTab, onDevice]) shown.add(id);
        user.story.lesson(id).completed = true;
      } else if (device.damaged || (world.restored && user.story.isQuiz(id))) {
        inTab.delete(id);
      } else if (inTab.has(id) && !attempts.some(({ lessonId, refused }) => lessonId === id && refused)) {
        world.problems.push(`A completed lesson reverted on the ${device.id}.`);
      }
    }
  });
}

export function launchTab(world: World, device: SimDevice): void {
  if (!device.session) return;
  const { user, token } = device.session;
  const tab = openTab({
    user: { id: user.id, token, deviceId: device.id },
    disk: device.disk,
    carry: world.network.carrier(device),
    clock: { ...world.clock, now: () => world.clock.now() + device.clockErrorMs },
    random: world.random,
  });
  tab.store.fault = (storeCall) => faultOf(world, device, storeCall);
  watchCompletions(world, device, user, tab);
  device.tabs.push(Object.assign(tab, { editors: new Map(), launches: new Map() }));
  void tab.engine.start();
}

export async function signIn(world: World, device: SimDevice, user: User): Promise<void> {
  for (const tab of device.tabs.splice(0)) {
    void tab.engine.stop();
    tab.connection.stop();
  }
  const { token } = await startSession(world.school.server.school, user.id, device.id);
  device.session = { user, token };
  launchTab(world, device);
}

/** Drops the tabs that died or heard a 401. */
export function sweepTabs(device: SimDevice): void {
  if (device.tabs.some(({ signedOut }) => signedOut)) {
    for (const { store } of device.tabs) store.kill();
    device.session = undefined;
  }
  device.tabs = device.tabs.filter(({ store }) => !store.dead);
}

export async function drainNetwork({ network }: World): Promise<void> {
  do await flush();
  while (await network.move());
}
