import { chmod, rm } from "node:fs/promises";
import { build } from "esbuild";

const OUTPUT = "dist/server";

/** The `pal` command: our own code bundled, with the libraries left to npm. */
export async function buildServer(): Promise<void> {
  await rm(OUTPUT, { recursive: true, force: true });
  await build({
    entryPoints: { pal: "./server/cli.ts", worker: "./server/workerTasks.ts" },
    outdir: OUTPUT,
    outExtension: { ".js": ".mjs" },
    banner: { js: "#!/usr/bin/env node" },
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    packages: "external",
  });
  await chmod(`${OUTPUT}/pal.mjs`, 0o755);
}
