import type { Shelf } from "./shelf";
import type { LibraryOptions, Problem } from "./types";

/** How far this run of the app has come in a partial file, so that a retry need not check it all again. */
export type Position = {
  offset: number;
  badBlock?: { index: number; checks: number };
  /** A reply began and then dropped without one byte. */
  lostReply?: boolean;
};

/** What is known only while the app runs. A restart forgets it, and so tries everything again. */
export type Activity = {
  diskFull: boolean;
  needsSignIn: boolean;
  /** By `jobKey`. */
  problems: Map<string, Problem>;
  /** By file name. */
  positions: Map<string, Position>;
  inFlight: Set<string>;
  /** Files that were gone when their lesson was to be committed. */
  vanished: Set<string>;
};

export type Context = LibraryOptions & {
  shelf: Shelf;
  activity: Activity;
  /** Bytes or lessons have arrived. Cheap enough to call for each. */
  progressed(): void;
};

export function idleActivity(): Activity {
  return {
    diskFull: false,
    needsSignIn: false,
    problems: new Map(),
    positions: new Map(),
    inFlight: new Set(),
    vanished: new Set(),
  };
}

/** Names the fetching of a program's manifest or, with a lesson, of one version of that lesson. */
export function jobKey(programId: string, lesson?: { id: string; version: number }): string {
  return `${programId}/${lesson ? `${lesson.id}/${lesson.version}` : ""}`;
}
