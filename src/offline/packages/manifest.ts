import { z } from "zod";
import { contentIdOf } from "@/domain/contentId";
import { BLOCK_BYTES, limits } from "@/domain/limits";
import { packagedLessonSchema, programSchema, type PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";

/** Media files by the name that they have on the device. */
export type NamedFiles = ReadonlyMap<string, MediaFile>;
export type ManifestLesson = { lesson: PackagedLesson; contentId: string; files: NamedFiles };

/** All that downloads read of a manifest, so that a newer server may change the rest. */
export const manifestSchema = z.object({
  program: programSchema.pick({ id: true, title: true }),
  lessons: z.array(packagedLessonSchema),
});

/** A package as the server described it. `name` is the file that holds this description. */
export type Manifest = { name: string; title: string; lessons: ManifestLesson[] };

export class TooLargeError extends Error {
  override name = "TooLargeError";
}

/** The extension is the server's, read from the bytes. The uploader's name never reaches the disk. */
export function storedName(file: MediaFile): string {
  const name = file.sha256 + (/\.[a-z0-9]+$/i.exec(file.path)?.[0] ?? "");
  if (!/^[0-9a-f]{64}(\.|$)/.test(name)) throw new Error("The manifest names a file by something other than its hash.");
  return name;
}

export function partialName(name: string): string {
  return `${name}.part`;
}

export function isLarge(file: MediaFile): boolean {
  return file.sizeBytes > BLOCK_BYTES;
}

/** What a lesson needs on the device. Everything that fetches, checks, opens or sweeps files goes by this. */
export function filesOfLesson(lesson: PackagedLesson): NamedFiles {
  return new Map(lesson.files.map((file) => [storedName(file), file]));
}

export function indexManifest(name: string, content: z.output<typeof manifestSchema>): Manifest {
  const lessons = content.lessons.map((lesson) => ({
    lesson,
    contentId: contentIdOf(lesson),
    files: filesOfLesson(lesson),
  }));
  return { name, title: content.program.title, lessons };
}

/** A file that several of the lessons use counts once. */
export function filesOf(lessons: { files: NamedFiles }[]): NamedFiles {
  const all = new Map<string, MediaFile>();
  for (const { files } of lessons) for (const [name, file] of files) all.set(name, file);
  return all;
}

export function sumBytes(
  files: NamedFiles,
  bytesOf: (name: string, file: MediaFile) => number = (_, file) => file.sizeBytes,
): number {
  let sum = 0;
  for (const [name, file] of files) sum += bytesOf(name, file);
  return sum;
}

export function exceedsLimits(lessonCount: number, sizeBytes: number): boolean {
  return lessonCount > limits.packageLessons || sizeBytes > limits.packageBytes;
}
