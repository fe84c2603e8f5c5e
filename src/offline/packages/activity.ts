import type { ByteRange, Hold, Problem } from "./types";

/** A hold that stops every package. */
export type Halt = Extract<Hold, "diskFull" | "needsSignIn">;

/** What is known only while the app runs. A restart forgets it, and so tries everything again. */
export type Activity = {
  /** By the key of a job. */
  readonly problems: ReadonlyMap<string, Problem>;
  readonly halts: ReadonlySet<Halt>;
  /** The names of the files that are being fetched. */
  readonly inFlight: ReadonlySet<string>;
  /** What each unfinished file lacks, so that a retry need not hash it all again. */
  readonly gaps: ReadonlyMap<string, readonly ByteRange[]>;

  noteProblem(key: string, problem: Problem): void;
  /** Without `only`, also lifts "disk full". */
  forgetProblems(keyPrefix: string, only?: Problem): void;
  forgetProblem(key: string): void;
  halt(reason: Halt): void;
  assumeRoom(): void;
  noteTransfer(name: string, inFlight: boolean): void;
  noteGaps(name: string, gaps: readonly ByteRange[]): void;
  /** Of one file, or of all. */
  forgetGaps(name?: string): void;
  /** Notes that a fetched file was gone before its lesson was committed. Returns whether that happened before. */
  noteVanished(name: string): boolean;
};

export function createActivity(): Activity {
  const problems = new Map<string, Problem>();
  const halts = new Set<Halt>();
  const inFlight = new Set<string>();
  const gaps = new Map<string, readonly ByteRange[]>();
  const vanished = new Set<string>();

  return {
    problems,
    halts,
    inFlight,
    gaps,
    noteProblem: (key, problem) => void problems.set(key, problem),
    forgetProblems(keyPrefix, only) {
      for (const [key, problem] of problems) {
        if (key.startsWith(keyPrefix) && problem === (only ?? problem)) problems.delete(key);
      }
      if (only) return;
      halts.delete("diskFull");
      vanished.clear();
    },
    forgetProblem: (key) => void problems.delete(key),
    halt: (reason) => void halts.add(reason),
    assumeRoom: () => void halts.delete("diskFull"),
    noteTransfer: (name, moving) => void (moving ? inFlight.add(name) : inFlight.delete(name)),
    noteGaps: (name, left) => void gaps.set(name, left),
    forgetGaps: (name) => void (name === undefined ? gaps.clear() : gaps.delete(name)),
    noteVanished: (name) => vanished.size === vanished.add(name).size,
  };
}
