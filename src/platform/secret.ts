import * as SecureStore from "expo-secure-store";

const KEY = "pal.session";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where the session token lives. A read may reject while the phone is locked, which is not "signed out". */
export const secret = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
  /** Only a browser has other tabs that could sign in or out. */
  watch(_onChange: () => void): void {},
};
