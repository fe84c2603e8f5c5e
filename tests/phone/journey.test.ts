import { createHash } from "node:crypto";
import { opened } from "./standIns/otherApps";
import { loadWebView } from "./standIns/webView";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

const HOUR_MS = 3_600_000;

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

const lessonPath = ({ programId, id }) => `/lesson/${programId}/${id}`;
const serverRow = async ({ id }) => (await school.get("/progress")).progress.find(({ lessonId }) => lessonId === id);

async function signedIn() {
  const enrolled = await school.enrolledLearner();
  const app = launchApp();
  await signIn(app, school, enrolled.learner.email);
  await app.see(enrolled.program.title);
  return { ...enrolled, app };
}

async function readyPlayer(app) {
  await app.eventually(() => expect(phone.player?.status).toBe("readyToPlay"));
  return phone.player;
}

test("sign-in, a download, four lessons in airplane mode after a cold start, and the upload on reconnect", async () => {
  let { app, program, lessons } = await signedIn();
  const [video, quiz, simulation, caseStudy] = lessons;
  expect(phone.keychain.size).toBe(1);
  app.router.push(`/program/${program.id}`);
  await app.press(/^Download for offline/);
  await app.see("Available offline");

  phone.connect("none");
  app = launchApp(lessonPath(video));
  await app.see("Offline – showing saved content");
  const player = await readyPlayer(app);
  expect(player.source.uri).toMatch(/^file:.*\.mp4$/);
  player.playTo(video.durationSec);
  await app.see(`Up next: ${quiz.title}`);
  await app.press("Mark complete");

  for (const [index, { kind, options, correct }] of quiz.questions.entries()) {
    await app.see(`Question ${index + 1} of ${quiz.questions.length}`);
    for (const option of correct) await app.press(options[option], kind === "multi" ? "checkbox" : "radio");
    await app.press(index < quiz.questions.length - 1 ? "Next" : "Submit");
  }
  await app.see("Passed");
  await app.press("Mark complete");

  const webView = await app.eventually(() => app.screen.UNSAFE_getByType("RNCWebView"));
  expect(webView.props.source.html).toContain("default-src 'none'");
  for (const [url, allowed] of [
    ["about:srcdoc", true],
    ["https://example.org/", false],
    ["tel:1", false],
  ]) {
    webView.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } });
    expect(phone.navigationAllowed).toBe(allowed);
  }
  expect(jest.requireActual("react-native").Linking.canOpenURL).not.toHaveBeenCalled();
  webView.props.onMessage({ nativeEvent: { data: '{"type":"complete"}' } });
  await app.see(`Up next: ${caseStudy.title}`);
  await app.press("Mark complete");

  await app.press(new RegExp(`^${caseStudy.files[0].name}`));
  await app.eventually(() => expect(opened()).toHaveLength(1));
  expect(createHash("sha256").update(opened()[0].bytes).digest("hex")).toBe(caseStudy.files[0].sha256);
  await app.type(
    "Your reflection",
    "I would declare the conflict of interest and leave the evaluation to a colleague.",
  );
  await app.see("Saved");
  expect(await serverRow(simulation)).toBeUndefined();

  app = launchApp("/downloads");
  await app.see(/items waiting for a connection/);
  phone.connect("wifi");
  await app.see("All progress saved");
  expect((await school.get("/certificates")).items).toHaveLength(1);
  expect(phone.requests.filter(({ url }) => !url.startsWith(school.url))).toEqual([]);
});

test("a streamed video earns nothing by seeking, is saved on going to the background, and resumes after a kill", async () => {
  let { app, lessons } = await signedIn();
  const [video] = lessons;
  app.router.push(lessonPath(video));
  let player = await readyPlayer(app);
  expect(player.source).toMatchObject({ uri: `${school.url}/media/${video.mediaPath}` });

  player.playTo(4);
  player.dragTo(12);
  player.playbackRate = 2;
  expect(player.preservesPitch).toBe(true);
  player.playTo(15);
  app.moveTo("background");
  await app.see("Watched 35 % of the 90 % needed");
  const watched = {
    [video.files[0].sha256]: [
      [0, 4],
      [12, 15],
    ],
  };
  await app.eventually(async () => expect(await serverRow(video)).toMatchObject({ state: "inProgress", watched }));

  app = launchApp(lessonPath(video));
  player = await readyPlayer(app);
  await app.eventually(() => expect(player.currentTime).toBe(15));
  player.playTo(17);
  await app.press("Back");
  await app.eventually(async () => expect(await serverRow(video)).toMatchObject({ positionSec: 17 }));
});

