import { copyFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { UploadTask } from "./standIns/uploadTask";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

const mockPick = jest.fn();
const mockOpenDay = jest.fn();
const mockOpenTime = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({ open: mockOpenDay }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({ open: mockOpenTime }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

/** The picker hands over a copy in the cache, under a name of its own. */
function choose(name, write) {
  const copy = join(phone.folder, "Caches", "3F2A.tmp");
  write(copy);
  mockPick.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: pathToFileURL(copy).href }] });
}

async function pickMoment(app, moment) {
  if (!phone.android) {
    const picker = await app.eventually(() =>
      app.screen.UNSAFE_getByProps({ mode: "datetime", displayIOS: "compact" }),
    );
    return app.fire(picker, "change", { nativeEvent: { timestamp: moment, utcOffset: 0 } });
  }
  const day = moment - 3_600_000;
  mockOpenDay.mockResolvedValueOnce({ action: "dateSetAction", timestamp: day, utcOffset: 0 });
  mockOpenTime.mockResolvedValueOnce({ action: "timeSetAction", timestamp: moment, utcOffset: 0 });
  await app.press("Due");
  await app.eventually(() => expect(app.screen.getByText(/2090/)).toBeTruthy());
  expect(mockOpenTime).toHaveBeenCalledWith(expect.objectContaining({ value: day }));
}

test("an administrator uploads a video and sets a deadline through the phone's own adapters", async () => {
  const { program } = await school.enrolledLearner();
  const app = launchApp();
  jest.requireActual("../../node_modules/expo-file-system/src/ExpoFileSystem").default.FileSystemUploadTask =
    UploadTask;
  await signIn(app, school, "admin@example.org");
  await app.see(/Pick a program to start/);
  app.router.push(`/manage/program/${program.id}`);

  await app.press(/^Add lesson to/);
  await app.press(/Complete at 90/);
  await app.type("Title", "From the phone");
  choose("empty.mp4", (path) => writeFileSync(path, ""));
  await app.press("Upload video");
  await app.see(/is empty/);
  choose("Διάλεξη #1.mp4", (path) => copyFileSync("server/testing/fixtures/plain.mp4", path));
  await app.press("Upload video");
  await app.see("Διάλεξη #1.mp4");

  app.router.back();
  await app.press("Keep editing");
  await app.press("Save");
  await app.see("From the phone");

  await app.press("Add assignment");
  await app.type("Title", "Hand in");
  await pickMoment(app, Date.parse("2090-03-01T17:00:00Z"));
  await app.press("Save");
  await app.see("Hand in");

  const { lessons } = await school.get(`/programs/${program.id}/package`);
  expect(lessons.at(-1)).toMatchObject({ title: "From the phone", files: [{ name: "Διάλεξη #1.mp4" }] });
  expect((await school.get(`/programs/${program.id}`)).assignments).toMatchObject([
    { dueAt: "2090-03-01T17:00:00.000Z" },
  ]);
});
