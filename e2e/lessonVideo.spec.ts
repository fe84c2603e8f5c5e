import { caseStudyLesson, videoBytes, videoLesson } from "../server/testing";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { lessonPath, markComplete, readyVideo, seekVideo, videoPosition, watchVideo } from "./steps/lessons";
import { expect, TABLET, test } from "./support";

const lectureAndCase = (video = {}) => [videoLesson({ durationSec: 20, ...video }), caseStudyLesson()];
const percentOnServer = async (learner) => (await learner.get("/progress")).enrollments[0].percent;

test("acceptance check 4: playback resumes at the saved position, and percent waits for completion", async ({
  school,
  device,
}) => {
  const { learner, lessons } = await openFirstLesson(school, device, lectureAndCase({ body: "Welcome, colleagues." }));
  await expect(device.page.getByText("Welcome, colleagues.")).toBeVisible();
  await watchVideo(device.page, { toSec: 10, rate: 2 });
  const stoppedAt = await videoPosition(device.page);
  await expectOnServer(learner, lessons[0], { state: "inProgress", positionSec: Math.floor(stoppedAt) });

  await device.reopen(lessonPath(lessons[0]));
  await expect.poll(() => videoPosition(device.page)).toBeCloseTo(stoppedAt, 1);
  await expect(device.page.getByText(`Watched ${Math.floor(stoppedAt * 5)} % of the 90 % needed`)).toBeVisible();
  expect(await percentOnServer(learner)).toBe(0);

  await watchVideo(device.page);
  await markComplete(device.page);
  await expect(device.page).toHaveURL(new RegExp(lessons[1].id));
  await expect.poll(() => percentOnServer(learner)).toBe(50);
});

test("seeking and watching the same part again earn nothing, and a rewind holds", async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, lectureAndCase());
  for (let round = 0; round < 3; round += 1) {
    await seekVideo(device.page, 12);
    await watchVideo(device.page);
  }
  await device.page.getByRole("button", { name: "Mark complete" }).click();
  await expect(device.page.getByRole("status").filter({ hasText: "Not yet" })).toContainText(
    "Watched 40 % of the 90 %",
  );
  await expectOnServer(learner, lessons[0], {
    state: "inProgress",
    watched: { [lessons[0].files[0].sha256]: [[12, 20]] },
  });

  await seekVideo(device.page, 3);
  await device.page.getByRole("button", { name: "Back", exact: true }).click();
  await device.page.getByRole("button", { name: new RegExp(`^${lessons[0].title}`) }).click();
  await expect.poll(() => videoPosition(device.page)).toBe(3);
});

test("the position is stored while the video plays, with no pause", async ({ school, device }) => {
  const { learner, lessons } = await openFirstLesson(school, device, lectureAndCase());
  const video = await readyVideo(device.page);
  await video.evaluate((element) => Object.assign(element, { muted: true, loop: true }).play());
  const row = async () => (await learner.get("/progress")).progress.find(({ lessonId }) => lessonId === lessons[0].id);
  await expect.poll(async () => (await row())?.positionSec ?? 0).toBeGreaterThanOrEqual(4);
  await expect(video).toHaveJSProperty("paused", false);
});

test("a video whose file is missing says unavailable, and plays once the file is back", async ({
  school,
  newDevice,
}) => {
  const device = await newDevice({ serviceWorkers: "block" });
  const missing = {
    status: 404,
    headers: { "X-Api-Version": "1" },
    json: { error: { code: "not_found", message: "" } },
  };
  await device.context.route("**/media/**", (route) => route.fulfill(missing));
  await openFirstLesson(school, device, lectureAndCase());
  await expect(device.page.getByText("This lesson is unavailable")).toBeVisible();

  await device.context.unroute("**/media/**");
  await device.page.getByRole("button", { name: "Try again" }).click();
  await readyVideo(device.page);
});

test("a video whose address stops working goes on from the same place", async ({ school, device }) => {
  await openFirstLesson(school, device, lectureAndCase());
  await watchVideo(device.page, { toSec: 6 });
  const stoppedAt = await videoPosition(device.page);
  const failed = await device.page.locator("video").elementHandle();
  await failed.dispatchEvent("error");
  await failed.waitForElementState("hidden");
  await expect.poll(() => videoPosition(device.page)).toBeCloseTo(stoppedAt, 1);
});

test("offline, a lesson that isn't downloaded says so, and opens by itself on reconnect", async ({
  school,
  newDevice,
}) => {
  const device = await newDevice({ viewport: TABLET });
  const { lessons } = await openFirstLesson(school, device, lectureAndCase());
  await readyVideo(device.page);
  await device.goOffline();
  await device.page.getByRole("navigation", { name: "Lessons" }).getByText(lessons[1].title).first().click();
  await expect(device.page.getByText("This lesson isn't downloaded")).toBeVisible();

  await device.goOnline();
  await expect(device.page.getByRole("textbox", { name: "Your reflection" })).toBeVisible();
});

test("a stream that stalls says so instead of spinning", async ({ school, newDevice }) => {
  const device = await newDevice({ serviceWorkers: "block" });
  await device.context.clock.install();
  const stall = (route) => route.request().resourceType() === "media" || route.fallback();
  await device.context.route("**/*", stall);
  await openFirstLesson(school, device, lectureAndCase());
  await device.page.locator("video").waitFor();
  await device.context.route("**/media/**", (route) => route.abort());
  await expect(async () => {
    await device.context.clock.fastForward(15_000);
    await expect(device.page.getByText("This lesson isn't downloaded")).toBeVisible({ timeout: 2_000 });
  }).toPass({ timeout: 30_000 });
});

test("a video reopens on what is unwatched, offers each such part, and says when it was replaced", async ({
  school,
  device,
}) => {
  const { learner, lessons } = await openFirstLesson(school, device, lectureAndCase());
  await seekVideo(device.page, 4);
  await watchVideo(device.page, { toSec: 6, rate: 2 });
  const stoppedAt = await videoPosition(device.page);
  await seekVideo(device.page, 15);
  await watchVideo(device.page);
  await expectOnServer(learner, lessons[0], { positionSec: 20 });

  await device.reopen(lessonPath(lessons[0]));
  const parts = device.page.getByRole("group", { name: "Not watched yet" }).getByRole("button");
  await expect(parts).toHaveText(["0:00–0:04", /^0:0\d–0:15$/]);
  expect(await videoPosition(device.page)).toBe(0);
  await parts.last().click();
  await expect.poll(() => videoPosition(device.page)).toBeCloseTo(stoppedAt, 1);

  const { path } = await school.admin.upload(videoBytes({ durationSec: 10 }), "shorter.mp4");
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { mediaPath: path });
  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.getByText("The school has replaced this video")).toBeVisible();
  expect(await videoPosition(device.page)).toBe(0);
});
