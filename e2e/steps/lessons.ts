import { expect, type FrameLocator, type Locator, type Page } from "@playwright/test";
import type { Question } from "@/domain/schemas/catalog";
import type { Device } from "../support";
import { button } from "./controls";

export const REFLECTION = "I would declare the conflict of interest and leave the evaluation to a colleague.";

export const lessonPath = (lesson: { programId: string; id: string }): string =>
  `/lesson/${lesson.programId}/${lesson.id}`;

export async function downloadProgram(device: Device, { programId }: { programId: string }): Promise<void> {
  await device.open(`/program/${programId}`);
  await device.page.getByRole("button", { name: /^Download for offline/ }).click();
  await expect(device.page.getByText("Available offline")).toBeVisible();
}

export async function readyVideo(page: Page): Promise<Locator> {
  const video = page.locator("video");
  await expect(video).toHaveJSProperty("readyState", 4);
  return video;
}

export async function videoPosition(page: Page): Promise<number> {
  return (await readyVideo(page)).evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function seekVideo(page: Page, toSec: number): Promise<void> {
  const video = await readyVideo(page);
  await video.evaluate((element: HTMLVideoElement, sec) => void (element.currentTime = sec), toSec);
  await expect(video).toHaveJSProperty("seeking", false);
}

/** Really plays, from where the video stands to `toSec` or its end. It may stop a little after `toSec`. */
export async function watchVideo(page: Page, { toSec = Infinity, rate = 8 } = {}): Promise<void> {
  const video = await readyVideo(page);
  await video.evaluate(
    (element: HTMLVideoElement, until) =>
      new Promise<void>((resolve, reject) => {
        const timer = setInterval(() => element.currentTime >= until.toSec && element.pause(), 5);
        element.addEventListener("pause", () => resolve(clearInterval(timer)), { once: true });
        element.muted = true;
        element.playbackRate = until.rate;
        element.play().catch(reject);
      }),
    { toSec, rate },
  );
}

type Answerable = Pick<Question, "kind" | "text" | "options" | "correct">;

export async function answerQuestion(page: Page, question: Answerable, right = true): Promise<void> {
  const wrong = Math.max(
    0,
    question.options.findIndex((_, index) => !question.correct.includes(index)),
  );
  const group = page.getByRole(question.kind === "multi" ? "group" : "radiogroup", {
    name: question.text,
    exact: true,
  });
  for (const index of right ? question.correct : [wrong]) {
    await group
      .getByRole(question.kind === "multi" ? "checkbox" : "radio")
      .nth(index)
      .click();
  }
}

/** Answers the first `right` questions rightly and the rest wrongly, and submits. */
export async function takeQuiz(page: Page, questions: Answerable[], right = questions.length): Promise<void> {
  for (const [index, question] of questions.entries()) {
    await answerQuestion(page, question, index < right);
    await button(page, index < questions.length - 1 ? "Next" : "Submit").click();
  }
  await expect(page.getByRole("heading", { name: /^(Passed|Failed)$/ })).toBeVisible();
}

/** The simulation's own page, which sits in a frame within a frame. */
export function simulationFrame(page: Page): FrameLocator {
  return page.frameLocator("iframe").frameLocator("iframe");
}

export const reflectionBox = (page: Page): Locator => page.getByRole("textbox", { name: "Your reflection" });

export async function writeReflection(page: Page, text = REFLECTION): Promise<void> {
  await reflectionBox(page).fill(text);
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
}

/** For a lesson whose rule has just been met. Ends on the next lesson, or after the last on the program. */
export async function markComplete(page: Page): Promise<void> {
  const address = page.url();
  await expect(page.getByText("All done here")).toBeVisible();
  await button(page, "Mark complete").click();
  await expect(page).not.toHaveURL(address);
}
