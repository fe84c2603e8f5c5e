import { memberFinder, memberPath } from "@/domain/courseMembers";
import { createPause } from "@/domain/pause";
import type { Course, Unzipped } from "@/domain/schemas/course";
import type { MediaFile } from "@/domain/schemas/media";
import { prepared } from "../../db/prepared";
import type { Db } from "../../db/tables";
import { found } from "../../http/errors";
import type { UnpackedCourse } from "./unpack";

/** Few enough for one statement to leave the thread free. */
const ROWS_AT_ONCE = 1_000;

/** Equal ZIPs share their rows. */
export async function storeCourse(trx: Db, sha256: string, { course, members }: UnpackedCourse): Promise<void> {
  const unpackedBytes = members.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const isNew = await trx
    .insertInto("courses")
    .values({ sha256, unpackedBytes, description: JSON.stringify(course) })
    .onConflict((conflict) => conflict.column("sha256").doNothing())
    .returning("sha256")
    .executeTakeFirst();
  const pause = createPause();
  for (let from = 0; isNew && from < members.length; from += ROWS_AT_ONCE) {
    const rows = members.slice(from, from + ROWS_AT_ONCE).map((member, index) => ({
      ...member,
      courseSha256: sha256,
      position: from + index,
      blocks: JSON.stringify(member.blocks),
    }));
    await trx.insertInto("courseMembers").values(rows).execute();
    await pause();
  }
}

const findDescription = prepared((db, { sha256 }: { sha256: string }) =>
  db.selectFrom("courses").select("description").where("sha256", "=", sha256),
);

const findMembers = prepared((db, { sha256, from, to }: { sha256: string; from: number; to: number }) =>
  db
    .selectFrom("courseMembers")
    .select(["position", "name", "mime", "sizeBytes", "sha256", "blocks"])
    .where("courseSha256", "=", sha256)
    .where("position", ">=", from)
    .where("position", "<", to)
    .orderBy("position"),
);

export async function readCourse(db: Db, { path, sha256 }: Pick<MediaFile, "path" | "sha256">): Promise<Unzipped> {
  const { description } = found((await findDescription(db, { sha256 }))[0], "file");
  const files: MediaFile[] = [];
  const pause = createPause();
  for (let from = 0; from === files.length; from += ROWS_AT_ONCE) {
    for (const { position, blocks, ...member } of await findMembers(db, { sha256, from, to: from + ROWS_AT_ONCE }))
      files.push({ path: memberPath(path, position, member.name), ...member, blocks: JSON.parse(blocks) });
    await pause();
  }
  const course: Course = JSON.parse(description);
  return { course, files, mediaPath: memberFinder(files)(course.items[0]?.href ?? "")?.path };
}

export async function readUploadedCourse(db: Db, path: string): Promise<Unzipped> {
  const zip = await db.selectFrom("mediaFiles").select(["path", "sha256"]).where("path", "=", path).executeTakeFirst();
  return readCourse(db, found(zip, "file"));
}
