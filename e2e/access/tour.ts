import { expect, type Locator, type Page } from "@playwright/test";
import { loadDemoSchool } from "../../demo";
import { enroll, type TestSchool } from "../../server/testing";
import { sheet } from "../steps/controls";
import { onLocalhost } from "../steps/passkeys";
import { PHONE, TABLET, test, type Device } from "../support";
import { faultsAtDoubleSize, violations } from "./checks";
import { inLongestLanguage } from "./language";
import { routeOf, TOURS } from "./routes";

export const ESSENTIALS = "Public Procurement Essentials";

class Tour {
  readonly audited: string[] = [];

  constructor(
    readonly school: TestSchool,
    readonly device: Device,
    readonly page: Page,
    private readonly label: string,
  ) {}

  /** Waits for `arrived`, then checks all that is on screen. With PICTURES set to a folder, it saves a screenshot there. */
  audit = async (arrived: Locator): Promise<void> => {
    const { page } = this;
    await expect(arrived.first()).toBeVisible();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    const step = String(this.audited.push(routeOf(page.url()))).padStart(2, "0");
    const look = async (suffix = "") => {
      const path = `${process.env.PICTURES}/${this.label}-${step}${suffix}.png`;
      if (process.env.PICTURES) await page.screenshot({ path });
      return faultsAtDoubleSize(page);
    };
    const faults = [...(await violations(page)), ...(await look()), ...(await inLongestLanguage(page, look))];
    expect.soft(faults, `${this.label}-${step}, at ${arrived}`).toEqual([]);
  };

  visit = async (control: Locator, arrived: Locator): Promise<void> => {
    await control.first().click();
    await this.audit(arrived);
  };

  /** Audits the sheet that a control opens. Escape must close it and give the focus back. */
  peek = async (control: Locator, arrived = sheet(this.page)): Promise<void> => {
    const opener = await control.first().elementHandle();
    await this.visit(control, arrived);
    await this.page.keyboard.press("Escape");
    await expect.poll(() => opener.evaluate((element) => element === document.activeElement)).toBe(true);
  };
}

/** A walk through one area of the demo school, once on a phone and once on a tablet. */
export function tour(area: keyof typeof TOURS, walk: (tour: Tour) => Promise<void>): void {
  for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
    test(`${area} on a ${size}: no axe violation, and nothing cut off at 200 % text`, async ({ school, newDevice }) => {
      await loadDemoSchool(school.server);
      const device = await newDevice({ viewport, reducedMotion: "reduce", ...onLocalhost(school.url) });
      const walked = new Tour(school, device, device.page, `${size}-${area}`);
      await walk(walked);
      expect(walked.audited).toEqual(expect.arrayContaining(TOURS[area]));
    });
  }
}

/** The demo school's complete program. */
export async function essentials(school: TestSchool) {
  const { items } = await school.admin.get("/programs");
  return school.admin.get(`/programs/${items.find(({ title }) => title === ESSENTIALS).id}/package`);
}

/** Signs in a new learner who is enrolled in it. */
export async function signInEnrolled({ school, device }: Tour) {
  const published = await essentials(school);
  const learner = await school.learner();
  await enroll(learner, published.program.id);
  await device.signIn(learner.email);
  return { ...published, learner };
}
