import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { softwareKey } from "../../server/passkeys/softwareKey.testing";
import { createClient } from "../../server/testing/client";
import { completeLessons } from "../../server/testing/learning";
import { opened } from "./standIns/otherApps";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

/** The native half of react-native-passkeys. It is absent unless a test sets it, as in Expo Go. */
let nativePasskeys;
let school;

const core = jest.requireMock("expo-modules-core");
const orElse = (find) => (name) => (name === "ReactNativePasskeys" && nativePasskeys) || find(name);
jest.doMock("expo-modules-core", () => ({
  ...core,
  requireNativeModule: orElse(core.requireNativeModule),
  requireOptionalNativeModule: orElse(core.requireOptionalNativeModule),
}));

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(() => {
  killApp();
  nativePasskeys = undefined;
});
afterAll(() => school.close());

const filesOnPhone = () =>
  readdirSync(phone.folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

// It comes first because it calls the server itself, and a launch of the app replaces the global `fetch`.
test("a certificate is opened under its title, opens in airplane mode, and goes with the account", async () => {
  const { learner, program, lessons } = await school.enrolledLearner();
  await completeLessons(createClient(school.url, learner.token), lessons);
  let app = launchApp();
  await app.see("Send code");
  expect(app.screen.queryByText("Sign in with a passkey")).toBeNull();
  await signIn(app, school, learner.email);
  await app.press("Progress", "tab");
  await app.press(/^Download PDF/);
  await app.see("On this device");

  phone.connect("none");
  app = launchApp("/my-progress");
  await app.press(/^Open PDF/);
  await app.eventually(() => expect(opened()).toHaveLength(2));
  const [online, offline] = opened();
  expect(basename(fileURLToPath(offline.uri))).toBe(`Certificate - ${program.title}.pdf`);
  expect(offline).toMatchObject({ mimeType: "application/pdf", bytes: online.bytes });
  expect(offline.bytes.toString("latin1")).toMatch(/^%PDF-.*%%EOF\n$/s);
  expect(filesOnPhone()).toHaveLength(2);

  phone.connect("wifi");
  app = launchApp("/account");
  await app.press("Delete account");
  await app.press("Delete for good");
  await app.see("Send code");
  await app.eventually(() => expect(phone.keychain.size).toBe(0));
  expect(filesOnPhone()).toEqual([]);
  expect(JSON.stringify([...phone.storage])).not.toContain(learner.id);
});

test("a passkey made through the phone's library signs in, and cancelling its sheet is no failure", async () => {
  const key = softwareKey();
  const origin = school.url.replace("127.0.0.1", "localhost");
  const cancelled = new Error(phone.android ? "UserCancelled" : "User cancelled the passkey interaction");
  nativePasskeys = {
    isSupported: () => true,
    create: async ({ challenge, rp }) => key.create({ challenge, origin, rpId: rp.id }),
    get: jest.fn(async ({ challenge, rpId }) => key.get({ challenge, origin, rpId })).mockRejectedValueOnce(cancelled),
  };
  const { learner, program } = await school.enrolledLearner();
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.press("Account");
  await app.press("Add a passkey");
  await app.see("Not used yet");
  await app.press("Sign out");

  await app.press("Sign in with a passkey");
  await app.see(/^No passkey was used/);
  await app.press("Sign in with a passkey");
  await app.see(program.title);
});

test("her data goes to the share sheet as a JSON file", async () => {
  const { learner } = await school.enrolledLearner();
  const app = launchApp("/account");
  await signIn(app, school, learner.email);
  await app.press(/^Download my data/);
  await app.eventually(() => expect(phone.shared).toHaveLength(1));
  const [{ uri, mimeType, bytes }] = phone.shared;
  expect([basename(fileURLToPath(uri)), mimeType]).toEqual(["My data.json", "application/json"]);
  expect(JSON.parse(bytes)).toMatchObject({ profile: { email: learner.email }, enrollments: [{ status: "active" }] });
});
