import { z } from "zod";
import { backoffMs } from "@/offline/backoff";
import type { Api } from "@/offline/connection";
import { observable, type Observable } from "@/offline/observable";
import { reportAs, reportError } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { systemClock } from "@/offline/systemClock";
import { openSite, storePlayer } from "@/platform/course/site";
import type { SiteRequest } from "@/platform/course/types";
import { random } from "@/platform/crypto";
import type { UserStorage } from "./userStorage";

const KEY = "course-player";
const RETRIES = 4;

/** The server's player of packaged courses, as this device keeps it for use offline. */
export type CoursePlayer = {
  /** Stores it, unless that was done since the last `doubt`. Never rejects. */
  keep(): Promise<void>;
  /** The browser may have dropped it, or the server may have a new one. It also ends the retries. */
  doubt(): void;
  /** Stores all of it again, after it failed to start. Never rejects. */
  renew(): Promise<void>;
  /** It was never stored, and the last try failed. */
  missing: Observable<boolean>;
  /** Resolves with the address that `CourseFrame` shows, for one launch. */
  open(request: SiteRequest): Promise<string>;
};

export function createCoursePlayer(api: Api, { store, files }: UserStorage): CoursePlayer {
  const ports = { api, files };
  const missing = observable(false);
  let keeping: Promise<void> | undefined;
  let cancelRetry: (() => void) | undefined;

  const readKept = async (): Promise<string | undefined> =>
    decodeOrReport(await store.get(KEY), z.string(), "reading where the course player is");

  async function fetchPlayer(kept?: string): Promise<string> {
    const stored = await storePlayer(ports, kept);
    await store.set(KEY, encodeStored(stored)).catch(reportAs("noting where the course player is"));
    missing.set(false);
    return stored;
  }

  async function tryKeeping(failures: number): Promise<void> {
    const kept = await readKept().catch(reportAs("reading where the course player is"));
    await fetchPlayer(kept).catch((error: unknown) => {
      reportError(error, "storing the course player");
      missing.set(kept === undefined);
      if (!keeping || failures === RETRIES) return;
      cancelRetry = systemClock.after(backoffMs(failures + 1, random), () => void tryKeeping(failures + 1));
    });
  }

  return {
    missing,
    keep: () => (keeping ??= tryKeeping(0)),
    doubt() {
      cancelRetry?.();
      keeping = undefined;
    },
    renew: async () => void (await fetchPlayer().catch(reportAs("storing the course player again"))),
    open: async (request) => openSite(ports, (await readKept()) ?? (await fetchPlayer()), request),
  };
}
