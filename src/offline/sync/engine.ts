import { backoffMs } from "../backoff";
import { CancelledError, ServerError } from "../connection";
import { observable } from "../observable";
import { createLearningCalls } from "./learningCalls";
import { createLedger, emptyRecords } from "./ledger";
import { countWaiting } from "./queueViews";
import { createRound, type Outcome } from "./round";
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
  });
  const lifetime = new AbortController();
  const ledger = createLedger(store, state);
  const round = createRound(ports, ledger, state, lifetime.signal);

  let unsubscribers: (() => void)[] = [];
  let latest: Promise<unknown> = Promise.resolve();
  /** The round that has been asked for and has not begun. Callers share it. */
  let upcoming: Promise<Outcome> | undefined;
  let readWanted = false;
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
    const full = readWanted;
    readWanted = false;
    state.set({ ...state.get(), syncing: true });

    const waitingBefore = countWaiting(state.get());
    const outcome = await round(full);
    readWanted ||= full && !outcome.read;
    // A round that shortened the queue starts the backoff afresh, even if it then failed.
    if (!outcome.failure || countWaiting(state.get()) < waitingBefore) failures = 0;
    if (outcome.failure) {
      failures += 1;
      const asked = outcome.failure instanceof ServerError ? (outcome.failure.retryAfterMs ?? 0) : 0;
      runAfter(Math.max(backoffMs(failures, random), Math.min(asked, LONGEST_RETRY_AFTER_MS)));
    }
    state.set({ ...state.get(), syncing: false, retrying: failures > 0 });
    return outcome;
  }

  function requestRound(): Promise<Outcome> {
    if (!upcoming) latest = upcoming = latest.then(runRound);
    return upcoming;
  }

  function requestFullRound(): Promise<Outcome> {
    readWanted = true;
    return requestRound();
  }

  /** Every way into the queue passes through `state`: a write here, one in another tab, a round's leftovers. */
  function noticeWork(): void {
    const current = state.get();
    if (!cancelTimer && !current.syncing && countWaiting(current) > 0) runAfter(UPLOAD_DELAY_MS);
  }

  async function readBack(): Promise<void> {
    const { failure, read } = await requestFullRound();
    if (!read) throw failure;
  }

  return {
    ...createLearningCalls(ports, ledger, state),
    state,
    async start() {
      unsubscribers = [
        state.subscribe(noticeWork),
        // A failed read shows in `state`, and the next round reads everything again.
        store.watch((key) => void ledger.refresh(key).catch(() => runAfter(UPLOAD_DELAY_MS))),
        api.reachable.subscribe(() => {
          if (api.reachable.get()) void requestFullRound();
        }),
      ];
      await ledger.load().catch(String);
      void requestFullRound();
    },
    async stop() {
      lifetime.abort();
      cancelTimer?.();
      for (const unsubscribe of unsubscribers) unsubscribe();
      await latest;
    },
    syncNow: async () => void (await requestFullRound()),
    readChanges: async () => void (await requestFullRound()),
    async enroll(programId) {
      await api.json("/enrollments", { method: "POST", body: { programId } });
      await readBack();
    },
    async unenroll(enrollmentId) {
      // The server allows it at 0 % only, so it must know of a lesson finished here.
      await requestRound();
      await api.json(`/enrollments/${enrollmentId}`, { method: "DELETE" });
      await readBack();
    },
  };
}
