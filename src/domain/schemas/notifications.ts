import { z } from "zod";
import { notificationPrefsSchema } from "./accounts";
import { idSchema, timestampSchema } from "./fields";

export const notificationCategorySchema = notificationPrefsSchema.keyof();
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

/** `targetRoute` is the path of the screen that the notification opens. */
export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  category: notificationCategorySchema,
  title: z.string(),
  body: z.string(),
  /** What `title` and `body` are worded from. Absent where only the text was stored. */
  code: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** When a reminder's deadline or event is now. */
  date: timestampSchema.optional(),
  targetRoute: z.string(),
  /** The target was deleted, or this user may no longer see it. */
  targetGone: z.boolean().optional(),
  /** In a grouped list, how many unread replies this item stands for. */
  unreadReplies: z.number().optional(),
  read: z.boolean(),
  sentAt: timestampSchema,
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const notificationChangeSchema = z.object({ read: z.boolean() });
