import type { KeyValueStore } from "./ports";

/** A view of the keys under `prefix`, from which no other key can be reached. */
export function scopedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    get: (key) => store.get(prefix + key),
    getMany: (keys) => store.getMany(keys.map((key) => prefix + key)),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
    keys: async (inner) => (await store.keys(prefix + inner)).map((key) => key.slice(prefix.length)),
    exclusive: (name, work) => store.exclusive(prefix + name, work),
    watch: (listener) =>
      store.watch((key) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
}
