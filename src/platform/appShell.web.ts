export const canStoreHere: boolean = window.isSecureContext;

export async function storeAppFiles(): Promise<void> {
  // Stored files would hide each edit.
  if (__DEV__) return;
  const { active, installing, waiting } = await navigator.serviceWorker.register("/sw.js");
  const worker = installing ?? waiting;
  if (active || !worker) return;
  await new Promise<void>((resolve, reject) =>
    worker.addEventListener("statechange", () => {
      if (worker.state === "activated") resolve();
      if (worker.state === "redundant") reject(new Error("The app's files did not all arrive."));
    }),
  );
}
