import { randomUUID } from "node:crypto";
import type { MediaFile } from "@/domain/schemas/media";
import type { Row } from "../db/tables";
import type { MediaPurpose } from "../db/tables/media";
import type { School } from "../school";
import { inspect, receivingLimit } from "./inspect";
import { keep, receive } from "./store";

export type Upload = {
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  name: string;
  purpose: MediaPurpose;
  uploaderId: string | null;
};

const NAME_CHARS = 255;

export function toMediaFile({
  path,
  name,
  mime,
  sizeBytes,
  durationSec,
  sha256,
  blocks,
}: Row<"mediaFiles">): MediaFile {
  return { path, name, mime, sizeBytes, durationSec: durationSec ?? undefined, sha256, blocks: JSON.parse(blocks) };
}

/** Without control characters, and without the direction marks that can disguise an extension. */
function displayName(name: string, ext: string): string {
  const plain = name
    .normalize("NFC")
    .replace(/[\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu, "")
    .trim();
  return Array.from(plain).slice(0, NAME_CHARS).join("") || `file.${ext}`;
}

export function ingest(school: School, { content, name, purpose, uploaderId }: Upload): Promise<MediaFile> {
  const maxBytes = (head: Buffer): number => receivingLimit(purpose, head).bytes;
  return receive(school.mediaDir, content, maxBytes, async (received) => {
    const { kind, ext, mime, durationSec } = await inspect(received, purpose);
    const row: Row<"mediaFiles"> = {
      path: `${randomUUID()}.${ext}`,
      name: displayName(name, ext),
      purpose,
      uploaderId,
      kind,
      mime,
      durationSec: durationSec ?? null,
      sizeBytes: received.sizeBytes,
      sha256: received.sha256,
      blocks: JSON.stringify(received.blocks),
      createdAt: school.now(),
    };
    await keep(school.mediaDir, received, row);
    await school.db.insertInto("mediaFiles").values(row).execute();
    return toMediaFile(row);
  });
}
