import type { Enrollment } from "@/domain/schemas/progress";
import { backoffMs } from "../backoff";
import { CancelledError, NoAnswerError } from "../connection";
import { observable } from "../observable";
import { reportAs, reportError } from "../reportError";
import { isEnrolled } from "./enrollments";
import { createLearningCalls } from "./learningCalls";
import { createRecordStore, emptyRecords } from "./recordStore";
import { countWaiting } from "./queueViews";
import { asksToWait, createRound, type Outcome, type Plan } from "./round";
import type { SyncEngine, SyncPorts, SyncState } from "./types";

/** Long enough to gather a burst of typing into one request. */
export const UPLOAD_DELAY_MS = 1_500;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

export function createSyncEngine(ports: SyncPorts): SyncEngine {
  const { api, store, clock, random } = ports;
  const state = observable<SyncState>({
    ...emptyRecords(),
    loaded: false,
    storageFailure: undefined,
    syncing: false,
    retrying: false,
    serverRead: false,
  });
  const lifetime = new AbortController();
  const records = createRecordStore(store, state);
  const round = createRound(ports, records, state, lifetime.signal);

  let unsubscribers: (() => void)[] = [];
  let latest: Promise<unknown> = Promise.resolve();
  /** The round that has been asked for and has not begun. Callers share it. */
  let upcoming: Promise<Outcome> | undefined;
  let wanted: Plan = { read: false, thorough: false };
  /** The timer runs for as long as the server asked. */
  let toldToWait = false;
  let failures = 0;
  let cancelTimer: (() => void) | undefined;

  function runAfter(ms: number): void {
    if (lifetime.signal.aborted) return;
    cancelTimer ??= clock.after(ms, () => void requestRound());
  }

  async function runRound(): Promise<Outcome> {
    upcoming = undefined;
    cancelTimer?.();
    cancelTimer = undefined;
    if (lifetime.signal.aborted) return { failure: new CancelledError(), read: false };
    const plan = wanted;
    wanted = { read: false, thorough: false };
    state.set({ ...state.get(), syncing: true });

    const waitingBefore = countWaiting(state.get());
    const outcome = await round(plan);
    // What a failed read found out may not have been acted on, so the next leaves nothing untried.
    if (plan.read && !outcome.read) wanted = { read: true, thorough: true };
    toldToWait = asksToWait(outcome.failure);
    // A round that shortened the queue starts the backoff afresh, even if it then failed.
    if (!outcome.failure || countWaiting(state.get()) < waitingBefore) failures = 0;
    if (outcome.failure) {
      failures += 1;
      const expected = outcome.failure instanceof NoAnswerError || outcome.failure instanceof CancelledError;
      if (failures === 1 && !expected) reportError(outcome.failure, "syncing");
      const asked = asksToWait(outcome.failure) ? (outcome.failure.retryAfterMs ?? 0) : 0;
      runAfter(Math.max(backoffMs(failures, random), Math.min(asked, LONGEST_RETRY_AFTER_MS)));
    }
    const serverRead = state.get().serverRead || outcome.read;
    state.set({ ...state.get(), syncing: false, retrying: failures > 0, serverRead });
    return outcome;
  }

  function requestRound(): Promise<Outcome> {
    if (!upcoming) latest = upcoming = latest.then(runRound);
    return upcoming;
  }

  function requestFullRound(): Promise<Outcome> {
    wanted = { read: true, thorough: true };
    return requestRound();
  }

  function requestRead(): Promise<Outcome> {
    wanted = { ...wanted, read: true };
    return requestRound();
  }

  /** Every way into the queue passes through `state`: a write here, one in another tab, a round's leftovers. */
  function noticeWork(): void {
    const current = state.get();
    if (!cancelTimer && !current.syncing && countWaiting(current) > 0) runAfter(UPLOAD_DELAY_MS);
  }

  /** The reply may be lost after the server has acted, so what the device then reads decides how it went. */
  async function changeEnrollment(request: Promise<unknown>, isDone: () => boolean): Promise<void> {
    const unanswered = await request.then(
      () => undefined,
      (error: unknown) => {
        if (error instanceof NoAnswerError) return error;
        throw error;
      },
    );
    let outcome = await requestRead();
    if (!outcome.read && !toldToWait) outcome = await requestRead();
    if (isDone()) return;
    if (unanswered || !outcome.read) throw unanswered ?? outcome.failure;
  }

  return {
    ...createLearningCalls(ports, records, state),
    state,
    async start() {
      unsubscribers = [
        state.subscribe(noticeWork),
        // A failed read shows in `state`, and the next round reads everything again.
        store.watch((key) => void records.refresh(key).catch(() => runAfter(UPLOAD_DELAY_MS))),
        api.reachable.subscribe(() => {
          if (api.reachable.get()) void requestFullRound();
        }),
      ];
      await records.load().catch(reportAs("reading stored progress"));
      void requestFullRound();
    },
    async stop() {
      lifetime.abort();
      cancelTimer?.();
      for (const unsubscribe of unsubscribers) unsubscribe();
      await latest;
    },
    syncNow: async () => void (await requestFullRound()),
    async readChanges() {
      if (toldToWait) wanted = { ...wanted, read: true };
      else await requestRead();
    },
    enroll: (programId) =>
      changeEnrollment(api.call("POST /enrollments", { body: { programId } }), () =>
        isEnrolled(state.get().courses.get(programId)),
      ),
    async unenroll(enrollmentId) {
      const [programId = ""] =
        [...state.get().courses].find(([, { enrollment }]) => enrollment.id === enrollmentId) ?? [];
      // The server allows it at 0 % only, so it must know of a lesson finished here. After a restore the id changes.
      await requestRead();
      const current = (): Enrollment | undefined => state.get().courses.get(programId)?.enrollment;
      const params = { id: current()?.id ?? enrollmentId };
      await changeEnrollment(api.call("DELETE /enrollments/{id}", { params }), () => current()?.status === "withdrawn");
    },
  };
}
