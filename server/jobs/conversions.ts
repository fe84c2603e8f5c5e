import { stat } from "node:fs/promises";
import { extname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import { makeFull, makeSmall, type Task } from "../conversion/convert";
import { ConversionError } from "../conversion/ffmpeg";
import { probe } from "../conversion/probe";
import { LEASE_MS, leaseNext, NO_LEASE, updateLeased, type Leased } from "../conversion/queue";
import { isDiskFull } from "../db/failures";
import type { Row } from "../db/tables";
import { ApiError } from "../http/errors";
import { storedName, withDraft } from "../media/store";
import { inUploadWorker } from "../media/worker";
import type { Ffmpeg, School } from "../school";
import { failStep, finishStep, type MadeVersion } from "./conversionResults";

const IDLE_MS = 1_000;
const RENEW_MS = 2_000;
/** A file that takes its server down, by exhausting the memory for example, must not do so for ever. */
const MAX_TRIES = 5;

type Job = { school: School; ffmpeg: Ffmpeg; leased: Leased; stop: AbortSignal; percent: number };

/** The small version is made from what learners get in full, so that the two have one timeline. */
function sourceOf({ school, leased: { sha256, fullPath } }: Job): Promise<Row<"mediaFiles"> | undefined> {
  const files = school.db.selectFrom("mediaFiles").selectAll().where("kind", "in", ["video", "audio"]);
  return (fullPath ? files.where("path", "=", fullPath) : files.where("sha256", "=", sha256)).executeTakeFirst();
}

/** Undefined if what learners have is as good as what could be made. */
async function makeVersion(job: Job, row: Row<"mediaFiles">, target: string): Promise<MadeVersion | undefined> {
  const { school, ffmpeg, leased, stop } = job;
  const file = join(school.mediaDir, storedName(row));
  const isFull = leased.step === "full";
  const given = await inUploadWorker("describeMovie", file);
  if (isFull && leased.playsAsIs && given?.isFitForLearners) return undefined;

  const probed = await probe(ffmpeg, { file, ext: extname(row.path).slice(1) }, { stop });
  const statedSec = given?.seconds ?? probed.statedSec;
  const onProgress = (sec: number): void =>
    void (job.percent = Math.min(99, Math.floor((100 * sec) / (statedSec ?? Infinity))));
  const task: Task = { ffmpeg, source: { ...probed, statedSec }, target, stop, onProgress };
  await (isFull ? makeFull(task) : makeSmall(task));

  const made = await inUploadWorker("describeMovie", target);
  if (!made) throw new ConversionError("unreadable");
  // ffmpeg converts what there is of a file that was cut off, and reports success.
  if ((given || probed.isExact) && made.seconds < (statedSec ?? 0) * 0.98 - 1) throw new ConversionError("cutShort");
  if (!isFull && (await stat(target)).size >= row.sizeBytes) return undefined;
  return { file: target, kind: probed.picture ? "video" : "audio", durationSec: made.seconds };
}

async function convert(job: Job): Promise<void> {
  const { school, leased } = job;
  if (leased.tries > MAX_TRIES) throw new ConversionError("crashed");
  const source = await sourceOf(job);
  if (!source) throw new ConversionError("unreadable");
  await withDraft(school.mediaDir, async (target) =>
    finishStep(school, leased, await makeVersion(job, source, target)),
  );
}

/** Undefined for what is no fault of the recording's, such as a database that is away. */
function asFailure(error: unknown): ConversionError | undefined {
  if (error instanceof ConversionError) return error;
  return isDiskFull(error) || (error instanceof ApiError && error.status === 507)
    ? new ConversionError("diskFull")
    : undefined;
}

/** Resolves to whether there was work. After an unexpected error the lease runs out, and the step is begun again. */
async function convertNext(
  school: School,
  ffmpeg: Ffmpeg,
  log: FastifyBaseLogger,
  stop: AbortSignal,
): Promise<boolean> {
  const leased = await leaseNext(school);
  if (!leased) return false;
  const ending = new AbortController();
  const end = (): void => ending.abort();
  const job: Job = { school, ffmpeg, leased, stop: ending.signal, percent: 0 };
  stop.addEventListener("abort", end);
  const renewing = setInterval(() => {
    updateLeased(school.db, leased, { leaseUntil: school.now() + LEASE_MS, percent: job.percent }).then(
      (held) => held || end(),
      (err: unknown) => log.error({ err }, "a conversion's lease could not be renewed"),
    );
  }, RENEW_MS);

  try {
    stop.throwIfAborted();
    await convert(job);
  } catch (err) {
    const failure = asFailure(err);
    if (stop.aborted || ending.signal.aborted)
      await updateLeased(school.db, leased, { ...NO_LEASE, tries: leased.tries - 1 });
    else if (!failure) throw err;
    else {
      log.warn({ err, sha256: leased.sha256 }, "a recording could not be converted");
      await failStep(school, leased, failure);
    }
  } finally {
    clearInterval(renewing);
    stop.removeEventListener("abort", end);
  }
  return true;
}

export type Conversions = { stop(): Promise<void> };

/** Converts one recording at a time. All of its state is in the database, so every instance runs one. */
export function startConversions(school: School, log: FastifyBaseLogger): Conversions {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function work(ffmpeg: Ffmpeg): Promise<void> {
    while (!signal.aborted) {
      const worked = await convertNext(school, ffmpeg, log, signal).catch((err: unknown) =>
        log.error({ err }, "a conversion was interrupted"),
      );
      if (!worked) await sleep(IDLE_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const working = school.ffmpeg && work(school.ffmpeg);
  return {
    async stop() {
      stopping.abort();
      await working;
    },
  };
}
