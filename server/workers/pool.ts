import type { Piscina } from "piscina";
import type { Refusal } from "@/domain/refusals";
import { ApiError, refuse } from "../http/errors";

/** An error loses its own fields between threads, so a refusal travels as a value. */
export type Outcome<Result> = { result: Result } | { status: number; refusal: Refusal };
export type Call = { group: string; task: string; values: unknown[] };

/** A module's functions, whose arguments and results can be copied between threads. */
type Tasks = Record<string, (...values: never[]) => unknown>;
export type Pool<Of extends Tasks> = <Task extends keyof Of & string>(
  task: Task,
  ...values: Parameters<Of[Task]>
) => Promise<Awaited<ReturnType<Of[Task]>>>;

const IDLE_MS = 300_000;
const RETRY_SECONDS = 10;

/**
 * Runs one group of the tasks in workerTasks.ts away from the thread that answers requests. Its threads start when they are
 * needed, end when idle and keep no process alive. With `maxTasks` in hand, it answers 503.
 */
export function createPool<Of extends Tasks>(group: string, maxThreads: number, maxTasks: number): Pool<Of> {
  let started: Promise<Piscina> | undefined;
  let inHand = 0;

  async function start(): Promise<Piscina> {
    const { Piscina } = await import("piscina");
    const filename = new URL("./worker.mjs", import.meta.url).href;
    const pool = new Piscina({ filename, execArgv: [], minThreads: 0, maxThreads, idleTimeout: IDLE_MS });
    // A thread that dies fails its task and is replaced. Unheard, its event would also end the process.
    return pool.on("error", () => undefined);
  }

  return async (task, ...values) => {
    if (inHand >= maxTasks) throw refuse(503, "server_busy").retryAfter(RETRY_SECONDS);
    inHand += 1;
    try {
      const pool = await (started ??= start());
      const outcome: Outcome<never> = await pool.run({ group, task, values } satisfies Call);
      if ("result" in outcome) return outcome.result;
      throw new ApiError(outcome.status, outcome.refusal);
    } finally {
      inHand -= 1;
    }
  };
}
