import type { Receipt } from "@/domain/schemas/progress";
import { NoAnswerError, ServerError } from "../connection";
import type { Observable } from "../observable";
import { createBatcher, uploadOf, type Outgoing } from "./batcher";
import { createReader } from "./reading";
import type { RecordStore } from "./recordStore";
import { takeReceipt } from "./serverRows";
import type { SyncPorts, SyncState } from "./types";
import { wallTime } from "./wallTime";

/** `failure` is the first thing that went wrong. `read` says that the server's rows are now on the device. */
export type Outcome = { failure?: unknown; read: boolean };

/** `read` asks for the server's changes. `thorough` also reads the whole store again, and leaves nothing untried. */
export type Plan = { read: boolean; thorough: boolean };

/** One pass: upload all that waits, a request at a time, then read what changed if the plan says so. Never rejects. */
export type Round = (plan: Plan) => Promise<Outcome>;

/** The server is busy, or this account has sent too much. That says nothing against the batch. */
export function asksToWait(error: unknown): error is ServerError {
  return error instanceof ServerError && (error.status === 429 || error.retryAfterMs !== undefined);
}

export function createRound(
  { api, store, clock }: SyncPorts,
  records: RecordStore,
  state: Observable<SyncState>,
  signal: AbortSignal,
): Round {
  const batcher = createBatcher();
  const read = createReader(api, records, state, signal);

  async function send(batch: Outgoing[], itemsLeft: number): Promise<Receipt> {
    try {
      const receipt = await api.call("PUT /progress", { body: uploadOf(batch), signal });
      batcher.succeeded(itemsLeft);
      return receipt;
    } catch (error) {
      if (!asksToWait(error)) batcher.failed(batch, !(error instanceof NoAnswerError) || (await api.probe()));
      throw error;
    }
  }

  /** The server has shown that it knows something that this device does not, or has lost something. */
  let surprised = false;

  async function exchangeRows(plan: Plan, failures: unknown[]): Promise<boolean> {
    const note = (error: unknown): void => void failures.push(error);
    const queue = batcher.waiting(state.get());
    if (queue.length === 0 && !plan.read && !surprised) return false;
    if (!api.reachable.get() && !(await api.probe())) throw new NoAnswerError("The server is out of reach.");

    try {
      while (queue.length > 0) {
        const batch = batcher.take(queue);
        const receipt = await send(batch, queue.length);
        // A full disk must not keep the later batches from the server, where they are safe.
        await takeReceipt(records, state.get(), batch, receipt).catch(note);
        surprised ||=
          receipt.results.some(({ status }) => status === "refused") ||
          receipt.enrollments.some(({ programId }) => state.get().courses.get(programId)?.lost);
      }
    } catch (error) {
      if (!api.reachable.get() || asksToWait(error)) throw error;
      note(error);
    }

    const reading = plan.read || surprised;
    const mark = {
      ...(reading && { readUpTo: await read(plan.thorough || surprised) }),
      ...(failures.length === 0 && { syncedAt: wallTime(clock) }),
    };
    surprised = false;
    if (reading || failures.length === 0) await records.update("marks", "last", (held) => ({ ...held, ...mark }));
    return reading;
  }

  let rounds = 0;
  return async (plan) => {
    const first = (rounds += 1) === 1;
    const failures: unknown[] = [];
    try {
      const wasRead = await store.exclusive("sync", async () => {
        if (signal.aborted) return false;
        // Another tab may have been closed before it told us of its last write. Start-up has only just read it all.
        if ((plan.thorough && !first) || !state.get().loaded || state.get().storageFailure) await records.load();
        return exchangeRows(plan, failures);
      });
      return { failure: failures[0], read: wasRead };
    } catch (error) {
      return { failure: failures[0] ?? error, read: false };
    }
  };
}
