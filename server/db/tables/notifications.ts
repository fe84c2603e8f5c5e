import type { NotificationCategory } from "@/domain/schemas/notifications";
import type { Flag, Json } from "../columns";

/** A program, deadline or event as it was when its notice was sent. All but `name` are a reminder's. */
export type NoticeSubject = { name: string; id?: string; program?: string; date?: number; hours?: number };

/** One thing to tell. It is worded when it is read, so it follows what has become of its subject. */
export type Notice = {
  id: string;
  category: NotificationCategory;
  targetRoute: string;
  /** A `NoticeSubject`. A reply has none, so that no copy of a thread's title outlives its post. */
  subject: Json | null;
  threadId: string | null;
};

export type NotificationTables = {
  notifications: Notice & {
    userId: string;
    read: Flag;
    sentAt: number;
    /** The text that release 0.1.0 stored, for a row with neither subject nor thread. */
    title: string;
    body: string;
  };
  /** A notice for more people than one request should write to. The scheduler works through it in batches. */
  announcements: Notice & {
    /** The program, assignment or event, or for a reply the notice itself. */
    subjectId: string;
    /** A reminder's date, and how many hours before it the reminder opens. Both are 0 for anything else. */
    date: number;
    hours: number;
    /** `Audience[]`. */
    audiences: Json;
    /** How far sending has come: the audience in hand, and the last user of it that was dealt with. */
    audienceIndex: number;
    lastUserId: string;
    finished: Flag;
  };
  /** Who had a reminder's category off when their turn came, so that they do not get it later. */
  skippedReminders: { userId: string; noticeId: string };
};
