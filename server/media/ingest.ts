import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import type { MediaFile, UploadField } from "@/domain/schemas/media";
import { queueRecording } from "../conversion/queue";
import type { Row } from "../db/tables";
import type { MediaPurpose } from "../db/tables/media";
import type { School } from "../school";
import { storeCourse } from "./courses/rows";
import { inspectRecording } from "./recordingUpload";
import { receivingLimit, SIZE_LIMITS, type Destination } from "./refusals";
import { hashBlocks, keep, storedName, withDraft, writeHashed, type Bytes, type Hashes } from "./store";
import { inCourseWorker, inUploadWorker } from "./worker";

export type Upload = {
  content: Bytes;
  name: string;
  purpose: MediaPurpose;
  field?: UploadField;
  uploaderId: string | null;
};

const NAME_CHARS = 255;

export function toMediaFile(row: Omit<Row<"mediaFiles">, "checked">): MediaFile {
  const { path, name, mime, sizeBytes, durationSec, sha256, blocks } = row;
  return { path, name, mime, sizeBytes, durationSec: durationSec ?? undefined, sha256, blocks: JSON.parse(blocks) };
}

export function hashColumns(hashes: Hashes): Pick<Row<"mediaFiles">, keyof Hashes> {
  return { ...hashes, blocks: JSON.stringify(hashes.blocks) };
}

export function destinationOf({ purpose, field }: Pick<Upload, "purpose" | "field">): Destination {
  return (purpose === "lesson" && field) || purpose;
}

/** Without control characters, and without the direction marks that can disguise an extension. */
function displayName(name: string, ext: string): string {
  const plain = name
    .normalize("NFC")
    .replace(/[\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu, "")
    .trim();
  return Array.from(plain).slice(0, NAME_CHARS).join("") || `file.${ext}`;
}

/** Stores an upload, or refuses it and leaves nothing. */
export function ingest(school: School, upload: Upload): Promise<MediaFile> {
  const { mediaDir } = school;
  const { content, name, purpose, uploaderId } = upload;
  const destination = destinationOf(upload);
  const converts = !!school.ffmpeg;

  async function store(received: string, cleaned: string): Promise<MediaFile> {
    const hashes = await writeHashed(
      received,
      content,
      (head) => SIZE_LIMITS[receivingLimit(destination, head, converts)],
    );
    const found = await inUploadWorker("inspect", received, name, destination, converts);
    const recording = ["video", "audio"].includes(found.kind)
      ? await inspectRecording(school, received, found)
      : undefined;
    const { kind, ext, mime, durationSec } = recording ?? found;
    const wasCleaned =
      (kind === "image" && (await inUploadWorker("stripMetadata", received, cleaned, mime))) ||
      (kind === "captions" && (await inUploadWorker("cleanCaptions", received, cleaned)));
    const course = kind === "course" && (await inCourseWorker("unpackCourse", received, mediaDir));
    const row: Row<"mediaFiles"> = {
      path: `${randomUUID()}.${ext}`,
      name: displayName(name, ext),
      purpose,
      uploaderId,
      kind,
      mime,
      durationSec: durationSec ?? null,
      ...hashColumns(wasCleaned ? await hashBlocks(createReadStream(cleaned)) : hashes),
      checked: 1,
      createdAt: school.now(),
    };
    await keep(mediaDir, wasCleaned ? cleaned : received, storedName(row));
    await school.db.transaction().execute(async (trx) => {
      await trx.insertInto("mediaFiles").values(row).execute();
      if (course) await storeCourse(trx, row.sha256, course);
      if (recording) await queueRecording(trx, { ...recording.work, sha256: row.sha256, queuedAt: row.createdAt });
    });
    return toMediaFile(row);
  }

  return withDraft(mediaDir, (received) => withDraft(mediaDir, (cleaned) => store(received, cleaned)));
}
