import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { relative, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { build } from "esbuild";
import { filesUnder } from "./files";
import { run } from "./run";

const OUTPUT = "dist/web";
const STAGING = "dist/web-unfinished";
const STAMP = "dist/web.sha256";
const SOURCES = [
  "app",
  "src",
  "web",
  "public",
  "assets",
  "scripts/lib",
  "app.config.ts",
  "plugins",
  "metro.config.cjs",
  "package-lock.json",
];

async function fingerprint(): Promise<string> {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap(filesUnder)) {
    if (!/\.(test|stories)\.tsx?$/.test(file)) hash.update(file).update(await readFile(file));
  }
  return hash.digest("hex");
}

/** Each entry carries its hash, so the browser refuses to keep a cut-off file or a portal's page as the app. */
async function addServiceWorker(): Promise<void> {
  const entries = filesUnder(STAGING).map(async (file) => {
    const digest = createHash("sha256")
      .update(await readFile(file))
      .digest("base64");
    // A file whose name holds its hash needs no revision, and is then taken from the browser's cache, not fetched twice.
    const revision = /[0-9a-f]{32}/.test(file) ? null : digest;
    return { url: `/${relative(STAGING, file).replaceAll(sep, "/")}`, revision, integrity: `sha256-${digest}` };
  });
  await build({
    entryPoints: ["web/serviceWorker.ts"],
    outfile: `${STAGING}/sw.js`,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(await Promise.all(entries)), "process.env.NODE_ENV": '"production"' },
  });
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Builds the web app unless the last build came from the same sources. */
export async function buildWeb(): Promise<void> {
  const stamp = await fingerprint();
  if (existsSync(OUTPUT) && existsSync(STAMP) && (await readFile(STAMP, "utf8")) === stamp) return;

  console.log("Building the web app.");
  run(`npx expo export --platform web --output-dir ${STAGING}`, { NODE_ENV: "production", EXPO_PUBLIC_SERVER_URL: "" });
  await rm(`${STAGING}/metadata.json`);
  await addServiceWorker();
  await Promise.all(
    filesUnder(STAGING)
      .filter((file) => /\.(js|css|html|ttf)$/.test(file))
      .map(precompress),
  );
  await rm(OUTPUT, { recursive: true, force: true });
  await rename(STAGING, OUTPUT);
  await writeFile(STAMP, stamp);
}
