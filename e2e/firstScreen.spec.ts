import { bytesBeforeSignIn } from "../bench/app/firstVisit";
import { startFaultyProxy } from "../tests/support/faultyProxy";
import { expect, test } from "./support";

// Well under the release's 470 kB: above this, Sign-in has probably begun to import the router or a session's code.
const MOST_BYTES = 380_000;

test("Sign-in does not wait for the rest of the app", async ({ school }) => {
  expect((await bytesBeforeSignIn(school)).app).toBeLessThan(MOST_BYTES);
});

test("a link that cuts off the rest of the app does not cost her the sign-in", async ({ school, newDevice }) => {
  const { email } = await school.learner();
  const proxy = await startFaultyProxy(school.url);
  proxy.fault = ({ path }) => (path.includes("/signedIn-") ? { cutAt: 1_000 } : undefined);
  const device = await newDevice({ origin: proxy.url });
  const { page } = device;
  await device.open("/catalog");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.keyboard.press("Enter");
  await page.getByRole("textbox", { name: "Code" }).waitFor();
  await page.getByRole("textbox", { name: "Code" }).fill(school.codeFor(email));
  await page.keyboard.press("Enter");

  const stalled = page.getByRole("heading", { name: "The app has not finished loading" });
  await expect(stalled).toBeVisible();
  await Promise.all([page.waitForEvent("load"), page.getByRole("button", { name: "Reload" }).click()]);
  await expect(stalled).toBeVisible();
  proxy.fault = () => undefined;
  await expect(page.getByRole("heading", { name: "Catalog" })).toBeVisible({ timeout: 60_000 });
  await proxy.close();
});
