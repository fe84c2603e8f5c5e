import { defineConfig } from "@playwright/test";

// Playwright only runs the test here. It cannot drive a stock Firefox, so Puppeteer does that.
export default defineConfig({
  testDir: ".",
  testMatch: "*.firefox.ts",
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: "list",
});
