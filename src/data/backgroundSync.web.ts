/** A closed page runs nothing. */
export function defineBackgroundSync(): void {}
