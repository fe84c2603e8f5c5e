import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { build } from "esbuild";
import { FRAME_PAGE_HEAD, HOST_FILE } from "@/domain/coursePlayer";
import { BUILT_PLAYER, type BuiltPlayer } from "../../server/http/coursePlayer";

async function bundle(name: string, alias?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`web/course/${name}.ts`],
    bundle: true,
    minify: true,
    write: false,
    target: "es2020",
    alias,
  });
  return outputFiles[0]!.text;
}

/** scorm-again's types fit only its main entry, which holds both versions. */
const bundleApi = (name: string): Promise<string> => bundle(name, { "scorm-again": `scorm-again/${name}` });

/** The pages and scripts that play a packaged course, in a browser and on a phone. */
export async function buildCoursePlayer(): Promise<void> {
  const files = {
    [HOST_FILE]: `<!doctype html><meta charset="utf-8">${FRAME_PAGE_HEAD}<body><script>${await bundle("host")}</script>`,
    "scorm12.js": await bundleApi("scorm12"),
    "scorm2004.js": await bundleApi("scorm2004"),
  };
  const player: BuiltPlayer = { files, worker: await bundle("worker") };
  await mkdir(dirname(BUILT_PLAYER), { recursive: true });
  await writeFile(BUILT_PLAYER, JSON.stringify(player));
}
