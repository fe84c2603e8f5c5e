import { DiskFullError } from "@/offline/fileStore";
import type { Call, Operations, Outcome } from "./worker";

const waiting = new Map<number, (outcome: Omit<Outcome, "id">) => void>();
let worker: Worker | undefined;
let calls = 0;

function startWorker(): Worker {
  // The first write is the moment to ask that the browser not evict these files. It may say no.
  navigator.storage.persist().catch(String);
  // Metro recognises exactly this form, and bundles the worker apart.
  const started = new Worker(new URL("./worker", window.location.href));
  started.onmessage = ({ data }: MessageEvent<Outcome>) => waiting.get(data.id)?.(data);
  started.onerror = () => {
    started.terminate();
    worker = undefined;
    for (const settle of waiting.values()) settle({ error: { name: "Error", message: "The file worker failed." } });
  };
  return started;
}

/** Runs one of the worker's operations, starting the worker on first use. */
export function inWorker<Name extends keyof Operations>(
  name: Name,
  ...args: Parameters<Operations[Name]>
): Promise<Awaited<ReturnType<Operations[Name]>>> {
  return new Promise((resolve, reject) => {
    const id = ++calls;
    waiting.set(id, ({ result, error }) => {
      waiting.delete(id);
      if (!error) resolve(result as Awaited<ReturnType<Operations[Name]>>);
      else if (error.name === "QuotaExceededError") reject(new DiskFullError(error.message));
      else reject(new DOMException(error.message, error.name));
    });
    (worker ??= startWorker()).postMessage({ id, name, args } satisfies Call);
  });
}
