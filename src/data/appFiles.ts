import { backoffMs } from "@/offline/backoff";
import { observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import { systemClock } from "@/offline/systemClock";
import { lookForRelease, storeAppFiles } from "@/platform/appShell";
import { random } from "@/platform/crypto";
import { wakeups } from "./device";

/** Whether the app itself would open without a connection. Until it does, a download is of no use after a restart. */
export const appFilesStored = observable(false);

let started = false;

function tryStoring(failures: number): void {
  storeAppFiles().then(
    () => appFilesStored.set(true),
    () => systemClock.after(backoffMs(failures + 1, random), () => tryStoring(failures + 1)),
  );
}

/** A browser gives up when one file is cut off, but keeps those that arrived, so trying again gets there. */
export function keepAppOffline(): void {
  if (started) return;
  started = true;
  tryStoring(0);
  wakeups.subscribe(() => void lookForRelease().catch(reportAs("looking for a new release")));
}
