export * from "./courseViews";
export { createSyncEngine } from "./engine";
export { SyncError, type SyncErrorCode } from "./errors";
export * from "./lessonViews";
export { countWaiting, queueStatusOf, refusedItemsOf, type QueueStatus, type RefusedItem } from "./queueViews";
export { createReflectionEditor, type ReflectionEditor, type ReflectionView } from "./reflectionEditor";
export { openSco, type ScoSession } from "./scoSession";
export { takeOverWork } from "./takeOverWork";
export type { ItemRef, LessonRef, LocalAttempt, QuizDraft, SyncEngine, SyncPorts, SyncState } from "./types";
