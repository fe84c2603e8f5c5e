import { killApp, launchApp, launchWithoutScreen, signIn, until } from "./support/app";
import { startSchoolProcess } from "./support/school";

const [SUCCESS, FAILED] = [1, 2];
const HOUR_MS = 3_600_000;
let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

const session = () => jest.requireActual("../../src/data/auth").auth.currentSession();
const shown = () => phone.onShow.map(({ content }) => content.body);
const isStored = (ending) => expect([...phone.storage.keys()].some((key) => key.endsWith(ending))).toBe(true);
const inboxHas = (title) =>
  until(async () => expect(JSON.stringify(await school.get("/notifications"))).toContain(title));

function addDeadline(program, title, inMs) {
  const body = { title, dueAt: new Date(Date.now() + inMs).toISOString() };
  return school.adminPost({ path: `/admin/programs/${program.id}/assignments`, body });
}

async function announce(program, title) {
  await addDeadline(program, title, 10 * HOUR_MS);
  await inboxHas(title);
}

async function signedIn(before) {
  const enrolled = await school.enrolledLearner();
  await before?.(enrolled.program);
  const app = launchApp();
  await signIn(app, school, enrolled.learner.email);
  await app.see(enrolled.program.title);
  await until(() => isStored("inbox-alerts/known"));
  return { ...enrolled, app };
}

test("with no screen mounted it uploads the queue and shows a new item once, whose tap opens its target", async () => {
  const { program, lessons } = await signedIn((program) => announce(program, "Before this phone"));
  phone.connect("none");
  await session().sync.saveReflection(lessons[3], "Written in a tunnel.", {});
  launchWithoutScreen();
  expect(await phone.runTask()).toBe(FAILED);
  killApp();
  phone.connect("wifi");
  await announce(program, "Report");

  phone.keychainLocked = true;
  launchWithoutScreen();
  await phone.runTask();
  expect(shown()).toEqual([]);
  phone.keychainLocked = false;
  expect(await phone.runTask()).toBe(SUCCESS);
  expect(JSON.stringify(await school.get("/progress"))).toContain("Written in a tunnel.");
  expect(shown()).toEqual([`Report (${program.title})`]);

  const process = launchWithoutScreen();
  await phone.runTask();
  expect(shown()).toHaveLength(1);

  const inTask = session();
  phone.lastTap = { notification: { request: phone.onShow[0] } };
  await process.open().see(/^Download for offline/);
  expect(session()).toBe(inTask);
});

test("beside a running app it repeats neither what the inbox showed nor the phone's own reminder", async () => {
  const { app, program } = await signedIn();
  await announce(program, "Seen in the app");
  await addDeadline(program, "Scheduled here", 48 * HOUR_MS + 8_000);
  app.moveTo("active");
  await until(() => expect(phone.reminders).toHaveLength(2));
  app.router.push("/inbox");
  await app.see(`Seen in the app (${program.title})`);
  app.router.push(`/program/${program.id}`);
  await app.see(/^Download for offline/);
  const running = session();
  await app.leave();

  await inboxHas("Scheduled here");
  await announce(program, "News");
  await phone.runTask();
  expect(shown()).toEqual([`News (${program.title})`]);
  expect(session()).toBe(running);

  app.comeBack();
  await jest.requireActual("../../src/data/auth").auth.signOut();
  await announce(program, "After Sign out");
  launchWithoutScreen();
  await phone.runTask();
  expect(shown()).toEqual([]);
});
