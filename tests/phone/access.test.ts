import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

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
