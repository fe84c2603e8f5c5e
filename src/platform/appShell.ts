/** Whether the app can store anything where it was opened. Only a browser may refuse. */
export const canStoreHere: boolean = true;

/** Resolves once the app itself opens without a connection. An installed app always does. */
export async function storeAppFiles(): Promise<void> {}
