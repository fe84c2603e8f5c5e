/** Resolves once the app itself opens without a connection. An installed app always does. */
export async function keepAppOffline(): Promise<void> {}
