import { timingSafeEqual } from "node:crypto";
import { join } from "node:path";
import type { MediaLink } from "@/domain/schemas/media";
import { resumeSession } from "../accounts/sessions";
import { findCertificateFile } from "../certificates/pdfFile";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import { mayReadAttachment } from "../forums/attachments";
import type { Caller } from "../http/caller";
import { forbidden, found, refuse } from "../http/errors";
import type { School } from "../school";
import { sign } from "../signing";
import type { ServedFile } from "../media/servedFile";
import { storedName } from "../media/store";

const LINK_MS = 15 * 60_000;

const findFile = prepared((db, { path, userId }: { path: string; userId: string }) =>
  db
    .selectFrom("mediaFiles")
    .select(["path", "name", "mime", "sha256", "durationSec", "purpose", "kind", "checked"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("lessonFiles")
          .innerJoin("enrollments", "enrollments.programId", "lessonFiles.programId")
          .select("enrollments.id")
          .whereRef("lessonFiles.path", "=", "mediaFiles.path")
          .where("userId", "=", userId)
          .where("status", "<>", "withdrawn"),
      ).as("enrolled"),
    )
    .where("path", "=", path),
);

export async function readableFile(school: School, caller: Caller, path: string): Promise<ServedFile> {
  if (path.startsWith("certificates/")) return findCertificateFile(school, caller, path);
  const { db } = school;
  const file = found((await findFile(db, { path, userId: caller.userId }))[0], "file");
  const allowed =
    file.purpose === "forum" ? await mayReadAttachment(db, caller, path) : file.enrolled || caller.role === "admin";
  if (!allowed) throw forbidden();
  // It may still say where it was taken.
  if (file.kind === "image" && !file.checked) throw refuse(503, "server_busy").retryAfter(30);
  const { name, mime, sha256, durationSec } = file;
  return {
    source: join(school.mediaDir, storedName(file)),
    name,
    mime,
    etag: sha256,
    durationSec: durationSec ?? undefined,
  };
}

/**
 * An address for a video element, which cannot send a header. It opens one file, for a quarter of an hour plus the
 * time to watch it at half speed, and only while its session lasts and may still read the file.
 */
export async function createMediaLink(school: School, caller: Caller, path: string): Promise<MediaLink> {
  const file = await readableFile(school, caller, path);
  const expiresAt = school.now() + LINK_MS + Math.ceil(file.durationSec ?? 0) * 2000;
  const signature = sign(school, "media", path, caller.tokenHash, expiresAt);
  return { url: `/media/${path}?link=${caller.tokenHash}.${expiresAt}.${signature}`, expiresAt: toIso(expiresAt) };
}

export async function callerOfLink(school: School, path: string, link: string): Promise<Caller> {
  const [tokenHash = "", expiresAt, signature = ""] = link.split(".");
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(school, "media", path, tokenHash, Number(expiresAt)));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw forbidden();
  if (Number(expiresAt) <= school.now()) throw refuse(403, "link_expired");
  return resumeSession(school, tokenHash);
}
