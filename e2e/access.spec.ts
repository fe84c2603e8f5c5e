import {
  caseStudyLesson,
  createProgram,
  questions,
  quizLesson,
  simulationLesson,
  videoLesson,
} from "../server/testing";
import { clippedAtDoubleSize, expectNoViolations, tabTo } from "./steps/access";
import { lessonPath, REFLECTION, simulationFrame } from "./steps/lessons";
import { expect, PHONE, TABLET, test } from "./support";

const TITLE = "Interinstitutional procurement for regional and municipal administrations";

function publish(school) {
  const lessons = [
    videoLesson({ durationSec: 2 }),
    quizLesson({ questions: questions(1) }),
    simulationLesson(),
    caseStudyLesson(),
  ];
  return createProgram(school.admin, { title: TITLE, outcomes: ["Run a tender"], lessons });
}

function toolsOf(page) {
  const named = (role) => (name) => page.getByRole(role, { name }).last();
  async function audit(arrived) {
    await expect(arrived).toBeVisible();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    await expectNoViolations(page);
    expect(await clippedAtDoubleSize(page)).toEqual([]);
  }
  return {
    button: named("button"),
    box: named("textbox"),
    tab: named("tab"),
    audit,
    visit: (control, arrived) => control.click().then(() => audit(arrived)),
  };
}

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${size}, with no axe violation and nothing cut off at 200 % text`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: "reduce" } });

    test("from Sign-in to a downloaded program", async ({ school, device }) => {
      await publish(school);
      const { page } = device;
      const { button, box, tab, audit, visit } = toolsOf(page);
      await device.open();
      await visit(button("Send code"), page.getByRole("alert"));
      await box("E-mail").fill("new@example.org");
      await visit(button("Send code"), box("Code"));
      await box("Code").fill(school.codeFor("new@example.org"));
      await button("Sign in").click();
      await box("Display name").fill("Learner");
      await visit(page.getByRole("checkbox", { name: "Procurement" }), button("Continue"));
      await visit(button("Continue"), box("Goal 1"));
      await box("Goal 1").fill("Run an open tender from the first notice to the signed contract");
      await visit(button("Save"), button(TITLE));
      await visit(button("Edit goals"), box("Goal 1"));
      await button("Back").click();
      await visit(tab("Catalog"), box("Search programs"));
      await visit(button("Format"), page.getByRole("dialog", { name: "Format" }));
      await page.keyboard.press("Escape");
      await button(TITLE).click();
      await button("Enroll").click();
      await visit(button("Download for offline"), page.getByText("Available offline"));
      await visit(button("Manage downloads"), button("Delete all"));
      await visit(button("Delete all"), page.getByRole("dialog"));
      await device.open("/my-progress");
      await device.goOffline();
      await audit(page.getByRole("img", { name: /Bar chart/ }));
    });

    test("lessons, forums and the inbox", async ({ school, device }) => {
      const learner = await school.learner();
      const { program, lessons } = await publish(school);
      await learner.post("/enrollments", { programId: program.id });
      const { page } = device;
      const { button, box, tab, audit, visit } = toolsOf(page);
      await device.signIn(learner.email);
      await visit(button("Continue"), page.locator("video"));
      await device.open(lessonPath(lessons[1]));
      await audit(button("Submit"));
      await visit(button("Submit"), page.getByRole("dialog"));
      await visit(button("Submit anyway"), button("Retry"));
      await device.open(lessonPath(lessons[2]));
      await audit(simulationFrame(page).getByRole("button"));
      await device.open(lessonPath(lessons[3]));
      await audit(box("Your reflection"));

      await device.open();
      await visit(tab("Notifications"), page.getByRole("switch").first());
      await visit(tab("Forums"), button("General"));
      await visit(button("General"), button("New thread"));
      await visit(button("New thread"), box("Message"));
      await box("Title").fill(TITLE);
      await box("Message").fill("How long may a framework agreement run?");
      await visit(button("Post thread"), box("Reply"));
      await visit(button("Link a lesson"), page.getByRole("dialog"));
    });
  });
}

test("a learner gets from Sign-in to a certificate by keyboard alone", async ({ school, device }) => {
  await publish(school);
  const { page } = device;
  const { button, box, tab } = toolsOf(page);
  const press = (control, key = "Enter") => tabTo(control).then(() => page.keyboard.press(key));
  const type = (control, text) => tabTo(control).then(() => page.keyboard.type(text));
  async function finishLesson() {
    await expect(page.getByText("All done here")).toBeVisible();
    await press(button("Mark complete"));
  }

  await device.open();
  await type(box("E-mail"), "new@example.org\n");
  await tabTo(box("Code"));
  await page.keyboard.type(`${school.codeFor("new@example.org")}\n`);
  await type(box("Display name"), "Learner");
  await press(page.getByRole("checkbox", { name: "Procurement" }), "Space");
  await press(button("Continue"));
  await press(button("Save"));
  await press(tab("Catalog"), "Space");
  await press(button("Level"));
  await press(page.getByRole("radio", { name: "Beginner" }), "Space");
  await expect(button("Level: Beginner")).toBeFocused();
  await press(button(TITLE));
  await press(button("Enroll"));
  await press(button("Start"));

  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await press(page.locator("video"), "Space");
  await finishLesson();
  await press(page.getByRole("radio", { name: "Right" }), "Space");
  await press(button("Submit"));
  await finishLesson();
  await press(simulationFrame(page).getByRole("button"));
  await finishLesson();
  await type(box("Your reflection"), REFLECTION);
  await finishLesson();

  await press(button("See certificate"));
  const handedOver = page.waitForEvent("download");
  await press(button(/^Download PDF/));
  expect((await handedOver).suggestedFilename()).toMatch(/\.pdf$/);
});
