/** What the engine is handed, so that it runs unchanged on a phone, in a browser and under faults in Node. */

/** A failed read or write rejects. `null` means that the key is absent, never that it could not be read. */
export type KeyValueStore = {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Runs `work` while nothing else, in this process or another browser tab, holds the name. Not re-entrant. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Reports each key that another browser tab writes or removes. */
  watch(listener: (key: string) => void): () => void;
};

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type Clock = {
  /** Epoch milliseconds. May be wrong and may jump, so it is for display only. */
  now(): number;
  /** Milliseconds that only move forward. */
  monotonic(): number;
  /** Returns the function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
};

export type Randomness = { uuid(): string; fraction(): number };

/** Hex SHA-256. */
export type Hasher = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
