import { checksumOf, etagOf } from "@/domain/checksum";
import type { Api } from "../connection";
import type { Observable } from "../observable";
import { isEnrolled, queueNowEnrolled, returnLostEnrollments } from "./enrollments";
import type { RecordStore } from "./recordStore";
import { takeChanges } from "./serverRows";
import type { Records, SyncState } from "./types";
import { queueUnlockedPasses } from "./unlockedPasses";

/** Stands for a record that should be on the server and has no stamp, so that the checksums differ until it has. */
const UNSTAMPED = 1;

function stampsOf({ progress, attempts, courses }: Records): number[] {
  const work = [...progress.values(), ...attempts.values()];
  const enrolled = [...courses.values()].filter(isEnrolled);
  return [
    ...work.map(({ stamp, pendingSync, refused }) => stamp ?? (pendingSync || refused ? 0 : UNSTAMPED)),
    ...enrolled.flatMap(({ enrollmentStamp = UNSTAMPED, outlineStamp = UNSTAMPED }) => [enrollmentStamp, outlineStamp]),
  ];
}

/**
 * Brings the device in line with the server, and gives back what the server lost. With `insist`, it also offers again
 * the enrollments that the server would not take before. Resolves to the stamp up to which all is now held.
 */
export type Reader = (insist: boolean) => Promise<number>;

export function createReader(
  api: Api,
  records: RecordStore,
  state: Observable<SyncState>,
  signal: AbortSignal,
): Reader {
  const checksum = (): number => checksumOf(stampsOf(state.get()));

  async function readSince(since: number): Promise<"unchanged" | "agrees" | "differs"> {
    const reply = await api.callIfChanged("GET /progress/changes", etagOf(checksum()), { query: { since }, signal });
    if (!reply) return "unchanged";
    await takeChanges(records, state.get(), reply.body, since === 0);
    return reply.body.checksum === checksum() ? "agrees" : "differs";
  }

  /** Resolves to whether anything had changed. */
  async function catchUp(): Promise<boolean> {
    const since = state.get().marks.get("last")?.readUpTo ?? 0;
    const outcome = await readSince(since);
    if (outcome === "differs" && since > 0) {
      // The server was restored, a value here was damaged, or another tab has written and not yet said so.
      await records.load();
      await readSince(0);
    }
    return outcome !== "unchanged";
  }

  return async (insist) => {
    const changed = await catchUp();
    if ((changed || insist) && (await returnLostEnrollments(api, records, state.get(), signal))) await catchUp();
    await queueNowEnrolled(records, state.get());
    await queueUnlockedPasses(records, state.get());
    return stampsOf(state.get()).reduce((latest, stamp) => Math.max(latest, stamp), 0);
  };
}
