import { timingSafeEqual } from "node:crypto";
import type { MediaLink } from "@/domain/schemas/media";
import { resumeSession, type Caller } from "../accounts/sessions";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import type { Db, Row } from "../db/tables";
import { mayReadAttachment } from "../forums/attachments";
import { ApiError, forbidden, found } from "../http/errors";
import type { School } from "../school";
import { sign } from "../signing";

export type ReadableFile = Pick<Row<"mediaFiles">, "path" | "name" | "mime" | "sha256" | "durationSec">;

const LINK_MS = 15 * 60_000;

const findFile = prepared((db, { path, userId }: { path: string; userId: string }) =>
  db
    .selectFrom("mediaFiles")
    .select(["path", "name", "mime", "sha256", "durationSec", "purpose"])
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

export async function readableFile(db: Db, caller: Caller, path: string): Promise<ReadableFile> {
  const file = found((await findFile(db, { path, userId: caller.userId }))[0], "file");
  const allowed =
    file.purpose === "forum" ? await mayReadAttachment(db, caller, path) : file.enrolled || caller.role === "admin";
  if (!allowed) throw forbidden();
  return file;
}

/**
 * An address for a video element, which cannot send a header. It opens one file, for a quarter of an hour plus the
 * time to watch it at half speed, and only while its session lasts and may still read the file.
 */
export function createMediaLink(school: School, caller: Caller, file: ReadableFile): MediaLink {
  const expiresAt = school.now() + LINK_MS + Math.ceil(file.durationSec ?? 0) * 2000;
  const signature = sign(school, "media", file.path, caller.tokenHash, expiresAt);
  return { url: `/media/${file.path}?link=${caller.tokenHash}.${expiresAt}.${signature}`, expiresAt: toIso(expiresAt) };
}

export async function callerOfLink(school: School, path: string, link: string): Promise<Caller> {
  const [tokenHash = "", expiresAt, signature = ""] = link.split(".");
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(school, "media", path, tokenHash, Number(expiresAt)));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw forbidden();
  if (Number(expiresAt) <= school.now())
    throw new ApiError(403, "link_expired", "This address has expired. Open the lesson again.");
  return resumeSession(school, tokenHash);
}
