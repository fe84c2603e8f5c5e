import { API_VERSION_HEADER } from "@/domain/wire";
import type { Clock, Fetch } from "../ports";
import { CancelledError, NoAnswerError } from "./errors";

/** How long the server may send nothing before a call is given up. */
export const SILENCE_MS = 15_000;

/** The slowest link on which a reply that a proxy holds back is still waited for: 400 kbit/s. */
const HELD_BYTES_PER_MS = 50;

/** Nothing came for too long. The link may be dead, or a proxy may be holding the reply until it is whole. */
export class SilenceError extends NoAnswerError {}

/** Something answered, but not our server, or not with what was asked for. */
export class ForeignReplyError extends NoAnswerError {}

/** How much longer to wait for the first byte of a reply of this size, if a proxy holds it until it is whole. */
export function patienceFor(sizeBytes: number): number {
  return Math.ceil(sizeBytes / HELD_BYTES_PER_MS);
}

/** Reads something large. If that meets silence while the server is there, it is asked for once more, with patience. */
export async function patiently<Result>(
  server: { probe(): Promise<boolean> },
  sizeBytes: number,
  read: (patienceMs: number) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(0);
  } catch (error) {
    if (!(error instanceof SilenceError) || !(await server.probe())) throw error;
    return read(patienceFor(sizeBytes));
  }
}

/** A reply from our own server whose body is still arriving. Read it to its end, or close it. */
export type Reply = {
  status: number;
  headers: Headers;
  /** The next bytes, or null at the end. Android also ends a body that dropped before the first read this way, so check its length. */
  read(): Promise<Uint8Array | null>;
  close(): void;
};

/** One request, in which every wait is bounded and every kind of non-answer is a `NoAnswerError`. */
export async function exchange(
  ports: { fetch: Fetch; clock: Clock },
  url: string,
  { patienceMs = 0, ...init }: RequestInit & { patienceMs?: number },
): Promise<Reply> {
  let silenceMs = SILENCE_MS + patienceMs;
  const controller = new AbortController();
  let interrupt: ((reason: Error) => void) | undefined;

  function close(): void {
    init.signal?.removeEventListener("abort", close);
    interrupt?.(new CancelledError());
    controller.abort();
  }

  // The wait ends on our own timer, because an aborted native fetch does not always settle.
  function bounded<Value>(start: () => Promise<Value>): Promise<Value> {
    if (controller.signal.aborted) return Promise.reject(new CancelledError());
    return new Promise((resolve, reject) => {
      const cancelTimer = ports.clock.after(silenceMs, () => fail(new SilenceError("The server fell silent.")));
      function fail(reason: Error): void {
        cancelTimer();
        reject(reason);
        interrupt = undefined;
        close();
      }
      interrupt = fail;
      start().then(
        (value) => {
          cancelTimer();
          resolve(value);
        },
        (cause: unknown) => fail(new NoAnswerError("The connection failed.", { cause })),
      );
    });
  }

  if (init.signal?.aborted) close();
  else init.signal?.addEventListener("abort", close);

  const response = await bounded(() => ports.fetch(url, { ...init, redirect: "error", signal: controller.signal }));
  if (response.redirected || !response.headers.has(API_VERSION_HEADER)) {
    close();
    throw new ForeignReplyError("Something other than the school's server replied.");
  }

  const reader = response.body?.getReader();
  return {
    status: response.status,
    headers: response.headers,
    close,
    async read() {
      const next = reader && (await bounded(() => reader.read()));
      if (next?.value?.length) silenceMs = SILENCE_MS;
      if (next && !next.done) return next.value;
      init.signal?.removeEventListener("abort", close);
      return null;
    },
  };
}

export async function readText(reply: Reply): Promise<string> {
  const decoder = new TextDecoder();
  let text = "";
  for (let bytes = await reply.read(); bytes; bytes = await reply.read()) {
    text += decoder.decode(bytes, { stream: true });
  }
  return text + decoder.decode();
}

export async function readJson<Body>(reply: Reply): Promise<Body> {
  const text = await readText(reply);
  if (reply.status === 204) return undefined as Body;
  try {
    return JSON.parse(text) as Body;
  } catch (cause) {
    throw new NoAnswerError("The reply was cut off.", { cause });
  }
}
