import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { UploadTask } from "./standIns/uploadTask";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

const mockPick = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

test("an administrator adds learners from a file, and shares the report that has them", async () => {
  const { program } = await school.enrolledLearner();
  const app = launchApp();
  jest.requireActual("../../node_modules/expo-file-system/src/ExpoFileSystem").default.FileSystemUploadTask =
    UploadTask;
  await signIn(app, school, "admin@example.org");
  await app.see(/Pick a program to start/);
  app.router.push(`/manage/learners/${program.id}`);

  const copy = join(phone.folder, "Caches", "3F2A.tmp");
  writeFileSync(copy, "Imię;Nazwisko;E-mail\r\nZofia;Żak;zofia@example.org\r\n");
  mockPick.mockResolvedValueOnce({ canceled: false, assets: [{ name: "list.csv", uri: pathToFileURL(copy).href }] });
  await app.press("Add learners");
  await app.press("Choose file");
  await app.press("Add 1 learner");
  await app.see("1 learner was added.");

  await app.press("Download report");
  await app.eventually(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].uri).toMatch(/\.csv$/);
  expect(phone.shared[0].bytes.toString()).toContain("Zofia Żak,zofia@example.org");
});
