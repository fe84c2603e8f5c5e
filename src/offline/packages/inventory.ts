import type { Package } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { FOLDER, pathOf, readJsonFile } from "./folder";
import { filesOf, indexManifest, partialName, type Manifest, type ManifestLesson } from "./manifest";
import { noRecords, readRecords, type DownloadRecord, type PackageRequest, type Records } from "./records";
import type { LibraryOptions } from "./types";

/** What the device holds. `downloads` has only the records that are backed by their files. */
export type Inventory = Records & {
  /** By program. Absent until it has arrived, and again if the system removes its file. */
  manifests: Map<string, Manifest>;
  /** The size of each file in the folder. */
  disk: Map<string, number>;
};

export function emptyInventory(): Inventory {
  return { ...noRecords(), manifests: new Map(), disk: new Map() };
}

/** Checks the records against the files. `lapsed` lists the lessons whose records no longer stand. */
export async function takeInventory(
  options: Pick<LibraryOptions, "store" | "files" | "hash">,
  known: Map<string, Manifest>,
): Promise<{ inventory: Inventory; lapsed: string[] }> {
  const records = await readRecords(options.store);
  const disk = new Map((await options.files.list(FOLDER)).map((entry) => [entry.name, entry.sizeBytes]));
  const inventory: Inventory = { ...records, disk, manifests: new Map() };

  for (const { programId, manifest: name } of records.requests.values()) {
    if (!name || !disk.has(name)) continue;
    try {
      const cached = known.get(programId);
      const content = cached?.name === name ? cached.content : await readJsonFile<Package>(options, pathOf(name));
      if (content) inventory.manifests.set(programId, cached?.name === name ? cached : indexManifest(name, content));
    } catch {
      inventory.whole = false;
    }
  }

  const listed = new Set(
    [...inventory.manifests.values()].flatMap(({ content }) => content.lessons.map(({ id }) => id)),
  );
  const lapsed: string[] = [];
  for (const [lessonId, { programId, files }] of records.downloads) {
    const wanted = inventory.manifests.has(programId) ? listed.has(lessonId) : records.requests.has(programId);
    if (!wanted || Object.entries(files).some(([name, size]) => disk.get(name) !== size)) lapsed.push(lessonId);
  }
  for (const lessonId of lapsed) inventory.downloads.delete(lessonId);
  return { inventory, lapsed };
}

export function isHeld({ disk }: Inventory, name: string, file: MediaFile): boolean {
  return disk.get(name) === file.sizeBytes;
}

export function heldBytes(inventory: Inventory, name: string, file: MediaFile): number {
  if (isHeld(inventory, name, file)) return file.sizeBytes;
  return Math.min(file.sizeBytes, inventory.disk.get(partialName(name)) ?? 0);
}

export function lacksFiles(inventory: Inventory, { files }: ManifestLesson): boolean {
  return [...files].some(([name, file]) => !isHeld(inventory, name, file));
}

/** The files are compared too: a school restored from a backup can give a version's number out twice. */
export function isCurrent({ downloads }: Inventory, { lesson, files }: ManifestLesson): boolean {
  const record = downloads.get(lesson.id);
  return record?.version === lesson.version && [...files.keys()].every((name) => name in record.files);
}

/** The lessons that are asked for and not yet committed. */
export function pendingLessons(inventory: Inventory, request: PackageRequest): ManifestLesson[] {
  const offered = new Set(request.offered);
  const lessons = inventory.manifests.get(request.programId)?.lessons ?? [];
  return lessons.filter((entry) => !offered.has(entry.lesson.id) && !isCurrent(inventory, entry));
}

export function recordsOf({ downloads, manifests }: Inventory, programId: string): DownloadRecord[] {
  const lessons = manifests.get(programId)?.lessons;
  if (lessons) return lessons.flatMap(({ lesson }) => downloads.get(lesson.id) ?? []);
  return [...downloads.values()].filter((record) => record.programId === programId);
}

/** Every file that a request or its records refer to, whether or not it is there yet. */
export function namesOf(inventory: Inventory, request: PackageRequest): Set<string> {
  const names = new Set(filesOf(inventory.manifests.get(request.programId)?.lessons ?? []).keys());
  if (request.manifest) names.add(request.manifest);
  for (const [name, file] of filesOf(pendingLessons(inventory, request))) {
    if (!isHeld(inventory, name, file)) names.add(partialName(name));
  }
  for (const { files } of recordsOf(inventory, request.programId)) for (const name in files) names.add(name);
  return names;
}

export function requestsInOrder({ requests }: Inventory): PackageRequest[] {
  return [...requests.values()].sort((a, b) => a.position - b.position);
}
