import type { Receipt } from "@/domain/schemas/progress";
import { NoAnswerError } from "../connection";
import type { Observable } from "../observable";
import { createBatcher, uploadOf, type Outgoing } from "./batcher";
import { takeReceipt, takeSnapshot } from "./intake";
import type { Ledger } from "./ledger";
import type { SyncPorts, SyncState } from "./types";
import { wallTime } from "./wallTime";

/** `failure` is the first thing that went wrong. `read` says that the server's rows are now on the device. */
export type Outcome = { failure?: unknown; read: boolean };

/** One pass: upload all that waits, a request at a time, then read the server's rows if `full`. Never rejects. */
export type Round = (full: boolean) => Promise<Outcome>;

export function createRound(
  { api, store, clock }: SyncPorts,
  ledger: Ledger,
  state: Observable<SyncState>,
  signal: AbortSignal,
): Round {
  const batcher = createBatcher();
  const etag = (): string | undefined => state.get().marks.get("last")?.etag;

  // An ETag vouches for exactly what is stored, so it goes before that changes, and a kill in between is safe.
  async function forgetEtag(): Promise<void> {
    if (etag()) await ledger.update("marks", "last", (mark) => ({ ...mark, etag: undefined }));
  }

  async function send(batch: Outgoing[], itemsLeft: number): Promise<Receipt> {
    try {
      const receipt = await api.call("PUT /progress", { body: uploadOf(batch), signal });
      batcher.succeeded(itemsLeft);
      return receipt;
    } catch (error) {
      batcher.failed(batch, !(error instanceof NoAnswerError) || (await api.probe()));
      throw error;
    }
  }

  async function read(): Promise<void> {
    const changed = await api.callIfChanged("GET /progress", etag(), { signal });
    if (!changed) return;
    await forgetEtag();
    await takeSnapshot(ledger, state.get(), changed.body);
    await ledger.update("marks", "last", (mark) => ({ ...mark, etag: changed.etag }));
  }

  async function exchangeRows(full: boolean, failures: unknown[]): Promise<boolean> {
    const note = (error: unknown): void => void failures.push(error);
    const queue = batcher.waiting(state.get());
    if (queue.length === 0 && !full) return false;
    if (!api.reachable.get() && !(await api.probe())) throw new NoAnswerError("The server is out of reach.");

    let surprised = false;
    try {
      while (queue.length > 0) {
        const batch = batcher.take(queue);
        const receipt = await send(batch, queue.length);
        surprised ||= receipt.results.some(({ status }) => status === "refused");
        // A full disk must not keep the later batches from the server, where they are safe.
        await forgetEtag()
          .then(() => takeReceipt(ledger, state.get(), batch, receipt))
          .catch(note);
      }
    } catch (error) {
      if (!api.reachable.get()) throw error;
      note(error);
    }

    // A refusal means that the server knows something that this device does not.
    if (full || surprised) await read();
    if (failures.length === 0) await ledger.update("marks", "last", (mark) => ({ ...mark, syncedAt: wallTime(clock) }));
    return full;
  }

  let rounds = 0;
  return async (full) => {
    const first = (rounds += 1) === 1;
    const failures: unknown[] = [];
    try {
      const read = await store.exclusive("sync", async () => {
        if (signal.aborted) return false;
        // Another tab may have been closed before it told us of its last write. Start-up has only just read it all.
        if ((full && !first) || !state.get().loaded || state.get().storageFailure) await ledger.load();
        return exchangeRows(full, failures);
      });
      return { failure: failures[0], read };
    } catch (error) {
      return { failure: failures[0] ?? error, read: false };
    }
  };
}
