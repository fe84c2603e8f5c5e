import type { Db } from "../db/tables";

export type NotificationTables = Record<never, never>;

export async function createNotificationTables(_db: Db): Promise<void> {}
