import { MB } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import { NoAnswerError, type CallOptions } from "../connection";
import { isCurrent, isWantedBy, pendingLessons, type Contents } from "./contents";
import type { Engine } from "./engine";
import { toJsonFile } from "./folder";
import { exceedsLimits, filesOf, indexManifest, sumBytes, TooLargeError, type Manifest } from "./manifest";
import { newerManifest } from "./newerManifest";
import { manifestKey } from "./plan";
import type { PackageRequest } from "./records";

/** About the largest that a school sends, for how long to wait behind a proxy that holds it back. */
export const MANIFEST_BYTES = 10 * MB;

/** A lesson that was being fetched goes on to its new version. Any other change to a wanted one waits for the learner. */
function lessonsToOffer(contents: Contents, request: PackageRequest, next: Manifest): string[] {
  if (!contents.manifests.has(request.programId)) return request.offered;
  const asked = new Set(pendingLessons(contents, request).map(({ lesson }) => lesson.id));
  const isWanted = isWantedBy(request);
  // A single lesson that is wanted and not saved was chosen from an outline that is newer than the last manifest.
  const isNews = (id: string): boolean => isWanted(id) && (!request.chosen || contents.downloads.has(id));
  return next.lessons
    .filter(({ full }) => !isCurrent(contents, full))
    .map(({ full }) => full.lesson.id)
    .filter((id) => !asked.has(id) && isNews(id));
}

/** Asks for a package's manifest and makes it the one to follow. Resolves with whether one arrived. */
export async function fetchManifest(engine: Engine, asked: PackageRequest, options: CallOptions): Promise<boolean> {
  const { storage, hash, activity } = engine;
  const { contents } = storage;
  const { programId } = asked;
  const reply = await newerManifest(engine, asked, options);
  if (!reply) return false;
  const pause = createPause();
  const file = await toJsonFile(reply.body ?? null, hash);
  const manifest = await indexManifest(file.name, reply.body, pause);
  // One that could not be read back from the device would be fetched again without end.
  if (!manifest) throw new NoAnswerError("The reply holds no manifest.");
  const sizeBytes = sumBytes(filesOf(manifest.lessons.map(({ small }) => small)));
  if (exceedsLimits(manifest.lessons.length, sizeBytes)) throw new TooLargeError();

  await storage.withRequest(programId, async (request, writer) => {
    // The package may have been deleted, or have got a newer manifest, while this reply was on its way.
    if (request?.id !== asked.id || request.manifest !== asked.manifest) return;
    const { title } = manifest;
    const offered = lessonsToOffer(contents, request, manifest);
    await writer.putManifest({ ...request, title, manifest: file.name, etag: reply.etag, offered }, manifest, file);
    activity.forgetProblem(manifestKey(programId));
  });
  return true;
}
