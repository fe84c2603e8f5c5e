import { HOUR_MS, openReminderHours, REMINDER_HOURS, reminderRoute, type ReminderCategory } from "@/domain/reminders";
import type { Db } from "../db/tables";
import { queueAnnouncement, type Wording } from "./announcements";
import { areaAudiences, type Audience } from "./audiences";

type Subject = { id: string; programId: string | null; date: number };

/** A reminder is remembered past its date, so that an instance whose clock is behind does not send it again. */
const REMEMBERED_MS = 24 * HOUR_MS;

function remind(
  category: ReminderCategory,
  { id, programId, date }: Subject,
  now: number,
  describe: (hours: number) => { title: string; body: string; audiences: Audience[] },
): Wording[] {
  const hours = openReminderHours(category, date, now);
  if (hours === undefined) return [];
  const { title, body, audiences } = describe(hours);
  const targetRoute = reminderRoute(category, programId ?? undefined);
  return [{ category, subjectId: id, date, hours, title, body, targetRoute, audiences: JSON.stringify(audiences) }];
}

async function openReminders(db: Db, now: number): Promise<Wording[]> {
  const horizon = (category: ReminderCategory): number => now + REMINDER_HOURS[category][0] * HOUR_MS;
  const deadlines = await db
    .selectFrom("assignments")
    .innerJoin("programs", "programs.id", "programId")
    .select(["assignments.id", "programId", "assignments.title", "dueAt as date", "programs.title as programTitle"])
    .where((eb) => eb.between("dueAt", now, horizon("deadlines")))
    .execute();
  const events = await db
    .selectFrom("events")
    .select(["id", "programId", "title", "startsAt as date", "areaIds"])
    .where((eb) => eb.between("startsAt", now, horizon("events")))
    .execute();

  return [
    ...deadlines.flatMap((deadline) =>
      remind("deadlines", deadline, now, (hours) => ({
        title: `Deadline within ${hours} hours`,
        body: `${deadline.title} (${deadline.programTitle})`,
        audiences: [{ kind: "active", id: deadline.programId }],
      })),
    ),
    ...events.flatMap(({ programId: id, ...event }) =>
      remind("events", { ...event, programId: id }, now, (hours) => ({
        title: `Event within ${hours} hours`,
        body: event.title,
        audiences: [
          ...areaAudiences(event.areaIds),
          ...(id ? (["active", "completed"] as const).map((kind) => ({ kind, id })) : []),
        ],
      })),
    ),
  ];
}

/** Makes the announcements match the deadlines and events whose windows are open now. */
export async function queueReminders(db: Db, now: number): Promise<void> {
  const known = await db.selectFrom("announcements").selectAll().where("hours", ">", 0).execute();
  const fingerprint = ({ subjectId, date, hours, body, audiences }: Wording): string =>
    JSON.stringify([subjectId, date, hours, body, audiences]);
  const queued = new Set(known.map(fingerprint));
  const missing = (await openReminders(db, now)).filter((wording) => !queued.has(fingerprint(wording)));
  for (const wording of missing) await queueAnnouncement(db, wording);
  if (known.length + missing.length > 0) await forgetObsolete(db, now);
}

/** Forgetting the reminders of a date that has moved is what arms them again, even if it moves back. */
async function forgetObsolete(db: Db, now: number): Promise<void> {
  await db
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
    .execute();
}
