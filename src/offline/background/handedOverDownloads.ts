import { limits } from "@/domain/limits";
import type { Api } from "../connection";
import { observable, type Observable } from "../observable";
import { createDownloads, type Downloads, type DownloadsOptions, type FileFetcher } from "../packages";
import { createRangeFetcher } from "../packages/rangeFetcher";
import { sleep } from "../packages/timing";
import { reportAs, reportError } from "../reportError";
import { createParts } from "./parts";
import { bytesOf, transfersFor, type Transfer } from "./transfers";

/** The system hands over finished files a moment after the app wakes, and a cancel could overtake them. */
const DELIVERY_MS = 1_000;
const MOST_TRANSFERS = 500;

export type SystemTransfers = {
  inFront: Observable<boolean>;
  /** Cancels every transfer that is not listed, also one of an earlier launch, and starts those that are new. */
  replaceAll(transfers: Transfer[]): Promise<void>;
};

/** Downloads that the system carries on while the app is suspended. What it fetches is checked at the return. */
export function createHandedOverDownloads(options: DownloadsOptions, system: SystemTransfers): Downloads {
  const { api, clock, files } = options;
  const { inFront } = system;
  const life = new AbortController();
  const parts = createParts(files);
  const handedOver = observable(false);
  /** Behind a proxy that strips Range, each part would cost the whole file. */
  let rangesWork = true;
  const open: Api["open"] = async (...request) => {
    const reply = await api.open(...request);
    rangesWork = reply.status === 206;
    return reply;
  };
  const fetchFile = parts.before(createRangeFetcher({ ...api, open }, clock));
  const downloads = createDownloads({ ...options, fetchFile, handedOver });

  /** The hashes of the files that the system was given, or undefined if it is known to have none. */
  let given: Set<string> | undefined;
  let refused = false;
  let steps = Promise.resolve();
  let stopWatching: (() => void) | undefined;
  let stopFollowing: (() => void) | undefined;

  const isReady = (): boolean => downloads.state.get().phase === "ready";

  function remaining(roomBytes: number): Transfer[] {
    const all = transfersFor(downloads.missingFiles().filter(({ stopped }) => !stopped));
    return all.slice(0, MOST_TRANSFERS).filter((transfer) => (roomBytes -= bytesOf(transfer)) >= 0);
  }

  async function handOver(): Promise<void> {
    const transfers = rangesWork ? remaining((await files.freeBytes()) - limits.freeSpaceMarginBytes) : [];
    const hashes = transfers.flatMap((transfer) => transfer.files.map(({ sha256 }) => sha256));
    if (hashes.every((hash) => given?.has(hash))) return;
    given = new Set(hashes);
    handedOver.set(true);
    for (const transfer of transfers) if (!transfer.range) await parts.expectBundle(transfer.path, transfer.files);
    await system.replaceAll(transfers);
  }

  const pourUntilSheLeaves: FileFetcher = (incoming, attempt) =>
    parts.pour({ ...incoming, gaps: () => (inFront.get() ? incoming.gaps() : []) }, attempt);

  async function takeBack(): Promise<void> {
    if (given !== undefined) {
      await sleep(clock, DELIVERY_MS, life.signal);
      if (!inFront.get() || life.signal.aborted) return;
      given = undefined;
      await system.replaceAll([]).catch(reportAs("ending background downloads"));
      await parts.read();
    }
    if (!parts.has()) return handedOver.set(false);
    if (!isReady()) return;
    for (const missing of handedOver.get() ? downloads.missingFiles() : []) {
      if (parts.has(missing.file) && inFront.get()) await downloads.takeIn(missing, pourUntilSheLeaves);
    }
    if (inFront.get()) handedOver.set(false);
    await parts.keepOnlyFor(downloads.missingFiles());
  }

  async function step(): Promise<void> {
    if (life.signal.aborted) return;
    if (inFront.get()) await takeBack();
    else if (!refused && isReady()) await handOver();
    // A manifest may arrive after she has left. Parts wait for the engine's start, or for their package's deletion.
    const follows = !life.signal.aborted && (!inFront.get() || parts.has());
    if (follows) stopFollowing ??= downloads.state.subscribe(stepSoon);
    else stopFollowing = void stopFollowing?.();
  }

  let isStepAsked = false;
  function stepSoon(): void {
    if (isStepAsked) return;
    isStepAsked = true;
    steps = steps
      .then(() => void (isStepAsked = false))
      .then(step)
      .catch((error: unknown) => {
        reportError(error, "downloading in the background");
        refused = true;
        handedOver.set(false);
      });
  }

  return {
    ...downloads,
    start() {
      // An earlier launch may have left transfers running, and parts.
      given = new Set();
      handedOver.set(true);
      downloads.start();
      stopWatching = inFront.subscribe(() => {
        refused = false;
        stepSoon();
      });
      stepSoon();
    },
    async stop() {
      life.abort();
      stopWatching?.();
      stopFollowing?.();
      await Promise.all([downloads.stop(), steps]);
      await system.replaceAll([]).catch(reportAs("ending background downloads"));
    },
  };
}
