const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export function asyncStorageModule(phone) {
  const { storage, android, launch } = phone;
  const later = (work) => (argument, done) => setImmediate(() => phone.launch === launch && done(...work(argument)));
  return {
    multiGet: later((keys) =>
      android && keys.some((key) => storage.get(key)?.length > ANDROID_ROW_BYTES)
        ? [{ message: "Row too big to fit into CursorWindow" }]
        : [null, keys.map((key) => [key, storage.get(key) ?? null])],
    ),
    multiSet: later((pairs) => {
      for (const [key, value] of pairs) storage.set(key, value);
      return [null];
    }),
    multiRemove: later((keys) => {
      for (const key of keys) storage.delete(key);
      return [null];
    }),
    getAllKeys: (done) => later(() => [null, [...storage.keys()]])(undefined, done),
  };
}

export function secureStoreModule(phone) {
  function keychain() {
    if (phone.keychainLocked) throw new Error("User interaction is not allowed.");
    return phone.keychain;
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain().get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain().set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain().delete(key),
  };
}
