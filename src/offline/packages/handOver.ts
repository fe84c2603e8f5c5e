import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError, NoAnswerError } from "../connection";
import { observable } from "../observable";
import { reportError } from "../reportError";
import { gapsOf } from "./blocks";
import { fitsBundle } from "./bundles";
import { heldBytes, isHeld, requestsInOrder } from "./contents";
import type { Engine } from "./engine";
import { receiveFile } from "./incomingFile";
import { jobsOf, obstacleTo } from "./plan";
import type { FileFetcher, MissingFile } from "./types";

/** Every file that is asked for and not whole, in the order of packages and lessons. */
export function missingFiles(engine: Engine): MissingFile[] {
  const { contents } = engine.storage;
  // The link may change while the system fetches, so the present one decides nothing.
  const onMobileData = { ...engine, cellular: observable(true), api: { ...engine.api, reachable: observable(true) } };
  const missing = new Map<string, MissingFile>();
  for (const job of requestsInOrder(contents).flatMap((request) => jobsOf(contents, request))) {
    if (job.kind === "manifest") continue;
    const obstacle = obstacleTo(onMobileData, job);
    const mobileData = obstacle === undefined;
    const stopped = !mobileData && obstacle !== "needsWifi";
    for (const [name, file] of job.files) {
      if (isHeld(contents, name, file) || missing.get(name)?.stopped === false) continue;
      const bad = contents.damage.get(name)?.badBlocks;
      const length = bad ? file.sizeBytes : heldBytes(contents, name, file);
      const gaps = engine.activity.gaps.get(name) ?? gapsOf(file, bad ?? [], length);
      missing.set(name, { name, file, gaps, stopped, mobileData, fitsBundle: fitsBundle(contents, [name, file]) });
    }
  }
  return [...missing.values()];
}

/** One try at a file with bytes that need no link. What they leave open is fetched later, like any gap. */
export async function takeIn(
  engine: Engine,
  named: [string, MediaFile],
  fetchFile: FileFetcher,
  signal: AbortSignal,
): Promise<void> {
  try {
    await receiveFile({ ...engine, fetchFile }, named, { signal, isLast: false }, () => undefined);
  } catch (error) {
    if (!(error instanceof NoAnswerError || error instanceof CancelledError))
      reportError(error, "taking in a background download");
  }
}
