import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { launch, type Browser, type Frame, type Page } from "puppeteer-core";
import { PHONE } from "../support";

const MAC_FIREFOX = "/Applications/Firefox.app/Contents/MacOS/firefox";
/** The app covers a tapped spot for a moment. Unlike Playwright, Puppeteer would click on the cover. */
const DOUBLE_TAP_COVER = 'body > [aria-hidden="true"]:empty';

/** The test's server is reached by its number. With no names resolved, Firefox can contact nobody else. */
const NO_OUTSIDE_CONTACT = {
  "network.dns.disabled": true,
  "network.trr.mode": 5,
  "network.proxy.type": 0,
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "dom.push.connection.enabled": false,
  "browser.region.network.url": "",
  "browser.safebrowsing.downloads.remote.enabled": false,
  "datareporting.usage.uploadEnabled": false,
};

function findFirefox(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = ["firefox-esr", "firefox"].flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.FIREFOX ?? [...onPath, MAC_FIREFOX].find(existsSync);
  if (!found) throw new Error("Firefox is not installed. On Debian: apt-get install firefox-esr libavcodec-extra");
  return found;
}

/** One Firefox profile, which outlives the browser's process. */
export class Firefox {
  /** Uncaught errors of its pages. */
  readonly crashes: unknown[] = [];
  page: Page;
  private browser?: Browser;
  private readonly folder = mkdtempSync(join(tmpdir(), "pal-firefox-"));

  constructor(private readonly origin: string) {}

  /** Quits the browser if it runs, and starts it at this address. */
  async start(path: string): Promise<void> {
    await this.browser?.close();
    this.browser = await launch({
      browser: "firefox",
      executablePath: findFirefox(),
      userDataDir: join(this.folder, "profile"),
      defaultViewport: PHONE,
      extraPrefsFirefox: {
        ...NO_OUTSIDE_CONTACT,
        "browser.download.folderList": 2,
        "browser.download.dir": this.folder,
        "browser.download.alwaysOpenPanel": false,
      },
    });
    this.page = await this.browser.newPage();
    this.page.on("pageerror", (error) => this.crashes.push(error));
    await this.open(path);
  }

  async open(path: string): Promise<void> {
    await this.page.goto(this.origin + path);
  }

  async see(text: string): Promise<void> {
    await this.page.waitForFunction((wanted) => document.body.innerText.includes(wanted), { timeout: 60_000 }, text);
  }

  /** Clicks the control whose text starts so. */
  async press(text: string, role = "button", within: Page | Frame = this.page): Promise<void> {
    await this.page.waitForSelector(DOUBLE_TAP_COVER, { hidden: true });
    const control = `//*[@role="${role}" or local-name()="${role}"][not(@aria-disabled="true")]`;
    await within.locator(`::-p-xpath(${control}[descendant::text()[starts-with(., "${text}")]])`).click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.locator(`:is(input, textarea)[aria-label="${label}"]`).click();
    await this.page.keyboard.type(text);
  }

  /** A file in the browser's downloads. It is empty until Firefox has saved all of it. */
  saved(name: string): Buffer {
    const path = join(this.folder, name);
    return existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
  }

  async close(): Promise<void> {
    await this.browser?.close();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
