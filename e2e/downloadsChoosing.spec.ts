import type { Page } from "@playwright/test";
import type { Module, Package } from "@/domain/schemas/catalog";
import { addLesson, giveFullVersion, giveSmallVersion, uploadUnconverted, type TestSchool } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { enrolledIn, enrolledInTwoSizes, video } from "../tests/downloads/programs";
import { button, radio, row, sheet } from "./steps/controls";
import { lessonPath, readyVideo } from "./steps/lessons";
import { expect, test, type Device } from "./support";

const panel = (page: Page) => page.getByTestId("package-panel");
const keepNext = (page: Page) => page.getByRole("switch", { name: "Keep my next lessons" });
const downloaded = (page: Page) =>
  page.getByRole("button").filter({ has: page.getByText("Downloaded", { exact: true }) });

/** Lectures 1 to 3 in "First module" and 4 to 5 in "Tenders", each 1 MB or 200 kB. Ends on the program's screen. */
async function openCourse(school: TestSchool, device: Device) {
  const learner = await school.learner();
  const lecture = (number: number) => video(1_000_000, `Lecture ${number}`);
  const { program } = await enrolledInTwoSizes(school, learner, { lessons: [1, 2, 3].map(lecture) });
  const tenders = await school.admin.post<Module>(`/admin/programs/${program.id}/modules`, { title: "Tenders" });
  for (const number of [4, 5]) {
    await giveSmallVersion(school, await addLesson(school.admin, tenders.id, lecture(number)), { sizeBytes: 200_000 });
  }
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  return { ...(await learner.get<Package>(`/programs/${program.id}/package`)), learner, page: device.page };
}

async function playedBytes(page: Page): Promise<number> {
  return (await readyVideo(page)).evaluate(
    async (it: HTMLVideoElement) => (await (await fetch(it.currentSrc)).blob()).size,
  );
}

test("a module and a lesson come alone and small, play offline, and can be removed", async ({ school, device }) => {
  const { page, program, lessons } = await openCourse(school, device);
  await expect(radio(page, "Small · 1 MB")).toBeChecked();
  await expect(radio(page, "Full quality · 5 MB")).toBeVisible();
  await expect(row(page, "Lecture 1")).toContainText("200 kB");
  await expect(page.getByText("400 kB")).toBeVisible();
  await button(page, "Download Tenders").click();
  await button(page, "Download lesson 1").click();
  await expect(downloaded(page)).toHaveText([/Lecture 1/, /Lecture 4/, /Lecture 5/]);
  await expect(panel(page)).toContainText("3 of 5 lessons saved");
  await expect(page.getByText("Available offline")).toBeHidden();

  await device.goOffline();
  await device.reopen(lessonPath(lessons[3]!));
  expect(await playedBytes(device.page)).toBe(200_000);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Remove Tenders").click();
  await expect(sheet(device.page)).toContainText("frees up to 400 kB");
  await button(sheet(device.page), "Remove").click();
  await expect(downloaded(device.page)).toHaveText([/Lecture 1/]);

  await device.goOnline();
  await button(device.page, "Download for offline").click();
  await expect(panel(device.page)).toContainText("Available offline");
});

test("full quality replaces saved videos only when she asks", async ({ school, device }) => {
  const { page, lessons } = await openCourse(school, device);
  await button(page, "Download lesson 1").click();
  await expect(downloaded(page)).toHaveCount(1);
  await radio(page, "Full quality · 5 MB").click();
  await expect(panel(page)).toContainText("1 saved video takes 200 kB, and would take 1 MB.");
  await button(page, "Switch to full quality").click();
  await expect(row(page, "Lecture 1")).toContainText(/Downloaded\s*1 MB/);
  await device.goOffline();
  await device.open(lessonPath(lessons[0]!));
  expect(await playedBytes(page)).toBe(1_000_000);
});

test("low space offers the next three, which follow what she finishes elsewhere", async ({ school, device }) => {
  await device.context.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 150_000_000, usage: 0 });
  });
  const { page, program, lessons, learner } = await openCourse(school, device);
  await button(page, "Download for offline").click();
  await expect(row(sheet(page), "Choose a module or a lesson")).toBeVisible();
  await button(sheet(page), /^Keep my next lessons.*600 kB/).click();
  await expect(downloaded(page)).toHaveText([/Lecture 1/, /Lecture 2/, /Lecture 3/]);
  await expect(keepNext(page)).toBeChecked();

  await completeLessons(learner, lessons.slice(0, 1));
  await device.open(`/program/${program.id}`);
  await expect(downloaded(page)).toHaveText([/Lecture 2/, /Lecture 3/, /Lecture 4/]);
  await expect(panel(page)).toContainText("Next lessons are ready");
});

test("finished lessons are removed on Downloads, and the progress stays", async ({ school, device }) => {
  const { page, lessons, learner } = await openCourse(school, device);
  await button(page, "Download for offline").click();
  await expect(panel(page)).toContainText("Available offline");
  await completeLessons(learner, lessons.slice(0, 2));
  await device.open("/downloads");
  await button(page, "Remove finished lessons").click();
  await expect(sheet(page)).toContainText("2 finished lessons will need a connection again. This frees up to 400 kB.");
  await button(sheet(page), "Remove").click();
  await expect(page.getByText("3 of 5 lessons saved")).toBeVisible();
  await expect(page.getByText("Available offline")).toBeHidden();
  await row(page, "Test program").click();
  await expect(row(page, "Lecture 1")).toContainText("Completed");
});

test("a video that is being converted says so, and comes by itself", async ({ school, device }) => {
  const learner = await school.learner();
  const mediaPath = await uploadUnconverted(school);
  const { program, lessons } = await enrolledIn(school, learner, {
    lessons: [{ type: "video", title: "Clip", mediaPath }],
  });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();
  await expect(row(device.page, "Clip")).toContainText("Waiting for the video to be prepared");
  await giveFullVersion(school, lessons[0]!);
  await expect(panel(device.page)).toContainText("Available offline", { timeout: 40_000 });
});
