import { killApp, launchApp, launchWithoutScreen, signIn, until } from "./support/app";
import { startSchoolProcess } from "./support/school";

const HOUR_MS = 3_600_000;
let onDevice;
let school;

const core = jest.requireMock("expo-modules-core");
const localization = { getLocales: () => onDevice.map((languageTag) => ({ languageTag })) };
jest.doMock("expo-modules-core", () => ({
  ...core,
  requireNativeModule: (name) => (name === "ExpoLocalization" ? localization : core.requireNativeModule(name)),
}));

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

test("the app follows the phone's languages from a first start in airplane mode", async () => {
  onDevice = ["de-DE", "es-ES"];
  phone.connect("none");
  const app = launchApp();
  await app.see("Enviar código");
  onDevice = ["fr-FR"];
  app.moveTo("active");
  await app.see("Envoyer le code");
});

test("a choice made offline rewords the reminders, and a closed app's alerts follow it", async () => {
  onDevice = ["en-US"];
  const { learner, program } = await school.enrolledLearner();
  const addDeadline = (title, hours) =>
    school.adminPost({
      path: `/admin/programs/${program.id}/assignments`,
      body: { title, dueAt: new Date(Date.now() + hours * HOUR_MS).toISOString() },
    });
  const reminders = () => phone.reminders.map(({ content }) => content.body);
  await addDeadline("Later", 100);
  const app = launchApp();
  await signIn(app, school, learner.email);
  await until(() => expect(reminders()).toEqual(["Due in 48 hours", "Due in 24 hours"]));
  await until(() => expect([...phone.storage.keys()].join()).toContain("inbox-alerts/known"));

  phone.connect("none");
  await app.press("Account");
  await app.press(/^Language/);
  await app.press("Polski", "radio");
  await until(() => expect(reminders()).toEqual(["Termin za 48 godzin", "Termin za 24 godziny"]));
  killApp();

  phone.connect("wifi");
  await addDeadline("Soon", 10);
  await until(async () => expect(JSON.stringify(await school.get("/notifications"))).toContain("Soon"));
  launchWithoutScreen();
  await phone.runTask();
  // The server announces her program in the background, before or after the app first read the inbox.
  const titles = phone.onShow.map(({ content }) => content.title).filter((title) => title !== "Nowe szkolenie");
  expect(titles).toEqual(["Termin w ciągu 24 godzin"]);

  launchApp();
  await until(async () => expect((await school.get("/me")).language).toBe("pl"));
});
