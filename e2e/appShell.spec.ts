import { createProgram } from "../server/testing";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { startFaultyProxy } from "../tests/support/faultyProxy";
import { browserReaching } from "./releases/origin";
import { downloadProgram } from "./steps/journey";
import { expect, OFFLINE_BANNER, test } from "./support";

const NOT_SAVED = "The app itself is not saved in this browser yet";

test("a link that cuts off the app's own files does not leave a download that cannot reopen", async ({
  school,
  newDevice,
}) => {
  const { learner, program } = await enrolledLearner(school);
  const proxy = await startFaultyProxy(school.url);
  proxy.fault = ({ path }) => (path.includes("/Dragging-") ? { cutAt: 1_000 } : undefined);
  const device = await newDevice({ origin: proxy.url });
  await downloadProgram(device, learner, program);
  await expect(device.page.getByText(NOT_SAVED)).toBeVisible();

  proxy.fault = () => undefined;
  await expect(device.page.getByText(NOT_SAVED)).toBeHidden({ timeout: 60_000 });
  await proxy.close();
  await device.reopen(`/program/${program.id}`);
  await expect(device.page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(device.page.getByText("Available offline")).toBeVisible();
  await expect(device.page.getByText(NOT_SAVED)).toBeHidden();
});

test("an address where the browser would store nothing says so, before anyone signs in", async ({ school }) => {
  const browser = await browserReaching(school.server.port);
  const page = await browser.newPage();
  await page.goto("http://school.example/");
  await expect(page.getByText("This address cannot keep your work")).toBeVisible();
  await browser.close();
});

test("signing out in one tab leaves no other tab signed in", async ({ school, device }) => {
  await device.signIn((await school.learner()).email);
  const other = await device.context.newPage();
  await other.goto(`${school.url}/catalog`);
  await expect(other.getByRole("heading", { name: "Catalog" })).toBeVisible();
  await device.open("/account");
  await device.page.getByRole("button", { name: "Sign out" }).click();
  await expect(other.getByRole("textbox", { name: "E-mail" })).toBeVisible();
});

test("a late 401 for an old token does not sign out the next session", async ({ school, device }) => {
  const { email } = await school.learner();
  const { page } = device;
  await device.signIn(email);
  const held = [];
  await page.route("**/me", (route) => held.push(route), { times: 1 });
  await device.open("/account");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.waitForURL(/sign-in/);
  await device.signIn(email);

  const refused = page.waitForResponse((response) => response.url().endsWith("/me") && response.status() === 401);
  await held[0].continue();
  await (await refused).finished();
  await device.openTab("Catalog");
  await expect(page.getByRole("heading", { name: "Catalog" })).toBeVisible();
  await device.reopen();
  await expect(device.page.getByText("Pick a program to start.")).toBeVisible();
});

test("Home does not miss, offline, the deadline of a program enrolled in since it was last seen", async ({
  school,
  device,
}) => {
  const { program } = await createProgram(school.admin);
  const dueAt = new Date(Date.now() + 7 * 86_400_000).toISOString();
  await school.admin.post(`/admin/programs/${program.id}/assignments`, { title: "Hand in the review", dueAt });
  await device.signIn((await school.learner()).email);
  await device.open(`/program/${program.id}`);
  await device.page.getByRole("button", { name: "Enroll" }).click();
  await device.page.getByRole("button", { name: "Download for offline" }).click();
  await expect(device.page.getByText("Available offline")).toBeVisible();

  await device.goOffline();
  await device.reopen();
  await expect(device.page.getByText("Hand in the review")).toBeVisible();
});

test("a script that got into the page does not run, offline either, and the app breaks no rule of its own", async ({
  school,
  device,
}) => {
  const violations = [];
  await device.context.exposeFunction("violated", (what) => violations.push(what));
  await device.context.addInitScript(() =>
    addEventListener("securitypolicyviolation", (event) =>
      window.violated(`${event.effectiveDirective} ${event.blockedURI}`),
    ),
  );
  const { learner, program } = await enrolledLearner(school);
  await downloadProgram(device, learner, program);
  await device.goOffline();
  await device.reopen();
  await expect(device.page.getByText(OFFLINE_BANNER)).toBeVisible();
  expect(violations).toEqual([]);

  await device.page.evaluate(() => {
    document.body.append(Object.assign(document.createElement("script"), { text: "window.ran = true" }));
  });
  await expect.poll(() => violations).toEqual(["script-src-elem inline"]);
  expect(await device.page.evaluate(() => window.ran)).toBeUndefined();
});
