async function clearWebStorage(): Promise<void> {
  localStorage.clear();
  sessionStorage.clear();
}

async function clearCookies(): Promise<void> {
  for (const cookie of document.cookie.split("; ").filter(Boolean)) document.cookie = `${cookie}; max-age=0; path=/`;
}

/** Not awaited: a course that is open in another tab would hold it up, and whoever opens the name next waits anyway. */
async function clearDatabases(): Promise<void> {
  for (const { name = "" } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
}

async function clearCaches(): Promise<void> {
  for (const name of await caches.keys()) await caches.delete(name);
}

async function clearFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}

/** All courses share one origin, and so its storage. A kind of storage that this browser lacks holds nothing. */
export async function clearStorage(): Promise<void> {
  await Promise.allSettled([clearWebStorage(), clearCookies(), clearDatabases(), clearCaches(), clearFiles()]);
}
