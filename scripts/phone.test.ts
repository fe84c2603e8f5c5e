import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../server/testing/pal";

test("npm run phone lets Expo go online, without which Expo Go on an iPhone opens nothing", async () => {
  const folder = await scratchFolder();
  await writeFile(join(folder, "npx"), '#!/bin/sh\necho "$* with EXPO_OFFLINE=$EXPO_OFFLINE"', { mode: 0o755 });
  const phone = (settings) =>
    execFileSync(process.execPath, ["--import", "tsx", "scripts/phone.ts"], {
      env: { PATH: folder + delimiter + process.env.PATH, ...settings },
    }).toString();
  expect(phone({})).toContain("expo start with EXPO_OFFLINE=0");
  expect(phone({ EXPO_OFFLINE: "1" })).toContain("expo start with EXPO_OFFLINE=1");
});
