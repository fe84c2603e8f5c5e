export type EditingTables = {
  /** What each of the administrators' forms last saved. Both are null only while its first save is being stored. */
  edits: { id: string; itemId: string | null; version: string | null };
};
