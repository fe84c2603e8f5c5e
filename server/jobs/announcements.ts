import type { Db } from "../db/tables";
import { isTimely, type Announcement } from "../notifications/announcements";
import { nextMembers, type Audience } from "../notifications/audiences";
import { deliver } from "../notifications/delivery";

export const BATCH_SIZE = 500;

/** Those with people left to tell. A program that was withdrawn meanwhile waits until it is published again. */
export function unfinishedAnnouncements(db: Db): Promise<Announcement[]> {
  return db
    .selectFrom("announcements")
    .leftJoin("programs", "programs.id", "subjectId")
    .selectAll("announcements")
    .where("finished", "=", 0)
    .where((eb) => eb.or([eb("category", "!=", "newPrograms"), eb("programs.status", "=", "published")]))
    .execute();
}

/** Tells the next batch and notes how far that came. Resolves to whether there is more to do now. */
export async function sendBatch(db: Db, announcement: Announcement, now: number): Promise<boolean> {
  if (!isTimely(announcement, now)) return false;
  const { id, audienceIndex, lastUserId } = announcement;
  const audiences = JSON.parse(announcement.audiences) as Audience[];
  const audience = audiences[audienceIndex];
  const userIds = audience ? await nextMembers(db, audience, lastUserId, BATCH_SIZE) : [];
  if (userIds.length > 0) await deliver(db, announcement, now, (eb) => eb("users.id", "in", userIds));

  const stoppedAt = userIds[BATCH_SIZE - 1];
  const finished = !stoppedAt && audienceIndex + 1 >= audiences.length;
  // If another instance has gone further, or the audiences have changed, this matches nothing.
  const unchanged = { id, audienceIndex, lastUserId, audiences: announcement.audiences };
  const note =
    finished && announcement.hours === 0
      ? db.deleteFrom("announcements").where("id", "=", id)
      : db
          .updateTable("announcements")
          .set(
            stoppedAt
              ? { lastUserId: stoppedAt }
              : { audienceIndex: audienceIndex + 1, lastUserId: "", finished: finished ? 1 : 0 },
          )
          .where((eb) => eb.and(unchanged));
  await note.execute();
  return !finished;
}
