import { expect, type Page } from "@playwright/test";

/** Ends on Home. */
export async function onboard(page: Page, { name = "Learner", areas = ["Procurement"], level = "Beginner" } = {}) {
  await page.getByRole("textbox", { name: "Display name" }).fill(name);
  for (const area of areas) await page.getByRole("checkbox", { name: area }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("radio", { name: level }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
}

/** The current screen shows exactly these program cards, in this order. */
export async function expectPrograms(page: Page, titles: string[]) {
  const cards = page.getByTestId("program-card").filter({ visible: true });
  await expect(cards).toHaveText(titles.map((title) => new RegExp(title)));
}
