import { chromium } from "@playwright/test";
import { chromiumOptions } from "../../../scripts/lib/chromium";

/** Chromium in the place of a phone's web view, for the process that runs beside jest. */
export function createBrowserView(toApp) {
  let browser, page;
  const course = () => page.frameLocator("iframe").frameLocator("iframe");

  return {
    async showPage({ uri }) {
      browser ??= await chromium.launch(chromiumOptions());
      await page?.close();
      page = await browser.newPage();
      page.setDefaultTimeout(30_000);
      await page.exposeFunction("toApp", toApp);
      await page.addInitScript(
        "if (window === top) window.ReactNativeWebView = { postMessage: (text) => toApp(text) }",
      );
      await page.goto(uri, { waitUntil: "commit" });
    },
    injectScript: (script) => page.evaluate(script),
    courseText: (selector) => course().locator(`${selector}:not(:empty)`).textContent(),
    pressInCourse: (text) => course().getByText(text, { exact: true }).click(),
    close: () => browser?.close(),
  };
}
