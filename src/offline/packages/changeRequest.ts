import { bytesHeldOf, isWantedBy, pendingLessons, wantedLessons, type Contents } from "./contents";
import { filesOf } from "./manifest";
import { SETTLED, type PackageRequest } from "./records";

/**
 * The request after a change to what is wanted. Its progress then counts only what is still to come, unless this is its
 * first download. An update that is under way stays one.
 */
export function changeRequest(
  contents: Contents,
  request: PackageRequest,
  change: Partial<PackageRequest>,
): PackageRequest {
  const isWanted = isWantedBy({ ...request, ...change });
  const changed = { ...request, ...change, offered: (change.offered ?? request.offered).filter(isWanted) };
  if (!contents.manifests.has(request.programId)) return changed;
  if (pendingLessons(contents, changed).length === 0) return { ...changed, ...SETTLED };
  if (changed.phase === "firstDownload") return changed;

  const offered = new Set(changed.offered);
  const asked = wantedLessons(contents, changed).filter(({ lesson }) => !offered.has(lesson.id));
  const phase = changed.phase === "settled" ? "adding" : changed.phase;
  return { ...changed, phase, keptBytes: bytesHeldOf(contents, filesOf(asked)) };
}

/** The change that takes lessons out of a request. */
export function without(contents: Contents, request: PackageRequest, lessonIds: string[]): Partial<PackageRequest> {
  if (!lessonIds.some(isWantedBy(request))) return {};
  // A lesson that the school added, and that still waits for "Update", was never her choice.
  const gone = new Set([...lessonIds, ...request.offered.filter((id) => !contents.downloads.has(id))]);
  const stays = (id: string): boolean => !gone.has(id);
  const all = contents.manifests.get(request.programId)?.lessons.map(({ full }) => full.lesson.id);
  return { chosen: (request.chosen ?? all)?.filter(stays), next: request.next?.filter(stays) };
}
