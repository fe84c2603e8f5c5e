import { existsSync } from "node:fs";
import { chromium, type LaunchOptions } from "@playwright/test";
import { aptInstall, canUseApt, onPath } from "./debian";
import { run } from "./run";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const MAC_CHROME = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

function findChromium(): string | undefined {
  return process.env.CHROMIUM ?? [...COMMANDS.flatMap(onPath), MAC_CHROME, chromium.executablePath()].find(existsSync);
}

export function ensureChromium(): void {
  if (findChromium()) return;
  run(canUseApt() ? aptInstall("chromium") : "npx playwright install chromium");
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
    ],
  };
}
