import { chromium } from "@playwright/test";
import { chromiumOptions } from "../../../scripts/lib/chromium";

/** Chromium in the place of a phone's web view, for the process that runs beside jest. */
export function createBrowserView(toApp) {
  let browser, page;
  const course = () => page.frameLocator("iframe").frameLocator("iframe");

  return {
    async showPage({ html, baseUrl }) {
      browser ??= await chromium.launch(chromiumOptions());
      await page?.close();
      page = await browser.newPage();
      page.setDefaultTimeout(60_000);
      await page.exposeFunction("toApp", toApp);
      await page.addInitScript(
        "if (window === top) window.ReactNativeWebView = { postMessage: (text) => toApp(text) }",
      );
      // A web view is given this page as text, and requests nothing from its address.
      await page.route(baseUrl, (route) => route.fulfill({ contentType: "text/html", body: html }));
      await page.goto(baseUrl, { waitUntil: "commit" });
    },
    injectScript: (script) => page.evaluate(script),
    courseText: (selector) => course().locator(`${selector}:not(:empty)`).textContent(),
    pressInCourse: (text) => course().getByText(text, { exact: true }).click(),
    close: () => browser?.close(),
  };
}
