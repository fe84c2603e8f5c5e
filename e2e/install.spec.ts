import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../scripts/lib/chromium";
import { startServer } from "../server/main";
import { readSettings } from "../server/settings";
import { startSchool } from "../server/testing";
import { expect, test } from "./support";

const HINT = "Keep this app on your device";

test("Chromium reports the app installable, under the school's name", async ({}, { outputDir }) => {
  const school = await startSchool({ SCHOOL_NAME: 'École "nationale"' });
  // A private window installs nothing.
  const browser = await chromium.launchPersistentContext(outputDir, chromiumOptions());
  const page = await browser.newPage();
  await page.goto(`${school.url}/sign-in`);
  const tools = await browser.newCDPSession(page);
  expect(await tools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  const { data, errors } = await tools.send("Page.getAppManifest");
  expect([JSON.parse(data).name, errors]).toEqual(['École "nationale"', []]);
  await browser.close();
  await school.close();
});

test("the browser is asked to keep storage at sign-in, before anything is downloaded", async ({ school, device }) => {
  let asked = 0;
  await device.context.exposeFunction("asked", () => (asked += 1));
  await device.context.addInitScript(() => (navigator.storage.persist = () => window.asked()));
  await device.open();
  await expect(device.page.getByRole("textbox", { name: "E-mail" })).toBeVisible();
  expect(asked).toBe(0);
  await device.signIn((await school.learner()).email);
  await expect.poll(() => asked).toBe(1);
});

test("an iPhone is told the steps once on Home, and can find them again in Account", async ({ school, newDevice }) => {
  const device = await newDevice({ hasTouch: true });
  await device.context.addInitScript(() => (navigator.standalone = false));
  await device.signIn((await school.learner()).email);
  await expect(device.page.getByText("Add to Home Screen")).toBeVisible();
  await device.page.getByRole("button", { name: "Not now" }).click();
  await expect(device.page.getByText(HINT)).toBeHidden();
  await device.reopen("/");
  await expect(device.page.getByText("Pick a program to start")).toBeVisible();
  await expect(device.page.getByText(HINT)).toBeHidden();
  await device.open("/account");
  await expect(device.page.getByText("Add to Home Screen")).toBeVisible();
});

test("Install hands over to the browser's own offer", async ({ school, device }) => {
  await device.signIn((await school.learner()).email);
  await device.page.evaluate(() => {
    const prompt = async () => (window.prompted = true);
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await device.page.getByRole("button", { name: "Install" }).click();
  await expect(device.page.getByText(HINT)).toBeHidden();
  expect(await device.page.evaluate(() => window.prompted)).toBe(true);
});

test("an open app offers a new release, and no tab stays on the old one", async ({ school, newDevice }) => {
  const webDir = await mkdtemp(join(tmpdir(), "pal-web-"));
  await cp("dist/web", webDir, { recursive: true, filter: (file) => !/sw\.js\./.test(file) });
  const server = await startServer(readSettings(school.env), { webDir });
  server.school.mailer = school.server.school.mailer;
  const device = await newDevice({ origin: `http://127.0.0.1:${server.port}` });
  await device.signIn((await school.learner()).email);
  await device.goOffline();
  const other = await device.context.newPage();
  await other.goto(device.page.url());
  await expect(device.page.getByText("A new version")).toBeHidden();

  await appendFile(join(webDir, "sw.js"), "\n// The next release");
  await device.goOnline();
  const reloads = Promise.all([device.page, other].map((page) => page.waitForEvent("load")));
  await device.page.getByRole("button", { name: "Reload" }).click();
  await reloads;
  await expect(device.page.getByText("Pick a program to start")).toBeVisible();
  await expect(device.page.getByText("A new version")).toBeHidden();
  await server.close();
  await rm(webDir, { recursive: true });
});
