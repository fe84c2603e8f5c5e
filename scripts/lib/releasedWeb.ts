import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdtemp, rename, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { quietTools } from "./run";

const COMMIT = "ccd9d6c";
const KEPT = "dist/web-0.1.0";

/** The web build of release 0.1.0: the folder in `WEB_0_1_0`, or else built once from git, with today's libraries. */
export async function releasedWeb(): Promise<string> {
  if (process.env.WEB_0_1_0) return resolve(process.env.WEB_0_1_0);
  if (existsSync(KEPT)) return resolve(KEPT);

  const source = await mkdtemp(join(tmpdir(), "pal-release-"));
  try {
    execFileSync("git", ["archive", "--output", join(source, "source.tar"), COMMIT]);
    const there = { cwd: source, env: { ...process.env, ...quietTools } };
    execFileSync("tar", ["-xf", "source.tar"], there);
    await symlink(resolve("node_modules"), join(source, "node_modules"));
    execFileSync("npx", ["tsx", "--eval", 'import("./scripts/lib/buildWeb.ts").then((it) => it.buildWeb())'], there);
    await cp(join(source, "dist/web"), `${KEPT}-unfinished`, { recursive: true });
    await rename(`${KEPT}-unfinished`, KEPT);
    return resolve(KEPT);
  } finally {
    await rm(source, { recursive: true, force: true });
  }
}
