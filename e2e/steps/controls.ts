import type { FrameLocator, Locator, Page } from "@playwright/test";

type Scope = Page | Locator | FrameLocator;

const named =
  (role: Parameters<Page["getByRole"]>[0]) =>
  (within: Scope, name: string | RegExp): Locator =>
    within.getByRole(role, { name, exact: true });

export const button = named("button");
export const box = named("textbox");
export const radio = named("radio");
export const checkbox = named("checkbox");
export const heading = named("heading");
export const tab = named("tab");
/** A card or a row, whose name goes on after its title. */
export const row = (within: Scope, title: string): Locator => button(within, new RegExp(`^${title}`));
/** The topmost sheet. */
export const sheet = (page: Page): Locator => page.getByRole("dialog").last();
/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator => page.getByText(text).filter({ visible: true });
