import * as SecureStore from "expo-secure-store";
import type { Secret } from "./secret.types";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secretNamed(key: string): Secret {
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
    watch() {},
  };
}
