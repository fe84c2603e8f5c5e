import { z } from "zod";
import { HOUR_MS, REMINDER_HOURS, type PlannedReminder } from "@/domain/reminders";
import type { InboxItem } from "@/domain/schemas/notifications";
import { i18n } from "@/i18n";
import { noticeWords } from "@/i18n/noticeWords";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { inFront } from "@/platform/background/inFront";
import { pushChannel } from "@/platform/pushChannel";
import type { Session } from "./session";

/** The ids of the inbox items that she knows of, newest first. */
const KNOWN = "inbox-alerts/known";
/** The reminders that this device shows, or has shown, by itself. */
const SCHEDULED = "inbox-alerts/scheduled";
const NEWEST_ITEMS = 20;
const KNOWN_IDS = 200;

const scheduledSchema = z.array(z.object({ category: z.string(), title: z.string(), fireAt: z.number() }));
type Scheduled = z.infer<typeof scheduledSchema>;
type Reader = Pick<Session, "api" | "store">;

const readKnown = async ({ store }: Reader): Promise<string[] | undefined> =>
  decodeOrReport(await store.get(KNOWN), z.array(z.string()), "reading the known inbox items");

const readScheduled = async ({ store }: Reader): Promise<Scheduled> =>
  decodeOrReport(await store.get(SCHEDULED), scheduledSchema, "reading the scheduled reminders") ?? [];

const readNewest = async ({ api }: Reader): Promise<InboxItem[]> =>
  (await api.call("GET /notifications", { query: { group: "thread", limit: NEWEST_ITEMS } })).items;

function addKnown(reader: Reader, items: InboxItem[]): Promise<void> {
  return reader.store.exclusive(KNOWN, async () => {
    const known = await readKnown(reader);
    const ids = [...new Set([...items.map(({ id }) => id), ...(known ?? [])])].slice(0, KNOWN_IDS);
    if (ids.join() !== known?.join()) await reader.store.set(KNOWN, encodeStored(ids));
  });
}

/** A list that is read again behind a locked screen has not been seen. */
export async function noteSeen(reader: Reader, items: InboxItem[]): Promise<void> {
  if (inFront.get()) await addKnown(reader, items);
}

/** What waited in her inbox before she first used this device is no news. */
export async function noteInboxAtStart(reader: Reader): Promise<void> {
  if (!(await readKnown(reader))) await addKnown(reader, await readNewest(reader));
}

/** Call with all that is scheduled now. One that has fired is remembered until its date is past. */
export function noteScheduled(reader: Reader, reminders: PlannedReminder[]): Promise<void> {
  return reader.store.exclusive(SCHEDULED, async () => {
    const now = Date.now();
    const since = now - REMINDER_HOURS.deadlines[0] * HOUR_MS;
    const fired = (await readScheduled(reader)).filter(({ fireAt }) => since < fireAt && fireAt <= now);
    await reader.store.set(SCHEDULED, encodeStored(scheduledSchema.parse([...fired, ...reminders])));
  });
}

function needsAlert({ read, targetGone, date, category, params }: InboxItem, scheduled: Scheduled): boolean {
  if (read || targetGone) return false;
  if (!date) return true;
  const fireAt = Date.parse(date) - Number(params?.hours) * HOUR_MS;
  const isOwn = scheduled.some(
    (own) => own.category === category && own.fireAt === fireAt && own.title === params?.name,
  );
  return !isOwn && Date.parse(date) > Date.now();
}

/** Shows each inbox item that she has not met yet as a notification, oldest first, for as long as `mayShow` holds. */
export function alertToNewItems(reader: Reader, mayShow: () => boolean): Promise<void> {
  return reader.store.exclusive("inbox-alerts", async () => {
    const items = await readNewest(reader);
    const [known, scheduled] = await Promise.all([readKnown(reader), readScheduled(reader)]);
    const allowed = (await pushChannel.getPermission()) === "granted";
    const fresh = known && allowed ? items.filter((item) => !known.includes(item.id)) : [];
    for (const item of fresh.filter((each) => needsAlert(each, scheduled)).reverse()) {
      if (!mayShow()) return;
      const { title, body, status } = noticeWords(item, i18n.t);
      await pushChannel.show({ id: item.id, title, body, subtitle: status, targetRoute: item.targetRoute });
      await addKnown(reader, [item]);
    }
    await addKnown(reader, items);
  });
}
