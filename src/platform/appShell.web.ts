import { z } from "zod";
import { observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";

// The page's script policy forbids compiling code, which zod would otherwise try.
z.config({ jitless: true });

export const canStoreHere: boolean = window.isSecureContext;

export const releaseWaits = observable(false);

let registration: ServiceWorkerRegistration | undefined;

// Every tab reloads when a new release takes over, because the old one's files are then gone.
let controlled = !!navigator.serviceWorker?.controller;
navigator.serviceWorker?.addEventListener("controllerchange", () => {
  if (controlled) location.reload();
  controlled = true;
});

function watchReleases(watched: ServiceWorkerRegistration): void {
  registration = watched;
  const look = (): void => releaseWaits.set(!!watched.waiting && !!watched.active);
  const follow = (): void => watched.installing?.addEventListener("statechange", look);
  watched.addEventListener("updatefound", follow);
  follow();
  look();
}

export async function storeAppFiles(): Promise<void> {
  // Stored files would hide each edit.
  if (__DEV__) return;
  // The browser may say no. Safari has no such call before version 15.2.
  navigator.storage?.persist?.().catch(reportAs("asking to keep storage"));
  const registered = await navigator.serviceWorker.register("/sw.js");
  const worker = registered.installing ?? registered.waiting;
  if (!registered.active && worker) {
    await new Promise<void>((resolve, reject) =>
      worker.addEventListener("statechange", () => {
        if (worker.state === "activated") resolve();
        if (worker.state === "redundant") reject(new Error("The app's files did not all arrive."));
      }),
    );
  }
  watchReleases(registered);
}

/** A browser looks by itself only when a page loads, and an installed app may stay open for weeks. */
export async function lookForRelease(): Promise<void> {
  await registration?.update();
}

export function startWaitingRelease(): void {
  registration?.waiting?.postMessage("take over");
}
