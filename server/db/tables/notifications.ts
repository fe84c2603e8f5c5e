import type { NotificationCategory } from "@/domain/schemas/notifications";
import type { Flag, Json } from "../columns";

/** One thing to tell, in the words that every recipient gets. */
export type Notice = { id: string; category: NotificationCategory; title: string; body: string; targetRoute: string };

export type NotificationTables = {
  notifications: Notice & { userId: string; read: Flag; sentAt: number };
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
};
