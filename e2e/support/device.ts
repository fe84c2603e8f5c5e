import { expect, type BrowserContext, type Page } from "@playwright/test";
import type { TestSchool } from "../../server/testing";

export const PHONE = { width: 375, height: 812 };
export const TABLET = { width: 820, height: 1180 };
export const OFFLINE_BANNER = "Offline – showing saved content";

/** One browser profile, standing for one phone or tablet. */
export class Device {
  /** Uncaught errors of its pages. Any of them fails the test. */
  readonly crashes: Error[] = [];

  constructor(
    readonly context: BrowserContext,
    /** `reopen` replaces it, so read it from the device each time. */
    public page: Page,
    private readonly school: Pick<TestSchool, "codeFor">,
    /** Where the app is served: the school, or a proxy in front of it. */
    private readonly origin: string,
  ) {
    context.on("weberror", (event) => this.crashes.push(event.error()));
  }

  async open(path = "/"): Promise<void> {
    await this.page.goto(this.origin + path);
  }

  /** Closes the app and starts it again. */
  async reopen(path = "/"): Promise<void> {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.open(path);
  }

  /** Goes through the Sign-in screen, and ends on Home or Onboarding. */
  async signIn(email: string): Promise<void> {
    if (!this.page.url().endsWith("/sign-in")) await this.open();
    const emailBox = this.page.getByRole("textbox", { name: "E-mail" });
    await emailBox.fill(email);
    await emailBox.press("Enter");
    const codeBox = this.page.getByRole("textbox", { name: "Code" });
    await codeBox.waitFor();
    await codeBox.fill(this.school.codeFor(email));
    await codeBox.press("Enter");
    await expect(this.page).not.toHaveURL(/sign-in/);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Airplane mode. */
  async goOffline(): Promise<void> {
    await this.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await this.context.setOffline(true);
    await expect(this.page.getByText(OFFLINE_BANNER)).toBeVisible();
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
    await expect(this.page.getByText(OFFLINE_BANNER)).toBeHidden({ timeout: 45_000 });
  }
}
