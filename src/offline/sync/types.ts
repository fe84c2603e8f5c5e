import type { Seen } from "@/domain/learning/reflections";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { ScoState, Span } from "@/domain/schemas/progress";
import type { Api } from "../connection";
import type { Observable } from "../observable";
import type { Clock, KeyValueStore, Randomness } from "../ports";
import type { Tables } from "./storedSchemas";

export type LocalProgress = Tables["progress"];
export type LocalAttempt = Tables["attempts"];
export type QuizDraft = Tables["drafts"];
export type SavedCourse = Tables["courses"];

export type Records = { [Table in keyof Tables]: ReadonlyMap<string, Tables[Table]> };

/** Only what the store has accepted. A table's map is replaced when, and only when, it changes. */
export type SyncState = Records & {
  /** The store has been read. Until then, empty tables mean nothing. */
  loaded: boolean;
  /** Stays until a later read, or write, succeeds. */
  storageFailure: "read" | "write" | undefined;
  syncing: boolean;
  /** The last exchange with the server failed, and another is scheduled. */
  retrying: boolean;
  /** The server's rows have been read since the engine started. */
  serverRead: boolean;
};

export type LessonRef = Pick<PackagedLesson, "id" | "programId" | "type">;
export type ItemRef = { kind: "progress" | "attempt"; id: string };

/**
 * Each call resolves once the change is stored on the device and in `state`; the upload follows by itself.
 * It rejects with `SyncError` if nothing was stored. The calls apply the completion rules.
 */
export type LearningCalls = {
  /** Adds whole seconds. Zero only marks the lesson as started. Counted from `sinceSec`, a repeat adds nothing. */
  addTimeSpent(lesson: LessonRef, seconds: number, sinceSec?: number): Promise<void>;
  /** `played` are spans really played; sending one again is harmless. Pass the version that is playing. */
  savePlayback(lesson: PackagedLesson, playback: { positionSec: number; played: Span[] }): Promise<void>;
  completeSimulation(lesson: LessonRef): Promise<void>;
  /**
   * Call it through `openSco`. With `course_state_too_large`, the status and the score were stored, and the course
   * resumes from the last state that fitted.
   */
  saveSco(lesson: PackagedLesson, scoId: string, state: ScoState): Promise<void>;
  /** Replaces only the text that has `typedInto`, and returns the vector to pass next. "" discards that text. */
  saveReflection(lesson: LessonRef, text: string, typedInto: Seen): Promise<Seen>;
  /** Returns the attempt under way, or begins one. Rejects with `quiz_locked` when none is left. */
  startAttempt(lesson: PackagedLesson): Promise<QuizDraft>;
  saveAnswer(draft: QuizDraft, question: number, options: number[]): Promise<void>;
  /** Scores `draft.answers`. A second call returns the first call's attempt. */
  submitAttempt(draft: QuizDraft): Promise<LocalAttempt>;
  /** Puts a refused item back in the queue. */
  sendAgain(item: ItemRef): Promise<void>;
  /** Takes a refusal off the list. The item stays on the device. */
  dismiss(item: ItemRef): Promise<void>;
  /** Takes away the notice about damaged values. They stay on the device. */
  dismissDamage(): Promise<void>;
};

export type SyncEngine = LearningCalls & {
  state: Observable<SyncState>;
  /** Resolves once the store has been read, or has failed to be. Syncing begins behind it. */
  start(): Promise<void>;
  /** Ends all traffic and timers. Learning calls still store, so a closing screen loses nothing. */
  stop(): Promise<void>;
  /** Uploads what waits, then reads the server's rows. Call it on foreground. Never rejects: see `state`. */
  syncNow(): Promise<void>;
  /** The same, but cheap enough for whenever a screen comes into view. It keeps to a wait that the server asked for. */
  readChanges(): Promise<void>;
  /** These two need a connection and reject as `Api` does. When they resolve, `state` shows the change. */
  enroll(programId: string): Promise<void>;
  unenroll(enrollmentId: string): Promise<void>;
};

export type SyncPorts = { deviceId: string; api: Api; store: KeyValueStore; clock: Clock; random: Randomness };
