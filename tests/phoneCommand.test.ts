import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

test.each([
  [undefined, "0"],
  ["1", "1"],
])("npm run phone lets Expo sign in, which an iPhone needs, unless told not to (%s)", (EXPO_OFFLINE, expected) => {
  // This npx prints what it was asked for, so Expo never starts.
  const folder = mkdtempSync(join(tmpdir(), "pal-npx-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, "npx"), '#!/bin/sh\necho "$* with EXPO_OFFLINE=$EXPO_OFFLINE"\n', { mode: 0o755 });
  const env = { ...process.env, EXPO_OFFLINE, PATH: folder + delimiter + process.env.PATH };
  const output = execFileSync(process.execPath, ["--import", "tsx", "scripts/phone.ts"], { env, encoding: "utf8" });
  expect(output).toContain(`expo start with EXPO_OFFLINE=${expected}`);
});
