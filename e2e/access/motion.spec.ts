import { box, button, sheet } from "../steps/controls";
import { expect, test } from "../support";

/** How many opacities an element goes through in 20 frames. */
const opacities = (element) =>
  element.evaluate(async (it) => {
    const seen = new Set();
    for (let frame = 0; frame < 20; frame += 1) {
      seen.add(getComputedStyle(it).opacity);
      await new Promise(requestAnimationFrame);
    }
    return seen.size;
  });

test("skeletons and sheets move only while the system allows motion", async ({ school, device }) => {
  const { page } = device;
  await device.signIn((await school.learner()).email);
  await page.route("**/programs*", () => undefined);
  await device.openTab("Catalog");
  await page.evaluate(() =>
    addEventListener("animationstart", () => document.body.toggleAttribute("data-moved", true)),
  );
  const skeleton = page.getByRole("progressbar", { name: "Loading" });

  await expect.poll(() => opacities(skeleton)).toBeGreaterThan(1);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect.poll(() => opacities(skeleton)).toBe(1);
  await button(page, "Level").click();
  await opacities(sheet(page));
  await expect(page.locator("body")).not.toHaveAttribute("data-moved");
  await button(page, "Close").click();

  await page.emulateMedia({ reducedMotion: "no-preference" });
  await button(page, "Level").click();
  await expect(page.locator("body")).toHaveAttribute("data-moved");
});

test("a busy button spins only while the system allows motion", async ({ device }) => {
  const { page } = device;
  await page.route("**/auth/start", () => undefined);
  await device.open();
  await box(page, "E-mail").fill("new@example.org");
  await button(page, "Send code").click();
  const running = () => page.evaluate(() => document.getAnimations().length);
  await expect.poll(running).toBe(1);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect.poll(running).toBe(0);
  await expect(button(page, "Send code")).toHaveAttribute("aria-busy", "true");
});
