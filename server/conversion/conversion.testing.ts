import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const run = promisify(execFile);

async function withFile<Result>(ext: string, work: (file: string) => Promise<Result>): Promise<Result> {
  const file = join(tmpdir(), `pal-${randomUUID()}.${ext}`);
  return work(file).finally(() => rm(file, { force: true }));
}

/** Two seconds of a picture that is red on the left and grey on the right, and of a tone. */
export const PICTURE = "-f lavfi -i color=0x808080:s=160x90:r=10:d=2,drawbox=w=80:h=90:c=0xc03030:t=fill";
export const TONE = "-f lavfi -i sine=d=2";

/** What ffmpeg makes of these words, which are split at spaces. `given` is read as the first input. */
export function record(ext: string, words: string, given?: Buffer): Promise<Buffer> {
  return withFile("in", (input) =>
    withFile(ext, async (file) => {
      if (given) await writeFile(input, given);
      await run("ffmpeg", ["-v", "error", ...(given ? ["-i", input] : []), ...words.split(" "), file]);
      return readFile(file);
    }),
  );
}

export function describeStreams(bytes: Buffer): Promise<{ streams: Record<string, unknown>[]; seconds: number }> {
  return withFile("mp4", async (file) => {
    await writeFile(file, bytes);
    const { stdout } = await run("ffprobe", ["-v", "error", "-of", "json", "-show_streams", "-show_format", file]);
    const { streams, format } = JSON.parse(stdout);
    return { streams, seconds: Number(format.duration) };
  });
}

/** The first frame's top left and bottom right, as a player shows them, each as red, green and blue. */
export async function cornersOf(video: Buffer): Promise<number[][]> {
  const pixels = await record("rgb", "-frames:v 1 -vf format=rgb24,scale=4:4:flags=neighbor -f rawvideo", video);
  return [[...pixels.subarray(0, 3)], [...pixels.subarray(-3)]];
}
