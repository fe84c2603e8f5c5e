import { backoffMs } from "../backoff";
import { observable, type Observable } from "../observable";
import type { Clock, Fetch, Randomness } from "../ports";
import { reportAs } from "../reportError";
import { NoAnswerError, reconnections } from "./errors";
import { exchange, readText, type Reply } from "./exchange";

export type ConnectionOptions = { serverUrl: string; fetch: Fetch; clock: Clock; random: Randomness };

/** Knows whether our server answers. While it does not, `/health` is asked again without end. */
export type Connection = {
  serverUrl: string;
  /** True until shown otherwise, so that start-up waits for nothing. */
  reachable: Observable<boolean>;
  /** Asks `/health` now. Callers at the same moment share one request. */
  probe(): Promise<boolean>;
  send(path: string, init: RequestInit & { patienceMs?: number }): Promise<Reply>;
  /** Call with any error from `send` or its reply: after a non-answer, `/health` decides whether we are offline. */
  noteFailure(error: unknown): void;
  stop(): void;
};

export function createConnection(options: ConnectionOptions): Connection {
  const { serverUrl, clock, random } = options;
  const reachable = observable(true);
  const lifetime = new AbortController();
  let probing: Promise<boolean> | undefined;
  let cancelNextProbe: (() => void) | undefined;
  let failedProbes = 0;
  let answers = 0;

  async function send(path: string, init: RequestInit & { patienceMs?: number }): Promise<Reply> {
    const reply = await exchange(options, serverUrl + path, init);
    answers += 1;
    failedProbes = 0;
    cancelNextProbe?.();
    if (!reachable.get()) reconnections.set(reconnections.get() + 1);
    reachable.set(true);
    return reply;
  }

  async function askHealth(): Promise<boolean> {
    const answersBefore = answers;
    cancelNextProbe?.();
    await send("/health", { signal: lifetime.signal }).then(readText).catch(reportAs("asking /health"));
    probing = undefined;
    // Any answer that came meanwhile outranks a probe that was sent into the outage.
    if (answers > answersBefore) return true;
    if (lifetime.signal.aborted) return false;
    failedProbes += 1;
    cancelNextProbe = clock.after(backoffMs(failedProbes, random), () => void probe());
    reachable.set(false);
    return false;
  }

  function probe(): Promise<boolean> {
    return (probing ??= askHealth());
  }

  return {
    serverUrl,
    reachable,
    probe,
    send,
    noteFailure(error) {
      if (error instanceof NoAnswerError && reachable.get()) void probe();
    },
    stop() {
      cancelNextProbe?.();
      lifetime.abort();
    },
  };
}
