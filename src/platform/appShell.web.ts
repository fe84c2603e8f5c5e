export async function keepAppOffline(): Promise<void> {
  // Without this a browser may evict downloads and unsent work when its disk runs low.
  void navigator.storage.persist();
  await navigator.serviceWorker.register("/sw.js");
  await navigator.serviceWorker.ready;
}
