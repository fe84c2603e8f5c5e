import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, setPriority } from "node:os";
import { basename, dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import type { ConversionFailure } from "@/domain/schemas/media";
import type { Command, Ffmpeg } from "../school";

export class ConversionError extends Error {
  override name = "ConversionError";
  constructor(
    readonly failure: ConversionFailure,
    readonly detail = "",
  ) {
    super(`${failure} ${detail}`);
  }
}

export const THREADS = String(Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2))));
const SILENCE_MS = 600_000;
const KEPT_CHARS = 300;
/** With this Linux launcher, a conversion ends when its server is killed. */
const DIES_WITH_SERVER: Command = ["setpriv", "--pdeathsig", "KILL"];

async function firstThatRuns(commands: Command[]): Promise<{ command: Command; version: string } | undefined> {
  for (const command of commands) {
    const [program, ...words] = command;
    const ran = await promisify(execFile)(program, [...words, "-version"], { timeout: 60_000 }).catch(() => undefined);
    if (ran) return { command, version: ran.stdout };
  }
  return undefined;
}

/** Undefined if the setting is "none", or if ffmpeg or its companion ffprobe does not run. */
export async function findFfmpeg(setting = "ffmpeg"): Promise<Ffmpeg | undefined> {
  if (setting === "none") return undefined;
  const beside = join(dirname(setting), basename(setting).replace(/.*?(\.exe)?$/, "ffprobe$1"));
  const [ffmpeg, ffprobe] = await Promise.all([
    firstThatRuns([[...DIES_WITH_SERVER, setting], [setting]]),
    firstThatRuns([[beside], ["ffprobe"]]),
  ]);
  if (!ffmpeg || !ffprobe) return undefined;
  const rateModeOption = /version n?([1-4]\.|5\.0)/.test(ffmpeg.version) ? "-vsync" : "-fps_mode";
  return { ffmpeg: ffmpeg.command, ffprobe: ffprobe.command, rateModeOption };
}

export type RunOptions = {
  limitMs: number;
  stop?: AbortSignal;
  /** Someone is waiting for it, so it keeps the server's priority. */
  urgent?: boolean;
  onLine?(line: string): void;
};

/** The last complaints, without memory addresses and the server's paths. */
function lastWords(complaints: string, words: string[]): string {
  const files = words.filter((word) => word.startsWith("file:"));
  const plain = files
    .reduce((text, file) => text.replaceAll(file, "file"), complaints)
    .replace(/ @ (0x)?[0-9a-f]+/g, "");
  return plain
    .trim()
    .split(/\r?\n/)
    .slice(-2)
    .join(" ")
    .replace(/\p{Control}/gu, "")
    .slice(-KEPT_CHARS);
}

/** Runs at a low priority, though not the lowest, which starves on a busy machine. A program that fails, falls silent or outlasts its limit is a `ConversionError`. */
export async function run([program, ...first]: Command, words: string[], options: RunOptions): Promise<void> {
  const { limitMs, stop, urgent, onLine } = options;
  stop?.throwIfAborted();
  const env = { ...process.env, DATABASE_URL: undefined, SMTP_URL: undefined };
  const child = spawn(program, [...first, "-v", "error", ...words], { env, stdio: ["ignore", "pipe", "pipe"] });
  const ended = once(child, "close");
  if (child.pid && !urgent) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  function kill(): void {
    child.kill("SIGKILL");
    // A wrapper script's own child would keep these open.
    child.stdout.destroy();
    child.stderr.destroy();
  }
  const [limit, silence] = [setTimeout(kill, limitMs), setTimeout(kill, SILENCE_MS)];
  stop?.addEventListener("abort", kill);
  let complaints = "";
  child.stderr.on("data", (chunk: Buffer) => (complaints = (complaints + chunk.toString()).slice(-10 * KEPT_CHARS)));
  createInterface(child.stdout).on("line", (line) => {
    silence.refresh();
    onLine?.(line);
  });

  const [code] = await ended.finally(() => {
    clearTimeout(limit);
    clearTimeout(silence);
    stop?.removeEventListener("abort", kill);
  });
  stop?.throwIfAborted();
  if (child.killed) throw new ConversionError("tooSlow");
  // ffmpeg 5 reports success even then.
  if (/No space left on device|quota exceeded/.test(complaints)) throw new ConversionError("diskFull");
  // It exits with 255 when it is told to end.
  const wasEnded = code === null || code === 255;
  if (code !== 0) throw new ConversionError(wasEnded ? "crashed" : "unreadable", lastWords(complaints, words));
}
