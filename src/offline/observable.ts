/** A value that screens can subscribe to. It is replaced, never changed in place. */
export type Observable<Value> = { get(): Value; subscribe(listener: () => void): () => void };
export type Settable<Value> = Observable<Value> & { set(value: Value): void };

export function observable<Value>(initial: Value): Settable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
