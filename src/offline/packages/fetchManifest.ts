import type { Package } from "@/domain/schemas/catalog";
import { NoAnswerError } from "../connection";
import { jobKey, type Context } from "./context";
import { toJsonFile } from "./folder";
import { isCurrent, pendingLessons, type Inventory } from "./inventory";
import { exceedsLimits, filesOf, indexManifest, sumBytes, TooLargeError, type Manifest } from "./manifest";
import type { PackageRequest } from "./records";

/** A lesson that was being fetched goes on to its new version. Any other change waits for the learner. */
function lessonsToOffer(inventory: Inventory, request: PackageRequest, next: Manifest): string[] {
  if (!inventory.manifests.has(request.programId)) return request.offered;
  const asked = new Set(pendingLessons(inventory, request).map(({ lesson }) => lesson.id));
  return next.lessons
    .filter((entry) => !asked.has(entry.lesson.id) && !isCurrent(inventory, entry))
    .map(({ lesson }) => lesson.id);
}

/** Asks for a package's manifest and makes it the one to follow. Resolves with whether one arrived. */
export async function fetchManifest(context: Context, asked: PackageRequest, signal: AbortSignal): Promise<boolean> {
  const { api, shelf, hash, activity } = context;
  const { inventory } = shelf;
  const { programId } = asked;
  const etag = inventory.manifests.has(programId) ? asked.etag : undefined;
  const reply = await api.callIfChanged("GET /programs/{id}/package", etag, { params: { id: programId }, signal });
  if (!reply && !etag) throw new NoAnswerError("The reply holds no manifest.");
  if (!reply) return false;

  const file = await toJsonFile(reply.body, hash);
  const manifest = indexManifest(file.name, reply.body);
  if (exceedsLimits(manifest.lessons.length, sumBytes(filesOf(manifest.lessons)))) throw new TooLargeError();

  await shelf.withRequest(programId, async (request) => {
    // The package may have been deleted, or have got a newer manifest, while this reply was on its way.
    if (request?.id !== asked.id || request.manifest !== asked.manifest) return;
    if (inventory.manifests.get(programId)?.name !== file.name) await shelf.putFile(file);
    await shelf.putRequest({
      ...request,
      title: manifest.content.program.title,
      manifest: file.name,
      etag: reply.etag,
      offered: lessonsToOffer(inventory, request, manifest),
    });
    inventory.manifests.set(programId, manifest);
    activity.problems.delete(jobKey(programId));
  });
  return true;
}
