import { HOUR_MS, openReminderHours, REMINDER_HOURS, reminderRoute, type ReminderCategory } from "@/domain/reminders";
import type { Db } from "../db/tables";
import type { NoticeSubject } from "../db/tables/notifications";
import { queueAnnouncement, type NewAnnouncement } from "../notifications/announcements";
import { areaAudiences, type Audience } from "../notifications/audiences";

type Subject = { id: string; programId: string | null; name: string; program?: string; date: number };

/** A reminder is remembered past its date, so that an instance whose clock is behind does not send it again. */
const REMEMBERED_MS = 24 * HOUR_MS;

function remind(
  category: ReminderCategory,
  { id, programId, name, program, date }: Subject,
  audiences: Audience[],
  now: number,
): NewAnnouncement[] {
  const hours = openReminderHours(category, date, now);
  if (hours === undefined) return [];
  const subject = JSON.stringify({ id, name, program, date, hours } satisfies NoticeSubject);
  const targetRoute = reminderRoute(category, programId ?? undefined);
  const notice = { category, subject, threadId: null, targetRoute };
  return [{ ...notice, subjectId: id, date, hours, audiences: JSON.stringify(audiences) }];
}

async function openReminders(db: Db, now: number): Promise<NewAnnouncement[]> {
  const horizon = (category: ReminderCategory): number => now + REMINDER_HOURS[category][0] * HOUR_MS;
  const deadlines = await db
    .selectFrom("assignments")
    .innerJoin("programs", "programs.id", "programId")
    .select(["assignments.id", "programId", "assignments.title as name", "dueAt as date", "programs.title as program"])
    .where((eb) => eb.between("dueAt", now, horizon("deadlines")))
    .execute();
  const events = await db
    .selectFrom("events")
    .select(["id", "programId", "title as name", "startsAt as date", "areaIds"])
    .where((eb) => eb.between("startsAt", now, horizon("events")))
    .execute();

  return [
    ...deadlines.flatMap((deadline) =>
      remind("deadlines", deadline, [{ kind: "active", id: deadline.programId }], now),
    ),
    ...events.flatMap((event) => {
      const id = event.programId;
      const learners = id ? (["active", "completed"] as const).map((kind) => ({ kind, id })) : [];
      return remind("events", event, [...areaAudiences(event.areaIds), ...learners], now);
    }),
  ];
}

/** Makes the announcements match the deadlines and events whose windows are open now. */
export async function queueReminders(db: Db, now: number): Promise<void> {
  const known = await db.selectFrom("announcements").selectAll().where("hours", ">", 0).execute();
  const fingerprint = ({ subject, audiences }: NewAnnouncement): string => `${subject}${audiences}`;
  const queued = new Set(known.map(fingerprint));
  const missing = (await openReminders(db, now)).filter((announcement) => !queued.has(fingerprint(announcement)));
  for (const announcement of missing) await queueAnnouncement(db, announcement);
  if (known.length + missing.length > 0) await forgetObsolete(db, now);
}

/** Forgetting the reminders of a date that has moved is what arms them again, even if it moves back. */
async function forgetObsolete(db: Db, now: number): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom("announcements")
    .where("hours", ">", 0)
    .where(({ eb, or, not, exists, selectFrom }) => {
      const deadline = selectFrom("assignments")
        .select("assignments.id")
        .whereRef("assignments.id", "=", "subjectId")
        .whereRef("dueAt", "=", "date");
      const event = selectFrom("events")
        .select("events.id")
        .whereRef("events.id", "=", "subjectId")
        .whereRef("startsAt", "=", "date");
      return or([eb("date", "<", now - REMEMBERED_MS), not(or([exists(deadline), exists(event)]))]);
    })
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) return;
  await db
    .deleteFrom("skippedReminders")
    .where("noticeId", "not in", db.selectFrom("announcements").select("id"))
    .execute();
}
