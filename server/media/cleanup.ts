import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { School } from "../school";
import { ABANDONED_MS, storedName } from "./store";

/** Removes forum uploads that no post has: those of one user, or else those that are a day old or have no uploader. */
export async function removeUnusedAttachments(school: School, uploaderId?: string): Promise<void> {
  const removed = await school.db
    .deleteFrom("mediaFiles")
    .where("purpose", "=", "forum")
    .where((file) =>
      uploaderId
        ? file("uploaderId", "=", uploaderId)
        : file.or([file("uploaderId", "is", null), file("createdAt", "<", school.now() - ABANDONED_MS)]),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("posts").select("id").whereRef("attachmentPath", "=", "mediaFiles.path"))),
    )
    .returning(["path", "purpose", "sha256"])
    .execute();
  for (const file of removed) await rm(join(school.mediaDir, storedName(file)), { force: true });
}
