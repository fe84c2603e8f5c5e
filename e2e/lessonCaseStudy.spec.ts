import { caseStudyLesson } from "../server/testing";
import { button } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { lessonPath, REFLECTION, reflectionBox, writeReflection } from "./steps/lessons";
import { expect, test } from "./support";

test("a reflection is kept as typed, and counts characters after trimming", async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, [caseStudyLesson()]);
  const short = `  ${"🏛".repeat(49)}\n`;
  await writeReflection(device.page, short);
  await expect(device.page.getByText("Written 49 of the 50 characters needed")).toBeVisible();

  await device.reopen(lessonPath(lessons[0]));
  await expect(reflectionBox(device.page)).toHaveValue(short);
  await reflectionBox(device.page).press("Control+End");
  await reflectionBox(device.page).pressSequentially("and more");
  await expectOnServer(learner, lessons[0], { state: "completed", reflections: [{ text: `${short}and more` }] });
});

test('a reflection that the device cannot store never says "Saved", and is not lost', async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, [caseStudyLesson()]);
  await writeReflection(device.page, "First");
  await device.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      if (window.full) throw new DOMException("Full", "QuotaExceededError");
      return put.apply(this, given);
    };
    window.full = true;
  });
  await reflectionBox(device.page).fill("First thoughts");
  await expect(device.page.getByText(/Free some space/)).toBeVisible();
  await expect(device.page.getByText("Saved", { exact: true })).toHaveCount(0);
  await button(device.page, "Back").click();
  await button(device.page, "Keep editing").click();

  await device.page.evaluate(() => (window.full = false));
  await device.page.getByRole("button", { name: "Save again" }).click();
  await expectOnServer(learner, lessons[0], { reflections: [{ text: "First thoughts" }] });
});

test("time spent follows the monotonic clock, and stops in the background", async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, [caseStudyLesson()]);
  await reflectionBox(device.page).waitFor();
  await device.page.evaluate(() => {
    const now = performance.now.bind(performance);
    let skippedMs = 0;
    performance.now = () => now() + skippedMs;
    Date.now = () => Date.UTC(2035, 0);
    for (const [ms, value] of [
      [100_000, "hidden"],
      [110_000, "visible"],
    ]) {
      skippedMs += ms;
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await writeReflection(device.page);
  await expectOnServer(learner, lessons[0], { state: "completed" });
  const [{ timeSpentSec }] = (await learner.get("/progress")).progress;
  expect(timeSpentSec).toBeGreaterThanOrEqual(100);
  expect(timeSpentSec).toBeLessThan(210);
});

test("a reflection over the limit is not lost by Mark complete, Back or a restart", async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, [caseStudyLesson()]);
  const overlong = REFLECTION.repeat(130);
  await writeReflection(device.page);
  await reflectionBox(device.page).fill(overlong);
  await expect(device.page.getByText("Too long", { exact: true })).toBeVisible();
  await expect(device.page.getByText("All done here")).toHaveCount(0);
  await button(device.page, "Mark complete").click();
  await expect(device.page.getByRole("status").filter({ hasText: "Not yet" })).toContainText("Shorten");
  await button(device.page, "Back").click();

  await device.reopen(lessonPath(lessons[0]));
  await expect(reflectionBox(device.page)).toHaveValue(overlong);
  const shortened = overlong.slice(0, 10_000);
  await writeReflection(device.page, shortened);
  await expectOnServer(learner, lessons[0], { reflections: [{ text: shortened }] });
  await device.reopen(lessonPath(lessons[0]));
  await expect(reflectionBox(device.page)).toHaveValue(shortened);
});

test("short visits that end in a reload or a closed tab keep their time", async ({ school, device }) => {
  const { learner } = await openFirstLesson(school, device, [caseStudyLesson()]);
  for (const leave of [() => device.page.reload(), () => device.reopen("/")]) {
    await reflectionBox(device.page).waitFor();
    await device.page.waitForTimeout(3_500);
    await leave();
  }
  const stored = async () => (await learner.get("/progress")).progress[0]?.timeSpentSec;
  await expect.poll(stored).toBeGreaterThanOrEqual(6);
});
