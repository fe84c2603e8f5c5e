import { openReminderHours } from "@/domain/reminders";
import type { Db, Row } from "../db/tables";
import type { NoticeSubject } from "../db/tables/notifications";
import { areaAudiences, membershipTest, type Audience } from "./audiences";
import { deliver, newNoticeId } from "./delivery";

export type Announcement = Row<"announcements">;
export type NewAnnouncement = Omit<Announcement, "id" | keyof typeof FROM_THE_START>;

const FROM_THE_START = { audienceIndex: 0, lastUserId: "", finished: 0 } as const;

/** One that exists keeps its id and is gone through again, so only those who have not had it get it. */
export async function queueAnnouncement(
  db: Db,
  { id = newNoticeId(), ...announcement }: NewAnnouncement & { id?: string },
): Promise<void> {
  const fresh = { ...announcement, ...FROM_THE_START };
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
    subject: JSON.stringify({ name: title } satisfies NoticeSubject),
    threadId: null,
    targetRoute: `/program/${programId}`,
    audiences: JSON.stringify(areaAudiences(areaIds)),
  });
}

export function isTimely({ category, date, hours }: Announcement, now: number): boolean {
  return (category !== "deadlines" && category !== "events") || openReminderHours(category, date, now) === hours;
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
