import { chromium } from "@playwright/test";
import { chromiumOptions } from "../../scripts/lib/chromium";

/** A browser files what it stores under the server's address, so kept stores need one that never changes. */
export const ORIGIN = "http://school.localhost";

/** A browser in which every `school.*` name leads to this port on loopback. */
export function browserReaching(port) {
  const options = chromiumOptions();
  const rule = `--host-resolver-rules=MAP school.*:80 127.0.0.1:${port}`;
  return chromium.launch({ ...options, args: [...options.args, rule] });
}
