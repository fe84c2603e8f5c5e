import { mergeWork, NO_WORK, sameWork } from "@/domain/learning/merge";
import type { Changes, Enrollment, LessonProgress, QuizAttempt, Receipt, Verdict } from "@/domain/schemas/progress";
import { keyOf, type Outgoing } from "./batcher";
import { isEnrolled, withServerEnrollment } from "./enrollments";
import type { Change, RecordStore } from "./recordStore";
import type { QueueFields, Tables } from "./storedSchemas";
import type { LocalAttempt, LocalProgress, Records, SavedCourse } from "./types";

type Updates = { [T in "progress" | "attempts" | "courses"]: Map<string, Change<Tables[T]>> };

/** The server's row is merged in and never replaces ours. Its time, capped on receipt, is the better one. */
function withServerRow(local: LocalProgress | undefined, remote: LessonProgress, stamp?: number): LocalProgress {
  const { lessonId, programId } = remote;
  const row = local ?? { lessonId, programId, work: NO_WORK, edits: 0, pendingSync: false };
  const work = mergeWork(row.work, remote);
  return { ...row, programId, stamp, work: row.pendingSync ? work : { ...work, updatedAt: remote.updatedAt } };
}

function fromServer({ userId: _owner, ...attempt }: QuizAttempt, stamp?: number): Change<LocalAttempt> {
  return (held) =>
    held && stamp && held.stamp === stamp && !held.pendingSync ? held : { ...attempt, pendingSync: false, stamp };
}

/** A server restored from a backup lacks work that it once acknowledged. This device still has it. */
function queuedAgain<Item extends QueueFields>(item: Item): Item {
  return item.refused ? item : { ...item, pendingSync: true };
}

function unknownToServer<Item extends QueueFields>(item: Item | undefined): Item | undefined {
  return item && queuedAgain({ ...item, stamp: undefined });
}

/** Leaves out the changes that would change nothing, so that an unchanged record costs no read. */
function effective<Value>(
  held: ReadonlyMap<string, Value>,
  changes: Map<string, Change<Value>>,
): [string, Change<Value>][] {
  return [...changes].filter(([id, change]) => JSON.stringify(change(held.get(id))) !== JSON.stringify(held.get(id)));
}

/** Attempts come first, so that a quiz is never shown as passed without the attempt that passed it. */
async function store(records: RecordStore, held: Records, updates: Updates): Promise<void> {
  const outcomes = await Promise.allSettled([
    records.updateAll("attempts", effective(held.attempts, updates.attempts)),
    records.updateAll("progress", effective(held.progress, updates.progress)),
    records.updateAll("courses", effective(held.courses, updates.courses)),
  ]);
  for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
}

function takeEnrollments(
  courses: Updates["courses"],
  enrollments: Enrollment[],
  stamps: Record<string, number> = {},
): void {
  for (const remote of enrollments) {
    courses.set(remote.programId, (course) => course && withServerEnrollment(course, remote, stamps[remote.programId]));
  }
}

export function takeReceipt(records: RecordStore, held: Records, batch: Outgoing[], receipt: Receipt): Promise<void> {
  const { stamps } = receipt;
  const verdicts = new Map(receipt.results.map((verdict) => [keyOf(verdict), verdict]));
  const rows = new Map(receipt.progress.map((row) => [row.lessonId, row]));
  const updates: Updates = { progress: new Map(), attempts: new Map(), courses: new Map() };

  function judged<Item extends QueueFields & { programId: string }>(item: Item, { status, code }: Verdict): Item {
    // The server has lost the enrollment. The item waits, and follows once that is back.
    if (code === "not_enrolled" && isEnrolled(held.courses.get(item.programId))) return item;
    return { ...item, pendingSync: false, refused: status === "refused" ? (code ?? "invalid") : undefined };
  }

  for (const [id, remote] of rows) updates.progress.set(id, (row) => withServerRow(row, remote, stamps?.progress[id]));
  for (const sent of batch) {
    const verdict = verdicts.get(keyOf(sent));
    if (!verdict) continue;
    if (sent.kind === "attempt") {
      updates.attempts.set(sent.id, (attempt) => attempt && judged(attempt, verdict));
      continue;
    }
    const remote = rows.get(sent.id);
    updates.progress.set(sent.id, (stored) => {
      const answered = stored?.edits === sent.edits && sameWork(stored.work, sent.work);
      const row = answered ? judged(stored, verdict) : stored;
      if (!remote) return row;
      const merged = withServerRow(row, remote, stamps?.progress[sent.id]);
      // The server takes every state but a quiz's: that one follows its attempts, and a restore may have lost the pass.
      return answered && verdict.status === "stored"
        ? { ...merged, work: { ...merged.work, state: remote.state } }
        : merged;
    });
  }
  for (const remote of receipt.attempts)
    updates.attempts.set(remote.id, fromServer(remote, stamps?.attempts[remote.id]));
  takeEnrollments(updates.courses, receipt.enrollments, stamps?.enrollments);
  return store(records, held, updates);
}

/** With `whole`, the changes are all that the server has, so it has lost whatever they leave out. */
export function takeChanges(records: RecordStore, held: Records, changes: Changes, whole: boolean): Promise<void> {
  const { stamps } = changes;
  const forAll = <Value>(table: ReadonlyMap<string, Value>, change: Change<Value>): Map<string, Change<Value>> =>
    new Map(whole ? [...table.keys()].map((id) => [id, change]) : []);
  const updates: Updates = {
    progress: forAll(held.progress, unknownToServer),
    attempts: forAll(held.attempts, unknownToServer),
    courses: forAll(held.courses, (course) => course && { ...course, lost: true }),
  };

  for (const remote of changes.progress) {
    updates.progress.set(remote.lessonId, (stored) => {
      const row = withServerRow(stored, remote, stamps.progress[remote.lessonId]);
      return sameWork(row.work, remote) ? row : queuedAgain(row);
    });
  }
  for (const remote of changes.attempts)
    updates.attempts.set(remote.id, fromServer(remote, stamps.attempts[remote.id]));
  takeEnrollments(updates.courses, changes.enrollments, stamps.enrollments);

  const enrollments = new Map(changes.enrollments.map((enrollment) => [enrollment.programId, enrollment]));
  for (const { stamp: outlineStamp, ...outline } of changes.outlines) {
    const { programId } = outline;
    const enrollment = enrollments.get(programId);
    updates.courses.set(programId, (stored) => {
      const known: SavedCourse | undefined = stored ?? (enrollment && { enrollment, outline });
      const course = known && { ...known, outline, outlineStamp };
      return course && enrollment ? withServerEnrollment(course, enrollment, stamps.enrollments[programId]) : course;
    });
  }
  return store(records, held, updates);
}