test("a simulation of 17 MB reaches its frame whole", async () => {
  const { app, lessons } = await signedIn();
  const html = `<!doctype html><title>"Δ" \\ </title><!-- ${"😀 & filler".repeat(1_300_000)} --><script></script>`;
  await school.replaceSimulation({ id: lessons[2].id, html });
  app.router.push(lessonPath(lessons[2]));
  const webView = await app.eventually(() => app.screen.UNSAFE_getByType("RNCWebView"));
  const frames = loadWebView(phone, webView);
  expect(frames.map(({ srcdoc, sandbox }) => [srcdoc.endsWith(html), sandbox])).toEqual([
    [true, "allow-scripts allow-forms allow-modals"],
  ]);
});

test("time in fullscreen counts, although Android then reports the background", async () => {
  const { app, lessons } = await signedIn();
  app.router.push(lessonPath(lessons[0]));
  const player = await readyPlayer(app);
  if (phone.android) app.moveTo("background");
  player.playbackRate = 0.1;
  player.playTo(10);
  app.moveTo("active");
  await app.eventually(async () => expect((await serverRow(lessons[0])).timeSpentSec).toBeGreaterThanOrEqual(99));
});

test("a locked keychain at launch signs nobody out", async () => {
  const { program } = await signedIn();
  phone.keychainLocked = true;
  const app = launchApp();
  await app.see("Your saved data could not be read");
  phone.keychainLocked = false;
  app.moveTo("active");
  await app.see(program.title);
});

test("a deadline's reminders are scheduled on the phone, and go with the token at Sign out", async () => {
  const { learner, program } = await school.enrolledLearner();
  const dueMs = Date.now() + 100 * HOUR_MS;
  const body = { title: "Tender memo", dueAt: new Date(dueMs).toISOString() };
  await school.adminPost({ path: `/admin/programs/${program.id}/assignments`, body });
  const app = launchApp();
  await signIn(app, school, learner.email);
  const hoursBefore = () => phone.reminders.map(({ trigger }) => (dueMs - trigger.timestamp) / HOUR_MS);
  await app.eventually(() => expect(hoursBefore()).toEqual([48, 24]));

  app.router.push("/account");
  await app.press("Sign out");
  await app.eventually(() => expect([phone.reminders, phone.keychain.size]).toEqual([[], 0]));
});

test("every tab and the authoring screen show their content with the phone's own libraries", async () => {
  const { program, lessons } = await school.enrolledLearner();
  await school.adminPost({ path: "/enrollments", body: { programId: program.id } });
  const app = launchApp();
  await signIn(app, school, "admin@example.org");
  await app.see(program.title);
  for (const [path, text] of [
    ["/catalog", program.title],
    ["/my-progress", "No certificates yet"],
    ["/discussions", "General"],
    ["/inbox", "Notifications"],
    ["/manage", program.title],
    [`/manage/program/${program.id}`, lessons[3].title],
  ]) {
    app.router.navigate(path);
    await app.see(new RegExp(text));
  }
});

test("the screen reader is sent to the heading of a tab that opens", async () => {
  const { learner } = await school.enrolledLearner();
  const app = launchApp();
  const sent = jest.requireActual("react-native").AccessibilityInfo.sendAccessibilityEvent;
  await signIn(app, school, learner.email);
  await app.press("Catalog", "tab");

  await app.eventually(() => {
    const [heading, event] = sent.mock.lastCall;
    expect([heading.props.role, heading.props.children, event]).toEqual(["heading", "Catalog", "focus"]);
  });
});
