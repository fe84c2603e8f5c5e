import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { partialName, type BothSizes, type Manifest, type ManifestLesson, type NamedFiles } from "./manifest";
import type { Damage, DownloadRecord, PackageRequest } from "./records";
import type { Quality } from "./types";

/** What the device holds, to be read. `storage.ts` is its only writer. */
export type Contents = Readonly<{
  /** By program. */
  requests: ReadonlyMap<string, PackageRequest>;
  /** By program. Absent until it has arrived, and again if the system removes its file. */
  manifests: ReadonlyMap<string, Manifest>;
  /** By lesson. Only the records that are backed by their files. */
  downloads: ReadonlyMap<string, DownloadRecord>;
  /** By file name, like `damage`. */
  sizes: ReadonlyMap<string, number>;
  damage: ReadonlyMap<string, Damage>;
  wifiOnly: boolean;
  quality: Quality;
}>;

export function isHeld({ sizes, damage }: Contents, name: string, file: MediaFile): boolean {
  return sizes.get(name) === file.sizeBytes && !damage.has(name);
}

export function heldBytes({ sizes, damage }: Contents, name: string, file: MediaFile): number {
  if (sizes.get(name) !== file.sizeBytes) return Math.min(file.sizeBytes, sizes.get(partialName(name)) ?? 0);
  return Math.max(0, file.sizeBytes - (damage.get(name)?.badBlocks.length ?? 0) * BLOCK_BYTES);
}

export function lacksFiles(contents: Contents, files: NamedFiles): boolean {
  for (const [name, file] of files) if (!isHeld(contents, name, file)) return true;
  return false;
}

export function isWantedBy({ chosen, next = [] }: PackageRequest): (lessonId: string) => boolean {
  const ids = chosen && new Set([...chosen, ...next]);
  return (lessonId) => !ids || ids.has(lessonId);
}

/** The device's quality, unless the video is here in the other: neither a new setting nor an update fetches it twice. */
function inWantedSize(contents: Contents, { resizing }: PackageRequest, sizes: BothSizes): ManifestLesson {
  const { small, full } = sizes;
  const preferred = sizes[contents.quality];
  if (small === full || resizing) return preferred;
  const other = preferred === small ? full : small;
  if (isSavedInSize(contents, other)) return other;
  return !contents.sizes.has(preferred.video) && contents.sizes.has(other.video) ? other : preferred;
}

export function wantedInBothSizes({ manifests }: Contents, request: PackageRequest): BothSizes[] {
  const isWanted = isWantedBy(request);
  return manifests.get(request.programId)?.lessons.filter(({ full }) => isWanted(full.lesson.id)) ?? [];
}

/** Which lessons the learner wants, each in its size. Fetching, sweeping and every status follow from this. */
export function wantedLessons(contents: Contents, request: PackageRequest): ManifestLesson[] {
  return wantedInBothSizes(contents, request).map((sizes) => inWantedSize(contents, request, sizes));
}

/** The number alone does not do: a school restored from a backup gives it out again, for other content. */
export function isCurrent({ downloads }: Contents, { lesson, contentId }: ManifestLesson): boolean {
  const record = downloads.get(lesson.id);
  return record?.version === lesson.version && record.contentId === contentId;
}

export function isSavedInSize({ downloads }: Contents, { lesson, video }: ManifestLesson): boolean {
  return video === "" || downloads.get(lesson.id)?.files[video] !== undefined;
}

/** The lessons that are asked for and not yet committed. */
export function pendingLessons(
  contents: Contents,
  request: PackageRequest,
  wanted = wantedLessons(contents, request),
): ManifestLesson[] {
  const offered = new Set(request.offered);
  const isDone = (entry: ManifestLesson): boolean =>
    isCurrent(contents, entry) && (!request.resizing || isSavedInSize(contents, entry));
  return wanted.filter((entry) => !offered.has(entry.lesson.id) && !isDone(entry));
}

export function bytesHeldOf(contents: Contents, files: NamedFiles): number {
  let sum = 0;
  files.forEach((file, name) => (sum += heldBytes(contents, name, file)));
  return sum;
}

const NO_FILES: NamedFiles = new Map();

/** Of the saved version of a lesson, which may be older than the manifest's. */
export function damagedFiles({ downloads, damage }: Contents, lessonId: string): NamedFiles {
  if (damage.size === 0) return NO_FILES;
  const saved = downloads.get(lessonId)?.files ?? {};
  return new Map([...damage].filter(([name]) => name in saved).map(([name, { file }]) => [name, file]));
}

export function recordsOf({ downloads, manifests }: Contents, programId: string): DownloadRecord[] {
  const lessons = manifests.get(programId)?.lessons;
  if (lessons) return lessons.flatMap(({ full }) => downloads.get(full.lesson.id) ?? []);
  return [...downloads.values()].filter((record) => record.programId === programId);
}

/** Every file that a request or its records refer to, whether or not it is there yet. */
export function namesOf(contents: Contents, request: PackageRequest): Set<string> {
  const names = new Set(request.manifest ? [request.manifest] : []);
  const wanted = wantedLessons(contents, request);
  for (const { files } of wanted) files.forEach((_, name) => names.add(name));
  for (const { files } of pendingLessons(contents, request, wanted)) {
    files.forEach((file, name) => isHeld(contents, name, file) || names.add(partialName(name)));
  }
  for (const { files } of recordsOf(contents, request.programId)) for (const name in files) names.add(name);
  return names;
}

export function requestsInOrder({ requests }: Contents): PackageRequest[] {
  return [...requests.values()].sort((a, b) => a.position - b.position);
}
