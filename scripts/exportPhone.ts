import { renameSync } from "node:fs";
import { filesUnder } from "./lib/files";
import { run } from "./lib/run";

// JavaScript bundles only. They catch an import that the web accepts and a phone does not.
for (const platform of process.argv.length > 2 ? process.argv.slice(2) : ["android", "ios"]) {
  // The Hermes compiler that npm ships for Linux runs on x64 only.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? " --no-bytecode" : "";
  // As in Gradle's release build, the line numbers go into a source map, which is not shipped, and not into the bytecode.
  run(`npx expo export --platform ${platform} --source-maps --output-dir dist/${platform}${bytecode}`, {
    NODE_ENV: "production",
  });
  const map = filesUnder(`dist/${platform}`).find((file) => file.endsWith(".map"));
  if (map) renameSync(map, `dist/${platform}.map`);
}
