import { build } from "esbuild";

/** The `pal` command: our own code in one file, with the libraries left to npm. */
export async function buildServer(): Promise<void> {
  await build({
    entryPoints: ["server/cli.ts"],
    outfile: "dist/server/pal.mjs",
    bundle: true,
    platform: "node",
    format: "esm",
    packages: "external",
  });
}
