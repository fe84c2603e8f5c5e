import { openReminderHours } from "@/domain/reminders";
import type { Db, Row } from "../db/tables";
import { areaAudiences, membershipTest, nextMembers, type Audience } from "./audiences";
import { deliver, newNoticeId } from "./delivery";

export type Announcement = Row<"announcements">;
export type Wording = Omit<Announcement, "id" | keyof typeof FROM_THE_START>;

export const BATCH_SIZE = 500;
const FROM_THE_START = { audienceIndex: 0, lastUserId: "", finished: 0 } as const;

/** One that exists keeps its id and is gone through again, so only those who have not had it get it. */
export async function queueAnnouncement(
  db: Db,
  { id = newNoticeId(), ...wording }: Wording & { id?: string },
): Promise<void> {
  const fresh = { ...wording, ...FROM_THE_START };
  await db
    .insertInto("announcements")
    .values({ id, ...fresh })
    .onConflict((conflict) => conflict.columns(["subjectId", "date", "hours"]).doUpdateSet(fresh))
    .execute();
}

/** Call in the transaction that first publishes the program, after its own update. It writes one row. */
export async function announceProgram(trx: Db, programId: string): Promise<void> {
  const { title, areaIds } = await trx
    .selectFrom("programs")
    .select(["title", "areaIds"])
    .where("id", "=", programId)
    .executeTakeFirstOrThrow();
  await queueAnnouncement(trx, {
    category: "newPrograms",
    subjectId: programId,
    date: 0,
    hours: 0,
    title: "New program",
    body: title,
    targetRoute: `/program/${programId}`,
    audiences: JSON.stringify(areaAudiences(areaIds)),
  });
}

function isTimely({ category, date, hours }: Announcement, now: number): boolean {
  return (category !== "deadlines" && category !== "events") || openReminderHours(category, date, now) === hours;
}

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

/** Gives someone who has just enrolled or changed areas the reminders that others already got. Call after the commit. */
export async function catchUpReminders(db: Db, userId: string, now: number): Promise<void> {
  const reminders = await db.selectFrom("announcements").selectAll().where("date", ">", now).execute();
  if (reminders.length === 0) return;
  const isMember = await membershipTest(db, userId);
  for (const reminder of reminders) {
    if (isTimely(reminder, now) && (JSON.parse(reminder.audiences) as Audience[]).some(isMember)) {
      await deliver(db, reminder, now, (eb) => eb("users.id", "=", userId));
    }
  }
}
