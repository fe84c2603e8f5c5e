import { extname } from "node:path";
import { splitMemberPath } from "@/domain/courseMembers";
import { recordingIdOf, type Quality } from "@/domain/recordings";
import type { Unzipped } from "@/domain/schemas/course";
import type { MediaFile } from "@/domain/schemas/media";
import type { Db } from "../db/tables";
import type { MediaKind } from "../db/tables/media";
import { readCourse } from "./courses/rows";
import { toMediaFile } from "./ingest";

/** An upload with what learners get of it as a recording. `full` is missing while no device could be given one. */
export type UploadVersions = {
  kind: MediaKind;
  upload: MediaFile;
  full?: MediaFile;
  small?: MediaFile;
  failed: boolean;
  /** What a ZIP holds. */
  unzipped?: Unzipped;
};

/** The path of a version or a member is its upload's with an ending, so whoever may read the one may read the other. */
export function splitVersionPath(path: string): { uploadPath: string; quality?: Quality; position?: number } {
  const member = splitMemberPath(path);
  if (member) return { uploadPath: member.zipPath, position: member.position };
  const [, uploadPath = path, quality] = /^(.+)\.(small|full)\.(?:mp4|m4a)$/.exec(path) ?? [];
  return { uploadPath, quality: quality as Quality | undefined };
}

/** The uploader's name with the version's extension. */
export const versionName = (name: string, storedPath: string): string =>
  name.replace(/\.\w{1,5}$/, "") + extname(storedPath);

/** Selects `mediaFiles` with their versions, for `toUploadVersions`. */
export const selectUploads = (db: Db) =>
  db
    .selectFrom("mediaFiles")
    .leftJoin("recordings", (join) =>
      join.onRef("recordings.sha256", "=", "mediaFiles.sha256").on("mediaFiles.kind", "in", ["video", "audio"]),
    )
    .leftJoin("mediaFiles as full", "full.path", "fullPath")
    .leftJoin("mediaFiles as small", "small.path", "smallPath")
    .selectAll("mediaFiles")
    .select(["playsAsIs", "step", "failure", "fullPath", "smallPath", "full.durationSec as fullSec"])
    .select(["full.mime as fullMime", "full.sizeBytes as fullBytes"])
    .select(["full.sha256 as fullSha256", "full.blocks as fullBlocks"])
    .select(["small.mime as smallMime", "small.sizeBytes as smallBytes"])
    .select(["small.sha256 as smallSha256", "small.blocks as smallBlocks"]);

type UploadRow = Awaited<ReturnType<ReturnType<typeof selectUploads>["execute"]>>[number];

function versionFile(row: UploadRow, quality: Quality): MediaFile | undefined {
  const [storedPath, mime, sizeBytes] = [row[`${quality}Path`], row[`${quality}Mime`], row[`${quality}Bytes`]];
  const [sha256, blocks] = [row[`${quality}Sha256`], row[`${quality}Blocks`]];
  if (!storedPath || !mime || !sizeBytes || !sha256 || !blocks) return undefined;
  const path = `${row.path}.${quality}${extname(storedPath)}`;
  return { path, name: versionName(row.name, storedPath), mime, sizeBytes, sha256, blocks: JSON.parse(blocks) };
}

export function toUploadVersions(row: UploadRow): UploadVersions {
  const upload = toMediaFile(row);
  const asIs = row.playsAsIs === 0 ? undefined : upload;
  const [converted, shrunk] = [versionFile(row, "full"), versionFile(row, "small")];
  // Learners may have watched an upload that played as it was, so a later full version takes over its key.
  const durationSec = asIs?.durationSec ?? row.fullSec ?? undefined;
  const full = converted ? { ...converted, durationSec, recordingId: asIs?.sha256 } : asIs;
  const small = full && shrunk && { ...shrunk, durationSec, recordingId: recordingIdOf(full) };
  return {
    kind: row.kind,
    failed: !!row.failure,
    upload,
    full,
    small: row.step === "done" ? (small ?? full) : undefined,
  };
}

/** `toUploadVersions` for each row, with the members of the courses among them. */
export async function withMembers(db: Db, rows: UploadRow[]): Promise<UploadVersions[]> {
  const uploads = rows.map(toUploadVersions);
  for (const one of uploads) if (one.kind === "course") one.unzipped = await readCourse(db, one.upload);
  return uploads;
}
