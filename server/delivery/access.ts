import { timingSafeEqual } from "node:crypto";
import { basename, join } from "node:path";
import type { MediaLink } from "@/domain/schemas/media";
import { resumeSession } from "../accounts/sessions";
import { findCertificateFile } from "../certificates/pdfFile";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import { mayReadAttachment } from "../forums/attachments";
import type { Caller } from "../http/caller";
import { forbidden, found, notFound, refuse } from "../http/errors";
import type { School } from "../school";
import { sign } from "../signing";
import type { ServedFile } from "../media/servedFile";
import { storedName } from "../media/store";
import { splitVersionPath, versionName } from "../media/versions";

const LINK_MS = 15 * 60_000;

const findFile = prepared((db, { path, userId }: { path: string; userId: string }) =>
  db
    .selectFrom("mediaFiles")
    .leftJoin("recordings", (join) =>
      join.onRef("recordings.sha256", "=", "mediaFiles.sha256").on("kind", "in", ["video", "audio"]),
    )
    .select(["path", "name", "mime", "mediaFiles.sha256", "durationSec", "purpose", "kind", "checked"])
    .select(["playsAsIs", "fullPath", "smallPath"])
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

const findVersion = prepared((db, { path }: { path: string }) =>
  db.selectFrom("mediaFiles").select(["path", "mime", "sha256", "durationSec", "purpose"]).where("path", "=", path),
);

const findAttachment = prepared((db, { path }: { path: string }) =>
  db
    .selectFrom("lessonFiles")
    .innerJoin("lessons", "id", "lessonId")
    .select("id")
    .where("path", "=", path)
    .where("type", "=", "caseStudy")
    .limit(1),
);

type UploadRow = Awaited<ReturnType<typeof findFile>>[number];

async function readableUpload({ db }: School, caller: Caller, path: string): Promise<UploadRow> {
  const file = found((await findFile(db, { path, userId: caller.userId }))[0], "file");
  const allowed =
    file.purpose === "forum" ? await mayReadAttachment(db, caller, path) : file.enrolled || caller.role === "admin";
  if (!allowed) throw forbidden();
  return file;
}

export type ServedMember = ServedFile & { source: string; sizeBytes: number };

/** Files of one course, in the order of `positions`. */
export async function readableMembers(
  school: School,
  caller: Caller,
  zipPath: string,
  positions: number[],
): Promise<ServedMember[]> {
  const zip = await readableUpload(school, caller, zipPath);
  const rows = await school.db
    .selectFrom("courseMembers")
    .select(["position", "name", "mime", "sizeBytes", "sha256"])
    .where("courseSha256", "=", zip.sha256)
    .where("position", "in", positions)
    .execute();
  const byPosition = new Map(rows.map((row) => [row.position, row]));
  return positions.map((position) => {
    const { name, mime, sizeBytes, sha256 } = found(byPosition.get(position), "file");
    const source = join(school.mediaDir, storedName({ ...zip, sha256 }));
    return { source, name: basename(name), mime, sizeBytes, etag: sha256, isMember: true };
  });
}

export async function readableFile(school: School, caller: Caller, path: string): Promise<ServedFile> {
  if (path.startsWith("certificates/")) return findCertificateFile(school, caller, path);
  const { db } = school;
  const { uploadPath, quality, position } = splitVersionPath(path);
  if (position !== undefined) return found((await readableMembers(school, caller, uploadPath, [position]))[0], "file");
  const file = await readableUpload(school, caller, uploadPath);
  // It may still say where it was taken.
  if (file.kind === "image" && !file.checked) throw refuse(503, "server_busy").retryAfter(30);
  // So may an upload that is converted. Audio that a case study attaches is handed on like any document.
  // A ZIP may hold files that are no part of its course.
  const isReplaced = file.playsAsIs === 0 || file.fullPath !== null || file.kind === "course";
  const isWithheld = !quality && caller.role !== "admin" && isReplaced;
  if (isWithheld && (await findAttachment(db, { path })).length === 0) throw notFound("file");

  const served = quality ? found((await findVersion(db, { path: file[`${quality}Path`] ?? "" }))[0], "file") : file;
  const { mime, sha256, durationSec } = served;
  return {
    source: join(school.mediaDir, storedName(served)),
    name: quality ? versionName(file.name, served.path) : file.name,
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
