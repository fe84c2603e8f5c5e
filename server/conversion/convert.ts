import { rm, stat } from "node:fs/promises";
import { limits } from "@/domain/limits";
import type { Ffmpeg } from "../school";
import { ConversionError, run, THREADS } from "./ffmpeg";
import { inputWords, type Picture, type Probed } from "./probe";
import { fullWords, rungsFor, sizeOf, smallPictureWords, smallSoundWords, steadyRate, type Rung } from "./recipes";

/** `target` is the file to write, and `onProgress` hears how many of the source's seconds are done. */
export type Task = { ffmpeg: Ffmpeg; source: Probed; target: string; stop: AbortSignal; onProgress(sec: number): void };

const SAMPLES = 4;
const SAMPLE_SEC = 3;
/** In a shorter stretch, the encoder cannot yet tell that a still picture is worth more bits. */
const MIN_SAMPLE_SEC = 2;
/** The share of a recording that is tried out, at most. */
const SAMPLED_SHARE = 0.1;
const MIN_LIMIT_MS = 900_000;
const MAX_LIMIT_MS = 86_400_000;
const LIMIT_TIMES_DURATION = 20;

function runFfmpeg({ ffmpeg, source, stop }: Task, words: string[], onLine?: (line: string) => void): Promise<void> {
  const limitMs = Math.min(MAX_LIMIT_MS, MIN_LIMIT_MS + (source.statedSec ?? Infinity) * 1000 * LIMIT_TIMES_DURATION);
  const common = ["-nostdin", "-y", "-filter_threads", THREADS, "-filter_complex_threads", THREADS];
  return run(ffmpeg.ffmpeg, [...common, ...words], { limitMs, stop, onLine });
}

/** Only the picture and the sound are taken over: no tags, chapters, covers or data tracks, which may hold a position. */
function outputWords({ ffmpeg }: Task, target: string): string[] {
  return [
    ...["-map_metadata", "-1", "-map_chapters", "-1", ffmpeg.rateModeOption, "vfr", "-threads", THREADS],
    ...["-fs", String(limits.videoBytes), "-movflags", "+faststart", "-f", "mp4", `file:${target}`],
  ];
}

async function encode(task: Task, recipe: string[]): Promise<void> {
  await runFfmpeg(
    task,
    ["-progress", "pipe:1", ...inputWords(task.source), ...recipe, ...outputWords(task, task.target)],
    (line) => {
      const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
      if (microseconds) task.onProgress(Number(microseconds) / 1e6);
    },
  );
  if ((await stat(task.target)).size >= limits.videoBytes) throw new ConversionError("tooLarge");
}

/** What each rung loses over one stretch of the source: 1 − SSIM of the brightness, at two frames a second. */
async function lossesOf(task: Task, picture: Picture, rungs: Rung[], stretch: string[]): Promise<number[]> {
  const shown = `${steadyRate(picture)},fps=2,scale=${sizeOf(picture)}:out_range=tv,format=yuv420p`;
  const lossless = ["-map", `0:${picture.index}`, "-vf", shown, "-c:v", "libx264", "-preset", "ultrafast", "-qp", "0"];
  const recipes = [lossless, ...rungs.map((rung) => smallPictureWords(picture, rung, "veryfast"))];
  const files = recipes.map((_, index) => `${task.target}-${index}`);
  try {
    // Decoding the source costs more than a trial does, so one run makes the reference and every trial.
    const outputs = recipes.flatMap((recipe, index) => [...recipe, ...outputWords(task, files[index]!)]);
    await runFfmpeg(task, [...stretch, ...inputWords(task.source), ...outputs]);
    const [reference = [], ...trials] = files.map((file) => inputWords({ file, ext: "mp4" }));
    const graph = `[1:v]${shown}[made];[made][0:v]ssim=stats_file=-`;
    const losses: number[] = [];
    for (const trial of trials) {
      const frames: number[] = [];
      const words = [...reference, ...trial, "-lavfi", graph, "-f", "null", "-"];
      await runFfmpeg(task, words, (line) => frames.push(1 - Number(/ Y:(\S+)/.exec(line)?.[1])));
      losses.push(frames.reduce((sum, loss) => sum + loss, 0) / frames.length);
    }
    return losses;
  } finally {
    await Promise.all(files.map((file) => rm(file, { force: true })));
  }
}

/** A stretch that cannot be measured, such as one after the picture's end, speaks for no rung. */
function unmeasured(error: unknown): number[] {
  if (error instanceof ConversionError && error.failure === "unreadable") return [NaN];
  throw error;
}

/** Tries each rung on a few stretches, and gives the one that loses least. */
async function bestRung(task: Task, picture: Picture): Promise<Rung> {
  const rungs = rungsFor(picture);
  const { statedSec = 0 } = task.source;
  const sampledSec = Math.max(MIN_SAMPLE_SEC, statedSec * SAMPLED_SHARE);
  const count = Math.min(SAMPLES, Math.floor(sampledSec / MIN_SAMPLE_SEC));
  const lengthSec = Math.min(SAMPLE_SEC, sampledSec / count);
  let totals = rungs.map(() => 0);
  for (let sample = 0; sample < count; sample += 1) {
    const startSec = (Math.max(0, statedSec - lengthSec) * (sample + 0.5)) / count;
    const stretch = ["-ss", startSec.toFixed(3), "-t", lengthSec.toFixed(3)];
    const losses = await lossesOf(task, picture, rungs, stretch).catch(unmeasured);
    if (losses.every(Number.isFinite)) totals = totals.map((total, index) => total + (losses[index] ?? 0));
  }
  return rungs[totals.indexOf(Math.min(...totals))] ?? rungs[0];
}

export function makeFull(task: Task): Promise<void> {
  return encode(task, fullWords(task.source));
}

export async function makeSmall(task: Task): Promise<void> {
  const { picture } = task.source;
  const pictureWords = picture ? smallPictureWords(picture, await bestRung(task, picture)) : [];
  return encode(task, [...pictureWords, ...smallSoundWords(task.source)]);
}
