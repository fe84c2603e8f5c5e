import { expect, type Page } from "@playwright/test";
import type { TestSchool } from "../../server/testing";
import type { Device } from "../support";
import { box, button, radio, row, sheet } from "./controls";

export async function openAsAdmin(device: Device, school: TestSchool, path = "/manage"): Promise<Page> {
  await device.signIn(school.admin.email);
  await device.open(path);
  return device.page;
}

/** Presses a sheet's button, and waits for the sheet to close. */
export async function confirm(page: Page, name: string): Promise<void> {
  await button(sheet(page), name).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function addModule(page: Page, title: string): Promise<void> {
  await button(page, "Add module").click();
  await box(page, "Title").fill(title);
  await confirm(page, "Save");
}

export async function startLesson(page: Page, type: string, title: string): Promise<void> {
  await row(page, "Add lesson to").click();
  await row(sheet(page), type).click();
  await box(page, "Title").fill(title);
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: Buffer | string,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, buttonName).click()]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

export async function upload(page: Page, buttonName: string, name: string, content: Buffer | string): Promise<void> {
  await chooseFile(page, buttonName, name, content);
  await expect(page.getByText(name, { exact: true })).toBeVisible();
}

/** Saves a form that fills the screen, and ends on its program. */
export async function save(page: Page): Promise<void> {
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/manage\/program\//);
}

export async function publish(page: Page): Promise<void> {
  await radio(page, "Published").click();
  await confirm(page, "Publish");
  await expect(radio(page, "Published")).toBeChecked();
}
