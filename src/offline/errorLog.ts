import { z } from "zod";
import { CancelledError, NoAnswerError, ServerError } from "./connection";
import type { Clock, KeyValueStore } from "./ports";
import { decodeStored, encodeStored } from "./storedValue";

const KEY = "error-log";
const KEPT_ENTRIES = 50;
const KEPT_FRAMES = 6;
const KEPT_CAUSES = 3;

const entriesSchema = z.array(z.object({ at: z.string(), times: z.int(), text: z.string() }));
type Entries = z.infer<typeof entriesSchema>;

export type ErrorLog = {
  add(error: unknown, during: string): Promise<void>;
  /** The newest first. Empty when nothing has failed. */
  text(): Promise<string>;
};

/** A message may quote a token or what a learner typed, so only names, codes and places in the code are kept. */
function describe(error: unknown, causesLeft = KEPT_CAUSES): string[] {
  if (!(error instanceof Error)) return [`a thrown ${typeof error}`];
  const { name, message, stack = "", cause, code } = error as Error & { code?: unknown };
  const marks = [name, error instanceof ServerError && error.status, code];
  const frames = stack.replace(message, "").match(/[\w.-]+:\d+:\d+(?=\)?$)/gm) ?? [];
  return [
    marks.filter((mark) => mark && /^\w+$/.test(String(mark))).join(" "),
    ...frames.slice(0, KEPT_FRAMES).map((frame) => `  at ${frame}`),
    ...(cause !== undefined && causesLeft > 0 ? describe(cause, causesLeft - 1) : []),
  ];
}

/** The device's last failures. Storage may be what failed, so they are also held in memory until it takes them. */
export function createErrorLog(store: KeyValueStore, clock: Clock): ErrorLog {
  let unstored: Entries = [];

  /** A failure that repeats takes one place. */
  function merged(newer: Entries, older: Entries): Entries {
    const timesOf = (text: string): number => older.find((entry) => entry.text === text)?.times ?? 0;
    return [
      ...newer.map((entry) => ({ ...entry, times: entry.times + timesOf(entry.text) })),
      ...older.filter(({ text }) => !newer.some((entry) => entry.text === text)),
    ].slice(0, KEPT_ENTRIES);
  }

  const readStored = (): Promise<Entries> =>
    store
      .get(KEY)
      .then((text) => (text ? decodeStored(text, entriesSchema) : []))
      .catch(() => []);

  async function storeAll(): Promise<void> {
    const taken = unstored;
    unstored = [];
    await store.set(KEY, encodeStored(merged(taken, await readStored()))).catch(() => {
      unstored = merged(unstored, taken);
    });
  }

  return {
    async add(error, during) {
      // Being offline is no fault.
      if (error instanceof NoAnswerError || error instanceof CancelledError) return;
      const text = [during, ...describe(error)].join("\n");
      unstored = merged([{ at: new Date(clock.now()).toISOString(), times: 1, text }], unstored);
      // A log that reported its own failure would never end.
      await store.exclusive(KEY, storeAll).catch(() => undefined);
    },
    async text() {
      const entries = merged(unstored, await readStored());
      return entries.map(({ at, times, text }) => `${at} ×${times} ${text}`).join("\n\n");
    },
  };
}
