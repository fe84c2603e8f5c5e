import { mergeWork, NO_WORK, sameWork } from "@/domain/learning/merge";
import type { LessonProgress, QuizAttempt, Receipt, Snapshot, Verdict } from "@/domain/schemas/progress";
import { keyOf, type Outgoing } from "./batcher";
import type { Change, Ledger } from "./ledger";
import type { LocalAttempt, LocalProgress, QueueFields, Records, SavedCourse, Tables } from "./types";

type Changes<Value> = [id: string, change: Change<Value>][];

/** The server's row is merged in and never replaces ours. Its time, capped on receipt, is the better one. */
function withServerRow(local: LocalProgress | undefined, remote: LessonProgress): LocalProgress {
  const { lessonId, programId } = remote;
  const row = local ?? { lessonId, programId, work: NO_WORK, edits: 0, pendingSync: false };
  const work = mergeWork(row.work, remote);
  return { ...row, work: row.pendingSync ? work : { ...work, updatedAt: remote.updatedAt } };
}

function fromServer({ userId: _owner, ...attempt }: QuizAttempt): LocalAttempt {
  return { ...attempt, pendingSync: false };
}

function judged<Item extends QueueFields>(item: Item, verdict: Verdict): Item {
  return {
    ...item,
    pendingSync: false,
    refused: verdict.status === "refused" ? (verdict.code ?? "invalid") : undefined,
  };
}

/** A server restored from a backup lacks work that it once acknowledged. This device still has it. */
function queuedAgain<Item extends QueueFields>(item: Item | undefined): Item | undefined {
  return item && !item.refused ? { ...item, pendingSync: true } : item;
}

/** Leaves out the changes that would change nothing, so that an unchanged record costs no read. */
function effective<Value>(held: ReadonlyMap<string, Value>, changes: Changes<Value>): Changes<Value> {
  return changes.filter(([id, change]) => JSON.stringify(change(held.get(id))) !== JSON.stringify(held.get(id)));
}

async function store(
  ledger: Ledger,
  changes: { [T in "progress" | "attempts" | "courses"]: Changes<Tables[T]> },
): Promise<void> {
  const outcomes = await Promise.allSettled([
    ledger.updateAll("attempts", changes.attempts),
    ledger.updateAll("progress", changes.progress),
    ledger.updateAll("courses", changes.courses),
  ]);
  for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
}

export function takeReceipt(ledger: Ledger, held: Records, batch: Outgoing[], receipt: Receipt): Promise<void> {
  const verdicts = new Map(receipt.results.map((verdict) => [keyOf(verdict), verdict]));
  const rows = new Map(receipt.progress.map((row) => [row.lessonId, row]));
  const scored = new Map(receipt.attempts.map((attempt) => [attempt.id, attempt]));
  const progress = new Map<string, Change<LocalProgress>>();
  const attempts: Changes<LocalAttempt> = [];

  for (const [lessonId, remote] of rows) progress.set(lessonId, (row) => withServerRow(row, remote));
  for (const sent of batch) {
    const verdict = verdicts.get(keyOf(sent));
    if (!verdict) continue;
    if (sent.kind === "attempt") {
      const remote = scored.get(sent.id);
      attempts.push([sent.id, (attempt) => (remote ? fromServer(remote) : attempt && judged(attempt, verdict))]);
      continue;
    }
    const remote = rows.get(sent.id);
    progress.set(sent.id, (stored) => {
      const row = stored?.edits === sent.edits ? judged(stored, verdict) : stored;
      return remote ? withServerRow(row, remote) : row;
    });
  }
  const courses = receipt.enrollments.map((enrollment): Changes<SavedCourse>[number] => [
    enrollment.programId,
    (course) => course && { ...course, enrollment },
  ]);
  return store(ledger, { attempts, progress: [...progress], courses: effective(held.courses, courses) });
}

export function takeSnapshot(ledger: Ledger, held: Records, snapshot: Snapshot): Promise<void> {
  const progress = new Map<string, Change<LocalProgress>>([...held.progress.keys()].map((id) => [id, queuedAgain]));
  for (const remote of snapshot.progress) {
    progress.set(remote.lessonId, (stored) => {
      const row = withServerRow(stored, remote);
      return sameWork(row.work, remote) ? row : queuedAgain(row);
    });
  }

  const attempts = new Map<string, Change<LocalAttempt>>([...held.attempts.keys()].map((id) => [id, queuedAgain]));
  for (const remote of snapshot.attempts) attempts.set(remote.id, () => fromServer(remote));

  const outlines = new Map(snapshot.outlines.map((outline) => [outline.programId, outline]));
  const courses = new Map<string, Change<SavedCourse>>([...held.courses.keys()].map((id) => [id, () => undefined]));
  for (const enrollment of snapshot.enrollments) {
    const outline = outlines.get(enrollment.programId);
    if (outline) courses.set(enrollment.programId, () => ({ enrollment, outline }));
  }

  return store(ledger, {
    attempts: effective(held.attempts, [...attempts]),
    progress: effective(held.progress, [...progress]),
    courses: effective(held.courses, [...courses]),
  });
}
