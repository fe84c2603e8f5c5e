import AsyncStorage from "@react-native-async-storage/async-storage";
import { createLocks } from "@/offline/locks";
import type { KeyValueStore } from "@/offline/ports";

export const keyValueStore: KeyValueStore = {
  // `multiGet` answers a failed read with nulls, which would pass for absent keys. `getItem` rejects.
  getMany: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  exclusive: createLocks(),
  watch: () => () => undefined,
};
