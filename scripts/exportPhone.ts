import { run } from "./lib/run";

// JavaScript bundles only. They catch an import that the web accepts and a phone does not.
for (const platform of process.argv.length > 2 ? process.argv.slice(2) : ["android", "ios"]) {
  // The Hermes compiler that npm ships for Linux runs on x64 only.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? " --no-bytecode" : "";
  run(`npx expo export --platform ${platform} --output-dir dist/${platform}${bytecode}`, { NODE_ENV: "production" });
}
