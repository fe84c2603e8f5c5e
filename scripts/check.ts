import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { writeGeneratedTypes } from "./lib/generatedTypes";

/** The check between commits: all types, the unit tests of `src`, and lint and Node tests for the files not yet committed. */

const changed = execSync("git ls-files -z --others --exclude-standard && git diff -z --name-only --diff-filter=d HEAD")
  .toString()
  .split("\0")
  .filter(Boolean);
const code = changed.filter((file) => /\.[cm]?[jt]sx?$/.test(file));

await writeGeneratedTypes();
const checks = [
  ["tsc", "--noEmit"],
  ["vitest", "run", "src/", ...code.filter((file) => file.endsWith(".test.ts"))],
  ...(changed.length > 0 ? [["prettier", "--check", "--ignore-unknown", ...changed]] : []),
  ...(code.length > 0 ? [["eslint", "--max-warnings", "0", "--no-warn-ignored", ...code]] : []),
];
const exits = await Promise.all(checks.map((words) => once(spawn("npx", words, { stdio: "inherit" }), "exit")));
process.exitCode = exits.every(([status]) => status === 0) ? 0 : 1;
