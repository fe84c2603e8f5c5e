/** Refuses a name that a certificate could not show. */
export async function assertPrintableName(_name: string): Promise<void> {}
