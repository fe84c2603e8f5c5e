import type { Db } from "../db/tables";

export type ForumTables = Record<never, never>;

export async function createForumTables(_db: Db): Promise<void> {}
