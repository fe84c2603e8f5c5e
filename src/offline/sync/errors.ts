export type SyncErrorCode = "storage_failed" | "quiz_locked" | "reflection_too_long";

/** A learning call stored nothing. */
export class SyncError extends Error {
  override name = "SyncError";

  constructor(
    readonly code: SyncErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
