import { wrap, type Remote } from "comlink";
import { DiskFullError, NoFileStorageError } from "@/offline/fileStore";
import type { Operations } from "./worker";

/** `waiting` holds a rejection for each call under way, since a worker that fails to load answers none. */
let worker: { operations: Remote<Operations>; waiting: Set<(error: Error) => void> } | undefined;

function startWorker(): NonNullable<typeof worker> {
  // Metro recognises exactly this form, and bundles the worker apart.
  const started = new Worker(new URL("./worker", window.location.href));
  const waiting = new Set<(error: Error) => void>();
  started.onerror = () => {
    started.terminate();
    worker = undefined;
    for (const reject of waiting) reject(new Error("The file worker failed."));
  };
  return { operations: wrap(started), waiting };
}

/** Runs one of the worker's operations, starting the worker on first use. Its errors keep only their names. */
export function inWorker<Result>(call: (operations: Remote<Operations>) => Promise<Result>): Promise<Result> {
  const { operations, waiting } = (worker ??= startWorker());
  return new Promise<Result>((resolve, reject) => {
    waiting.add(reject);
    void call(operations)
      .then(resolve, reject)
      .finally(() => waiting.delete(reject));
  }).catch((error: Error) => {
    if (error.name === "QuotaExceededError") throw new DiskFullError(error.message);
    throw error.name === "NoFileStorageError" ? new NoFileStorageError(error.message) : error;
  });
}
