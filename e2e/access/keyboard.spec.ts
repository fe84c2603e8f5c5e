import {
  createProgram,
  questions,
  quizLesson,
  simulationLesson,
  videoLesson,
  caseStudyLesson,
} from "../../server/testing";
import { openAsAdmin } from "../steps/admin";
import { box, button, checkbox, heading, radio, row, sheet, tab } from "../steps/controls";
import { openFirstLesson } from "../steps/enrolled";
import { REFLECTION, simulationFrame } from "../steps/lessons";
import { expect, test } from "../support";

/** Presses Tab until the control has the focus, and fails if the keyboard never gets there. */
async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 80; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
}

const press = (control, key = "Enter") => tabTo(control).then(() => control.page().keyboard.press(key));
const type = (control, text) => tabTo(control).then(() => control.page().keyboard.type(text));

async function expectKeyLeadsTo(key, control) {
  await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
}

test("a learner gets from Sign-in to a certificate by keyboard alone", async ({ school, device }) => {
  const lessons = [
    videoLesson({ durationSec: 2 }),
    quizLesson({ questions: questions(1) }),
    simulationLesson(),
    caseStudyLesson(),
  ];
  await createProgram(school.admin, { title: "Fair tenders", lessons });
  const { page } = device;
  async function finishLesson() {
    await expect(page.getByText("All done here")).toBeVisible();
    await press(button(page, "Mark complete"));
  }

  await device.open();
  await type(box(page, "E-mail"), "new@example.org\n");
  await expect(box(page, "Code")).toBeFocused();
  await page.keyboard.type(`${school.codeFor("new@example.org")}\n`);
  await type(box(page, "Display name"), "Learner");
  await press(checkbox(page, "Procurement"), "Space");
  await press(button(page, "Continue"));
  await press(button(page, "Save"));
  await press(tab(page, "Home"), "ArrowRight");
  await expectKeyLeadsTo("Space", heading(page, "Catalog"));
  await press(button(page, "Level"));
  await press(sheet(page).getByRole("radio").first(), "ArrowDown");
  await expect(radio(page, "Beginner")).toBeFocused();
  await expectKeyLeadsTo("Space", button(page, "Level: Beginner"));
  await press(button(page, /Fair tenders/));
  await press(button(page, "Enroll"));
  await press(row(page, "Start"));

  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await press(page.locator("video"), "Space");
  await finishLesson();
  await press(radio(page, "Right"), "Space");
  await press(button(page, "Submit"));
  await finishLesson();
  await press(simulationFrame(page).getByRole("button"));
  await finishLesson();
  await type(box(page, "Your reflection"), REFLECTION);
  await finishLesson();

  await press(button(page, "See certificate"));
  const handedOver = page.waitForEvent("download");
  await press(row(page, "Download PDF"));
  expect((await handedOver).suggestedFilename()).toMatch(/\.pdf$/);
});

test("arrow keys choose in a radio group, Tab stops in it once, and the next question takes the focus", async ({
  school,
  device,
}) => {
  const { page } = device;
  await openFirstLesson(school, device, [quizLesson({ questions: questions(2) })]);
  await expect(heading(page, "Question 1?")).toBeVisible();
  await expect(heading(page, "Quiz lesson")).toBeFocused();
  await expectKeyLeadsTo("Tab", radio(page, "Right"));
  for (const [key, name] of [
    ["ArrowDown", "Wrong"],
    ["ArrowRight", "Right"],
    ["ArrowUp", "Wrong"],
    ["Home", "Right"],
  ]) {
    await expectKeyLeadsTo(key, radio(page, name));
    await expect(radio(page, name)).toBeChecked();
  }
  await expectKeyLeadsTo("Tab", button(page, "Next"));
  await expectKeyLeadsTo("Enter", heading(page, "Question 2?"));
  await expectKeyLeadsTo("Tab", radio(page, "Right"));
});

test("the focus goes to each new screen's heading, and back to where it left", async ({ school, device }) => {
  await createProgram(school.admin, { title: "Fair tenders", lessons: [quizLesson(), caseStudyLesson()] });
  const page = await openAsAdmin(device, school, "/");
  await expect(heading(page, "Home")).toBeFocused();
  await tabTo(tab(page, "Home"));
  await expectKeyLeadsTo("End", tab(page, "Admin"));
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
  await expectKeyLeadsTo("Enter", heading(page, "Admin"));

  await tabTo(radio(page, "Programs"));
  await expectKeyLeadsTo("ArrowLeft", radio(page, "School"));
  await tabTo(row(page, "Areas"));
  await expectKeyLeadsTo("Enter", heading(page, "Areas"));
  await tabTo(button(page, "Add area"));
  await expectKeyLeadsTo("Enter", box(page, "Name"));
  await expect(sheet(page)).toBeVisible();
  await expectKeyLeadsTo("Escape", button(page, "Add area"));
  await tabTo(button(page, "Back"));
  await expectKeyLeadsTo("Enter", row(page, "Areas"));

  await radio(page, "Programs").click();
  await row(page, "Fair tenders").click();
  await tabTo(radio(page, "Published"));
  await expectKeyLeadsTo("ArrowRight", radio(page, "Archived"));
  await expectKeyLeadsTo("ArrowRight", radio(page, "Draft"));
  await expect(sheet(page)).toBeHidden();
});

test("a sheet whose opener is gone hands the focus to the heading", async ({ school, device }) => {
  const { page } = device;
  const learner = await school.learner();
  const thread = await school.admin.post("/forums/general/threads", { title: "Lots", body: "How many?" });
  await learner.post(`/threads/${thread.id}/posts`, { body: "Two." });
  await device.signIn(learner.email);
  await device.open(`/thread/${thread.id}`);
  await press(button(page, "Delete post"));
  await press(button(sheet(page), "Delete"));
  await expect(page.getByRole("heading", { level: 1 })).toBeFocused();
});

test("in a long form with errors, every stop shows its focus and stands clear of the footer", async ({
  school,
  newDevice,
}) => {
  const page = await openAsAdmin(await newDevice({ viewport: { width: 375, height: 480 } }), school, "/manage/new");
  const save = button(page, /^(Save|Create)/);
  await save.click();
  await tabTo(button(page, "Back"));
  const focused = page.locator(":focus");

  do {
    await page.keyboard.press("Tab");
    const look = () =>
      focused.evaluate((element) => {
        const isField = element.matches("input, textarea");
        const { outlineStyle, outlineWidth, outlineOffset, borderColor } = getComputedStyle(
          isField ? element.parentElement : element,
        );
        const ring = outlineStyle !== "none" && parseFloat(outlineWidth) > 0 && outlineOffset !== "0px";
        const { left, top, width } = element.getBoundingClientRect();
        const inView = element.contains(document.elementFromPoint(left + width / 2, top + 10));
        return { name: element.ariaLabel ?? element.textContent, ring, borderColor, inView };
      });
    await expect.poll(look).toMatchObject({ inView: true });
    const { name, ring, borderColor } = await look();
    expect(ring || borderColor === "rgb(22, 51, 0)", `${name} shows the focus`).toBe(true);
  } while (!(await save.evaluate((element) => element === document.activeElement)));
});
