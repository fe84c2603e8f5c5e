/** No backup carries a site's storage to another device. */
export const isIdFromBackup = (): boolean => false;
export function markIdAsOwn(): void {}
