import { observable, type Observable } from "@/offline/observable";

/** Whether the app can store anything where it was opened. Only a browser may refuse. */
export const canStoreHere: boolean = true;

/** Resolves once the app itself opens without a connection. An installed app always does. */
export async function storeAppFiles(): Promise<void> {}

/** A newer web app is stored and waits. A phone's app is updated by its store. */
export const releaseWaits: Observable<boolean> = observable(false);

export async function lookForRelease(): Promise<void> {}

export function startWaitingRelease(): void {}
