import { expect, type FrameLocator, type Page } from "@playwright/test";
import { button } from "./controls";

/** A packaged course's own page: inside the host, inside the page that confines that. */
export function courseFrame(page: Page): FrameLocator {
  return page.frameLocator("iframe:not([hidden])").frameLocator("iframe").frameLocator("iframe");
}

export async function seeInCourse(page: Page, text: string): Promise<void> {
  await expect(courseFrame(page).getByText(text, { exact: true })).toBeVisible();
}

export async function pressInCourse(page: Page, text: string, options?: { noWaitAfter: boolean }): Promise<void> {
  await courseFrame(page).getByText(text, { exact: true }).click(options);
}

export async function closeCourse(page: Page): Promise<void> {
  await button(page, "Close course").click();
  await expect(button(page, "Close course")).toBeHidden();
}
