import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";
import type { Environment } from "../settings";

export type PalProcess = {
  output(): string;
  /** Waits until the server has printed its address. */
  address(): Promise<string>;
  /** The exit code, once the process has ended. */
  ended: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** A folder that is removed after the running test. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "pal-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The `pal` command as a process of its own, which ends with the running test at the latest. */
export async function spawnPal(words: string[], settings: Environment = {}): Promise<PalProcess> {
  const env: Environment = {
    PATH: process.env.PATH,
    PORT: "0",
    FFMPEG: "none",
    DATA_DIR: await scratchFolder(),
    ...settings,
  };
  const child = spawn(process.execPath, ["--import", "tsx", "server/cli.ts", ...words], {
    env: env as NodeJS.ProcessEnv,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const ended = once(child, "close").then(([code]) => code as number | null);

  function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    return ended;
  }

  function printedAddress(): string {
    const port = /Listening on .+:(\d+)\n.* is at .*\n/.exec(output)?.[1];
    if (!port) throw new Error(`The server has not started:\n${output}`);
    return `http://127.0.0.1:${port}`;
  }

  onTestFinished(async () => void (await stop("SIGKILL")));
  return { output: () => output, address: () => vi.waitFor(printedAddress, { timeout: 100_000 }), ended, stop };
}
