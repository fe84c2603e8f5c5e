import AsyncStorage from "@react-native-async-storage/async-storage";
import { createLocks } from "@/offline/locks";
import type { KeyValueStore } from "@/offline/ports";

/** `multiGet` joins the calls of one moment and compares each key with every other, so parts take turns. */
const KEYS_AT_ONCE = 500;
const inTurn = createLocks();

async function getMany(keys: string[]): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (let from = 0; from < keys.length; from += KEYS_AT_ONCE) {
    const pairs = await inTurn("multiGet", () => AsyncStorage.multiGet(keys.slice(from, from + KEYS_AT_ONCE)));
    values.push(...pairs.map(([, value]) => value ?? null));
  }
  return values;
}

export const keyValueStore: KeyValueStore = {
  getMany,
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  exclusive: createLocks(),
  watch: () => () => undefined,
};
