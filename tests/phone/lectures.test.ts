import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

const CAPTIONS = "WEBVTT\n\n00:01.000 --> 00:03.000\nWelcome\n\n00:12.000 --> 00:14.000\nA &lt;b&gt;tender\n";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

async function open(lecture) {
  const { learner, program, lessons } = await school.enrolledLearner(lecture);
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.see(program.title);
  const path = `/lesson/${program.id}/${lessons[0].id}`;
  app.router.push(path);
  return { app, path };
}

async function readyPlayer(app) {
  await app.eventually(() => expect(phone.player?.status).toBe("readyToPlay"));
  return phone.player;
}

const textIn = (node) => (typeof node === "string" ? node : node.children.map(textIn).join(""));
const seeCaption = (app, text) => app.eventually(() => expect(textIn(app.screen.getByTestId("caption"))).toBe(text));
/** Android draws a player in one view at a time. */
const onlyView = (app) => app.screen.UNSAFE_getByProps({ contentFit: "contain", player: phone.player });

test("captions follow the picture into fullscreen, and they and the speed outlast a restart without starting the video", async () => {
  let { app, path } = await open({ lecture: { durationSec: 20, captionTexts: { en: CAPTIONS } } });
  let player = await readyPlayer(app);
  await app.press("Speed 1×");
  await app.press("1.5×", "radio");
  await app.eventually(() => expect(player.playbackRate).toBe(1.5));
  expect(player.playing).toBe(false);
  await app.press("Captions: Off");
  await app.press("English", "radio");
  player.playTo(2);
  await seeCaption(app, "Welcome");
  expect(onlyView(app).props.fullscreenOptions).toEqual({ enable: false });

  await app.press("Full screen");
  const modal = await app.eventually(() => app.screen.UNSAFE_getByProps({ visible: true, transparent: true }));
  await app.eventually(() => expect(textIn(modal)).toContain("Welcome"));
  expect(modal.findAll((node) => node === onlyView(app))).toHaveLength(1);
  player.playTo(4);
  await seeCaption(app, "");
  await app.press("Exit full screen");
  await app.press(/A <b>tender/);
  await app.eventually(() => expect(player.currentTime).toBe(12));
  player.tick();
  await seeCaption(app, "A <b>tender");
  expect([phone.player, player.playing]).toEqual([player, true]);
  await app.see("Watched 20 % of the 90 % needed");

  app = launchApp(path);
  player = await readyPlayer(app);
  await app.see("Captions: English");
  expect([player.playbackRate, player.playing]).toEqual([1.5, false]);
});

test("an audio lecture plays from the app's own controls, with captions, and completes", async () => {
  const { app } = await open({ lecture: { durationSec: 8, captionTexts: { en: CAPTIONS } }, soundOnly: true });
  const player = await readyPlayer(app);
  await app.press("Captions: Off");
  await app.press("English", "radio");
  app.fire(app.screen.getByLabelText("Position"), "slidingComplete", 2);
  await seeCaption(app, "Welcome");
  await app.press("Back 10 seconds");
  await app.press("Play");
  await app.see("Pause");
  await app.eventually(() => expect(player.currentTime).toBe(0));
  player.tick();
  player.playTo(8);
  await app.see("All done here");
});
