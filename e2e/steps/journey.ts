import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect } from "../support";
import { lessonPath, markComplete, simulationFrame, takeQuiz, watchVideo, writeReflection } from "./lessons";

export async function downloadProgram(device, learner, program) {
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await device.page.getByRole("button", { name: "Download for offline" }).click();
  await expect(device.page.getByText("Available offline")).toBeVisible();
}

/** The bytes that the browser is handed after a press of this button. */
export async function openedFile(page, name) {
  const handedOver = page.waitForEvent("download");
  await page.getByRole("button", { name }).click();
  return readFile(await (await handedOver).path());
}

const complete = {
  video: (page) => watchVideo(page),
  quiz: (page, { questions }) => takeQuiz(page, questions),
  simulation: (page) => simulationFrame(page).getByRole("button").click(),
  async caseStudy(page, { files }) {
    for (const { name, sha256 } of files) {
      expect(
        createHash("sha256")
          .update(await openedFile(page, name))
          .digest("hex"),
      ).toBe(sha256);
    }
    await writeReflection(page);
  },
};

/** Goes into airplane mode and completes each lesson, closing the app before every one. */
export async function learnAllOffline(device, lessons) {
  await device.goOffline();
  for (const lesson of lessons) {
    await device.reopen(lessonPath(lesson));
    await complete[lesson.type](device.page, lesson);
    await markComplete(device.page);
  }
}
