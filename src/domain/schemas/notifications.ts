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
  targetRoute: z.string(),
  read: z.boolean(),
  sentAt: timestampSchema,
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const notificationChangeSchema = z.object({ read: z.boolean() });
