import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { createClient } from "../../server/testing/client";
import { completeLessons } from "../../server/testing/learning";
import { opened } from "./standIns/otherApps";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

const namesOf = (files) => files.map(({ uri }) => basename(fileURLToPath(uri)));

async function caseStudyWith(...pdfNames) {
  const { learner, program, lessons } = await school.enrolledLearner({ pdfNames });
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.see(program.title);
  app.router.push(`/lesson/${program.id}/${lessons[0].id}`);
  return { app, learner, lessons };
}

test("an attachment with brackets in its name is shown, and only Android adds a Share button", async () => {
  const { app } = await caseStudyWith("Act [2027] ^{final}.pdf");
  await app.press(/^Act/);
  await app.eventually(() => expect(namesOf(opened())).toEqual(["Act (2027) (final).pdf"]));
  expect(app.screen.queryAllByRole("button", { name: /^Share/ })).toHaveLength(phone.android ? 1 : 0);
});

if (phone.android) {
  test("a second attachment waits for the viewer of the first to close", async () => {
    const { app } = await caseStudyWith("first.pdf", "second.pdf");
    let goBack;
    phone.backFromViewer = new Promise((resolve) => (goBack = resolve));
    await app.press(/^first/);
    await app.press(/^second/);
    await app.eventually(() => expect(app.screen.getAllByText("Opening…")).toHaveLength(2));
    await app.eventually(() => expect(namesOf(phone.viewed)).toEqual(["first.pdf"]));
    goBack();
    await app.eventually(() => expect(namesOf(phone.viewed)).toEqual(["first.pdf", "second.pdf"]));
  });

  test("a phone with no viewer says so, and still shares an attachment and a certificate", async () => {
    phone.viewerTypes = [];
    const { app, learner, lessons } = await caseStudyWith("tender.pdf");
    await app.press(/^tender/);
    await app.see(/^No app on this device opens this kind of file/);
    await app.press("Share: tender.pdf");
    await app.eventually(() => expect(namesOf(phone.shared)).toEqual(["tender.pdf"]));

    await completeLessons(createClient(school.url, learner.token), lessons);
    const reopened = launchApp("/my-progress");
    await reopened.press("Share: Test program");
    await reopened.eventually(() => expect(namesOf(phone.shared)).toContain("Certificate - Test program.pdf"));
  });
}
