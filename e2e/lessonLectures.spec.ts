import { caseStudyLesson, giveFullVersion, giveSmallVersion, uploadUnconverted, videoLesson } from "../server/testing";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { button, radio, shown } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { ARABIC, choose, drawnCaptions, flipBit, numberedCues } from "./steps/lectures";
import { downloadProgram, lessonPath, readyVideo, seekVideo, videoPosition, watchVideo } from "./steps/lessons";
import { expect, test } from "./support";

const transcript = (page) => page.getByRole("toolbar", { name: "Transcript" });
const expectCaptions = (page, ...texts) => expect.poll(() => drawnCaptions(page)).toEqual(texts);
const expectSource = (page, { path }) =>
  expect(page.locator("video")).toHaveAttribute("src", new RegExp(`${path}($|\\?)`));

test("a stream is small until she chooses, a switch keeps her place, and time watched before it was small counts", async ({
  school,
  device,
}) => {
  const { page } = device;
  const { learner, lessons } = await openFirstLesson(school, device, [
    videoLesson({ durationSec: 60, sizeBytes: 2_000_000 }),
  ]);
  const [full] = lessons[0].files;
  await watchVideo(page, { toSec: 6 });
  const stoppedAt = await videoPosition(page);
  await expectOnServer(learner, lessons[0], { positionSec: Math.floor(stoppedAt) });
  await expect(button(page, /^Video quality/)).toBeHidden();

  const { smallFile } = await giveSmallVersion(school, lessons[0], { sizeBytes: 20_000 });
  await page.reload();
  await expectSource(page, smallFile);
  await expect.poll(() => videoPosition(page)).toBeCloseTo(stoppedAt, 1);
  await (await readyVideo(page)).evaluate((video) => Object.assign(video, { muted: true }).play());
  await button(page, "Video quality: Small · 20 kB").click();
  await radio(page, /^Full quality 2 MB/).click();
  await expectSource(page, full);
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
  expect(await videoPosition(page)).toBeGreaterThan(stoppedAt);
  await watchVideo(page);
  await expectOnServer(learner, lessons[0], { state: "completed" });
  expect(Object.keys((await learner.get("/progress")).progress[0].watched)).toEqual([full.sha256]);

  await page.reload();
  await expectSource(page, full);
});

test("a downloaded lecture that streams in the other size falls back to the download when the connection goes", async ({
  school,
  device,
}) => {
  const { page } = device;
  const { learner, lessons } = await enrolledLearner(school, [videoLesson({ durationSec: 20, sizeBytes: 50_000 })]);
  await giveSmallVersion(school, lessons[0]);
  await device.signIn(learner.email);
  await downloadProgram(device, lessons[0]);
  await device.open(lessonPath(lessons[0]));
  await seekVideo(page, 7);
  await choose(page, "Video quality", "Full quality 50 kB · Needs a connection");
  await expectSource(page, lessons[0].files[0]);
  await device.goOffline();
  await expect(page.locator("video")).toHaveAttribute("src", /^blob:/);
  await expect.poll(() => videoPosition(page)).toBe(7);
});

test("a lecture that was downloaded while it streamed goes on when the connection goes", async ({ school, device }) => {
  const { page } = device;
  await openFirstLesson(school, device, [videoLesson({ durationSec: 20 }), caseStudyLesson()]);
  await seekVideo(page, 7);
  await button(page, /^Download this lesson/).click();
  await expect(shown(page, /^Downloaded/)).toBeVisible();
  await device.goOffline();
  await expect(page.locator("video")).toHaveAttribute("src", /^blob:/);
  await expect.poll(() => videoPosition(page)).toBe(7);
});

test("a lesson that is being converted says so and opens by itself, and one that failed says that", async ({
  school,
  device,
}) => {
  const { page } = device;
  const plan = async () => ({ type: "video", title: "From a phone", mediaPath: await uploadUnconverted(school) });
  const { lessons } = await openFirstLesson(school, device, [plan, plan]);
  await expect(page.getByText("This lesson is still being prepared")).toBeVisible();
  await giveFullVersion(school, lessons[0]);
  await readyVideo(page);

  await school.db.updateTable("recordings").set({ failure: "unreadable" }).where("step", "=", "full").execute();
  await device.open(lessonPath(lessons[1]));
  await expect(page.getByText("This lesson's recording could not be converted")).toBeVisible();
});

test("captions and speed are remembered, also from the browser's own menu, and markup stays text", async ({
  school,
  device,
}) => {
  const markup = "&lt;img src=x onerror=alert(1)&gt; &lt;b&gt;A &amp;amp; B";
  const text = "<img src=x onerror=alert(1)> <b>A &amp; B";
  const en = `WEBVTT\n\n00:00.000 --> 00:04.000\n${markup}\n`;
  const { lessons } = await openFirstLesson(school, device, [
    videoLesson({ captionTexts: { en, ar: ARABIC }, body: "Bring the notice." }),
    videoLesson({ captionTexts: { en, "ar-EG": ARABIC } }),
  ]);
  let { page } = device;
  await expect(transcript(page).getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByText("Bring the notice.")).toBeVisible();
  await seekVideo(page, 1);
  await expectCaptions(page);
  await choose(page, "Captions", "English");
  await expectCaptions(page, text);
  await choose(page, "Speed", "1.5×");
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.5);

  await page.locator("video").evaluate((video) => {
    for (const track of video.textTracks) track.mode = track.language === "ar" ? "showing" : "disabled";
    video.playbackRate = 1.25;
  });
  await expect(button(page, "Speed 1.25×")).toBeVisible();
  await expect(transcript(page).getByText("OECD")).toHaveCSS("direction", "rtl");

  await device.reopen(lessonPath(lessons[1]));
  ({ page } = device);
  await seekVideo(page, 5);
  await expectCaptions(page, "\u200fOECD منظمة دولية.");
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.25);
  await choose(page, "Captions", "Off");
  await expectCaptions(page);
});

test("an hour's transcript draws one page, is one Tab stop, follows the video, and its taps earn nothing", async ({
  school,
  device,
}) => {
  const { page } = device;
  await openFirstLesson(school, device, [
    videoLesson({ durationSec: 3000, captionTexts: { en: numberedCues(1000, 3) } }),
  ]);
  const line = (number) => button(transcript(page), new RegExp(`Line ${number}$`));
  await readyVideo(page);
  await expect(transcript(page).getByRole("button")).toHaveCount(60);
  await button(page, "Later lines").click();
  await line(62).click();
  await expect.poll(() => videoPosition(page)).toBe(183);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect.poll(() => videoPosition(page)).toBe(186);
  await expect(line(63)).toHaveAttribute("aria-current", "true");
  await page.keyboard.press("Tab");
  await expect(transcript(page).locator(":focus")).toHaveCount(0);

  await seekVideo(page, 2980);
  await expect(line(994)).toBeInViewport();
  await expect(page.getByText("Watched 0 % of the 90 % needed")).toBeVisible();
});

test("a damaged caption file does not stop the video, and is mended once connected", async ({ school, device }) => {
  const { page } = device;
  const { lessons } = await openFirstLesson(school, device, [
    videoLesson({ captionTexts: { en: numberedCues(2, 5) } }),
  ]);
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  await flipBit(device, lessons[0].captions[0], 20);
  await device.open(lessonPath(lessons[0]));
  await expect(page.getByText("The captions could not be read")).toBeVisible();
  await watchVideo(page, { toSec: 2 });
  await device.goOnline();
  await expect(transcript(page).getByText("Line 2")).toBeVisible();
});
