import type { Agenda } from "./schemas/catalog";

export const HOUR_MS = 3_600_000;

export type ReminderCategory = "deadlines" | "events";

/** How many hours ahead each kind of date is announced, furthest first. */
export const REMINDER_HOURS: Record<ReminderCategory, readonly [number, ...number[]]> = {
  deadlines: [48, 24],
  events: [24],
};

/** iOS keeps no more scheduled notifications than this. */
export const DEVICE_REMINDER_LIMIT = 64;

/** The type of the message by which the service worker tells a page that a reminder was tapped. */
export const REMINDER_OPENED = "reminder.opened";

/** The reminder whose window `now` is in. A nearer window ends the one before, and the date ends them all. */
export function openReminderHours(category: ReminderCategory, date: number, now: number): number | undefined {
  if (date <= now) return undefined;
  return REMINDER_HOURS[category].filter((hours) => date - now <= hours * HOUR_MS).at(-1);
}

/** A deadline opens its program. An event opens Home, which lists it for people outside its program too. */
export function reminderRoute(category: ReminderCategory, programId: string | undefined): string {
  return category === "deadlines" ? `/program/${programId}` : "/";
}

export type PlannedReminder = {
  id: string;
  category: ReminderCategory;
  title: string;
  hours: number;
  fireAt: number;
  targetRoute: string;
};

/** The soonest reminders still to come, as many as a device can hold. */
export function planReminders(
  agenda: Agenda,
  prefs: Record<ReminderCategory, boolean>,
  now: number,
): PlannedReminder[] {
  const dates = [
    ...agenda.assignments.map((item) => ({ ...item, category: "deadlines" as const, date: item.dueAt })),
    ...agenda.events.map((item) => ({ ...item, category: "events" as const, date: item.startsAt })),
  ];
  return dates
    .filter(({ category }) => prefs[category])
    .flatMap(({ id, category, title, programId, date }) =>
      REMINDER_HOURS[category].map((hours) => ({
        id: `${id}-${hours}`,
        category,
        title,
        hours,
        fireAt: Date.parse(date) - hours * HOUR_MS,
        targetRoute: reminderRoute(category, programId),
      })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, DEVICE_REMINDER_LIMIT);
}
