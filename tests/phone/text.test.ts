import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

test("a link in a lesson's Markdown is handed to the phone, and an unsafe one stays text", async () => {
  const { learner, program, lessons } = await school.enrolledLearner({ pdfNames: [] });
  const body = "## Thresholds\n\n- Read [the rules](https://example.org/rules)\n- [Not this](pal://account)";
  const path = `/admin/modules/${lessons[0].moduleId}/lessons`;
  const lesson = await school.adminPost({ path, body: { type: "caseStudy", title: "Reading", body } });
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.see(program.title);
  app.router.push(`/lesson/${program.id}/${lesson.id}`);
  await app.see("Thresholds");
  await app.see("[Not this](pal://account)");

  const openURL = jest.spyOn(jest.requireActual("react-native").Linking, "openURL").mockResolvedValue(true);
  await app.press("the rules", "link");
  expect(openURL.mock.calls).toEqual([["https://example.org/rules"]]);
});
