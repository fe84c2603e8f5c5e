import type { KeyValueStore } from "./ports";

/** `exclusive` for a store that only one process uses. */
export function createLocks(): KeyValueStore["exclusive"] {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    const release = (): void => {
      if (tails.get(name) === tail) tails.delete(name);
    };
    const tail = result.then(release, release);
    tails.set(name, tail);
    return result;
  };
}
