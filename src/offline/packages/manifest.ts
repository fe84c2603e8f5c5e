import { z } from "zod";
import { contentIdOf } from "@/domain/contentId";
import { BLOCK_BYTES, limits } from "@/domain/limits";
import { filesInQuality, type Quality } from "@/domain/recordings";
import { packagedLessonSchema, programSchema, type PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { createPause } from "@/domain/pause";

/** Media files by the name that they have on the device. */
export type NamedFiles = ReadonlyMap<string, MediaFile>;
/** A lesson in one size. `video` names the file in which the sizes differ, and is empty if they do not. */
export type ManifestLesson = { lesson: PackagedLesson; contentId: string; files: NamedFiles; video: string };
/** Both are one object when there is no smaller video. */
export type BothSizes = Record<Quality, ManifestLesson>;

/** All that downloads read of a manifest, so that a newer server may change the rest. `indexManifest` checks the lessons. */
export const manifestSchema = z.object({
  program: programSchema.pick({ id: true, title: true }),
  lessons: z.array(z.unknown()),
});

/** A package as the server described it. `name` is the file that holds this description. */
export type Manifest = { name: string; title: string; lessons: BothSizes[] };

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
export function filesOfLesson(lesson: PackagedLesson, quality: Quality): NamedFiles {
  return new Map(filesInQuality(lesson, quality).map((file) => [storedName(file), file]));
}

/** The size in which a record holds its lesson. */
export function qualityOf({ files, smallFile }: PackagedLesson, record: { files: Record<string, number> }): Quality {
  return smallFile && smallFile.sha256 !== files[0]?.sha256 && storedName(smallFile) in record.files ? "small" : "full";
}

function inBothSizes(lesson: PackagedLesson): BothSizes {
  const {
    smallFile,
    files: [fullFile],
  } = lesson;
  const only = { lesson, contentId: contentIdOf(lesson), files: filesOfLesson(lesson, "full"), video: "" };
  if (!smallFile || !fullFile || smallFile.sha256 === fullFile.sha256) return { full: only, small: only };
  return {
    full: { ...only, video: storedName(fullFile) },
    small: { ...only, video: storedName(smallFile), files: filesOfLesson(lesson, "small") },
  };
}

/** Unknown fields are kept. */
const isLesson = (value: unknown): value is PackagedLesson => packagedLessonSchema.safeParse(value).success;

/** Null if it is no manifest. A long one is read in turns, so that screens stay responsive. */
export async function indexManifest(name: string, content: unknown, pause = createPause()): Promise<Manifest | null> {
  const { data } = manifestSchema.safeParse(content);
  if (!data) return null;
  const lessons: BothSizes[] = [];
  for (const lesson of data.lessons) {
    await pause();
    if (!isLesson(lesson)) return null;
    lessons.push(inBothSizes(lesson));
  }
  return { name, title: data.program.title, lessons };
}

/** A file that several of the lessons use counts once. */
export function filesOf(lessons: { files: NamedFiles }[]): NamedFiles {
  const all = new Map<string, MediaFile>();
  for (const { files } of lessons) files.forEach((file, name) => all.set(name, file));
  return all;
}

export function sumBytes(files: NamedFiles): number {
  let sum = 0;
  files.forEach(({ sizeBytes }) => (sum += sizeBytes));
  return sum;
}

export function exceedsLimits(lessonCount: number, sizeBytes: number): boolean {
  return lessonCount > limits.packageLessons || sizeBytes > limits.packageBytes;
}
