import { MB } from "@/domain/limits";
import { NoAnswerError, type CallOptions } from "../connection";
import { isCurrent, pendingLessons, type Contents } from "./contents";
import type { Engine } from "./engine";
import { toJsonFile } from "./folder";
import {
  exceedsLimits,
  filesOf,
  indexManifest,
  manifestSchema,
  sumBytes,
  TooLargeError,
  type Manifest,
} from "./manifest";
import { manifestKey } from "./plan";
import type { PackageRequest } from "./records";

/** About the largest that a school sends, for how long to wait behind a proxy that holds it back. */
export const MANIFEST_BYTES = 10 * MB;

/** A lesson that was being fetched goes on to its new version. Any other change waits for the learner. */
function lessonsToOffer(contents: Contents, request: PackageRequest, next: Manifest): string[] {
  if (!contents.manifests.has(request.programId)) return request.offered;
  const asked = new Set(pendingLessons(contents, request).map(({ lesson }) => lesson.id));
  return next.lessons
    .filter((entry) => !asked.has(entry.lesson.id) && !isCurrent(contents, entry))
    .map(({ lesson }) => lesson.id);
}

/** Asks for a package's manifest and makes it the one to follow. Resolves with whether one arrived. */
export async function fetchManifest(engine: Engine, asked: PackageRequest, options: CallOptions): Promise<boolean> {
  const { api, storage, hash, activity } = engine;
  const { contents } = storage;
  const { programId } = asked;
  const etag = contents.manifests.has(programId) ? asked.etag : undefined;
  const reply = await api.callIfChanged("GET /programs/{id}/package", etag, { params: { id: programId }, ...options });
  if (!reply && etag) return false;
  // One that could not be read back from the device would be fetched again without end.
  if (!reply || !manifestSchema.safeParse(reply.body).success) throw new NoAnswerError("The reply holds no manifest.");

  const file = await toJsonFile(reply.body, hash);
  const manifest = indexManifest(file.name, reply.body);
  if (exceedsLimits(manifest.lessons.length, sumBytes(filesOf(manifest.lessons)))) throw new TooLargeError();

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
