import { createHash } from "node:crypto";
import { extractText } from "unpdf";
import {
  caseStudyLesson,
  createProgram,
  questions,
  quizLesson,
  simulationLesson,
  videoLesson,
} from "../../server/testing";
import { courseLesson } from "../../server/testing/courses";
import { scoCourse } from "../../tests/support/scormCourses";
import { lessonPath, REFLECTION } from "../steps/lessons";
import { expect, OFFLINE_BANNER, test as base } from "../support";
import { Firefox } from "./firefox";

const BLANK_ICON = '[aria-hidden="true"] > [dir]:empty';

const test = base.extend<{ firefox: Firefox }>({
  firefox: async ({ school }, provide, info) => {
    const firefox = new Firefox(school.url);
    await provide(firefox);
    try {
      if (info.status !== "passed") await firefox.page?.screenshot({ path: info.outputPath("failure.png") });
    } finally {
      await firefox.close();
    }
    expect(firefox.crashes).toEqual([]);
  },
});

const complete = {
  async video({ page }: Firefox) {
    await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    const frames = await page.$eval("video", async (video) => {
      const ended = new Promise((resolve) => video.addEventListener("ended", resolve));
      video.muted = true;
      video.playbackRate = 2;
      await video.play();
      await ended;
      return video.getVideoPlaybackQuality().totalVideoFrames;
    });
    expect(frames).toBeGreaterThan(1);
  },

  async quiz(firefox: Firefox, lesson) {
    for (const [index, { options, correct }] of lesson.questions.entries()) {
      await firefox.see(`Question ${index + 1} of ${lesson.questions.length}`);
      await firefox.press(options[correct[0]], "radio");
      await firefox.press(index < lesson.questions.length - 1 ? "Next" : "Submit");
    }
    await firefox.see("Passed");
  },

  async simulation(firefox: Firefox) {
    const frame = await firefox.page.waitForFrame((found) => Boolean(found.parentFrame()?.parentFrame()));
    await firefox.press("Finish", "button", frame);
  },

  async caseStudy(firefox: Firefox, { files: [{ name, sha256 }] }) {
    await firefox.type("Your reflection", REFLECTION);
    await firefox.see("Saved");
    await firefox.press(name);
    await expect.poll(() => createHash("sha256").update(firefox.saved(name)).digest("hex")).toBe(sha256);
    // Firefox shows a saved PDF in a tab of its own.
    await firefox.page.bringToFront();
  },
};

async function enrollAndDownload(firefox: Firefox, school, program, learner) {
  await firefox.start("/");
  await firefox.type("E-mail", `${learner.email}\n`);
  await firefox.see("Enter the 6 digits we sent");
  await firefox.type("Code", `${school.codeFor(learner.email)}\n`);
  await firefox.page.waitForSelector('[role="tab"]');
  await firefox.open(`/program/${program.id}`);
  await firefox.press("Enroll");
  await firefox.press("Download for offline");
  await firefox.see("Available offline");
  await firefox.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
}

test("in Firefox, a program is downloaded, finished after a restart with the server gone, and earns its certificate", async ({
  school,
  firefox,
}) => {
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [
      videoLesson({ durationSec: 10, sizeBytes: 2_500_000 }),
      quizLesson({ questions: questions(2) }),
      simulationLesson(),
      caseStudyLesson(),
    ],
  });
  const learner = await school.learner();

  await test.step("sign in, enroll and download", async () => {
    await enrollAndDownload(firefox, school, program, learner);
  });

  await school.stop();
  await firefox.start(lessonPath(lessons[0]));
  await firefox.see(OFFLINE_BANNER);
  for (const lesson of lessons) {
    await test.step(`finish the ${lesson.type} offline`, async () => {
      await complete[lesson.type](firefox, lesson);
      await firefox.see("All done here");
      await firefox.press("Mark complete");
      await firefox.page.waitForFunction((id) => !location.pathname.endsWith(id), {}, lesson.id);
    });
  }

  await test.step("restart again, and reconnect", async () => {
    await firefox.start("/downloads");
    await firefox.see("items waiting for a connection");
    await expect.poll(() => firefox.page.$$eval(BLANK_ICON, (icons) => icons.length)).toBe(0);
    await school.restart();
    await firefox.see("All progress saved");
    const { progress, enrollments } = await learner.get("/progress");
    expect(progress.map(({ state }) => state)).toEqual(lessons.map(() => "completed"));
    expect(JSON.stringify(progress)).toContain(REFLECTION);
    expect(enrollments).toMatchObject([{ status: "completed", percent: 100 }]);
  });

  await test.step("save the certificate", async () => {
    await firefox.open("/my-progress");
    await firefox.press("Download PDF");
    const pdf = () => firefox.saved(`Certificate - ${program.title}.pdf`);
    await expect.poll(() => pdf().length).toBeGreaterThan(0);
    const [{ serial }] = (await learner.get("/certificates")).items;
    expect((await extractText(new Uint8Array(pdf()), { mergePages: true })).text).toContain(serial);
  });
});

test("in Firefox, a SCORM course opens offline after a restart, resumes after another, and reports on unload", async ({
  school,
  firefox,
}) => {
  const onUnload = `<script>onunload = () => page > 2 && set(cmi.completion, "completed");</script>`;
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [courseLesson(scoCourse("2004", onUnload))],
  });
  await enrollAndDownload(firefox, school, program, await school.learner());
  await school.stop();

  for (const [found, result] of [
    ["Page 1, ab-initio, 0 kept", "In progress"],
    ["Page 2, resume, 10000 kept", "All done here"],
  ]) {
    await firefox.start(lessonPath(lessons[0]));
    const course = await firefox.page.waitForFrame((frame) => frame.url().endsWith("/course/index.html"));
    await course.waitForFunction((text) => document.body?.innerText.includes(text), {}, found);
    await firefox.press("Next page", "button", course);
    await firefox.page.locator('[aria-label="Close course"]').click();
    await firefox.see(result);
  }
});
