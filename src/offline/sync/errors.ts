export type SyncErrorCode =
  "storage_failed" | "not_read" | "quiz_locked" | "reflection_too_long" | "course_state_too_large";

/** A learning call stored nothing, or there is nothing to show yet. */
export class SyncError extends Error {
  override name = "SyncError";

  constructor(
    readonly code: SyncErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
