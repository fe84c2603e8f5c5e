import { z } from "zod";
import { limits } from "../limits";
import { idSchema, paragraphs, singleLine, timestampSchema } from "./fields";

/** A program's forum has the program's id and title. */
export const forumSchema = z.object({
  id: idSchema,
  programId: idSchema.optional(),
  title: z.string(),
  lastPostAt: timestampSchema.optional(),
});
export type Forum = z.infer<typeof forumSchema>;

/** `authorId` is null once the author has deleted their account. */
const authorFields = { authorId: idSchema.nullable(), authorName: z.string() };

export const threadSchema = z.object({
  id: idSchema,
  forumId: idSchema,
  ...authorFields,
  title: z.string(),
  /** The title went with the first post, and `title` only says so. A deleted one takes its author along. */
  titleRemoved: z.enum(["hidden", "deleted"]).optional(),
  locked: z.boolean(),
  lastPostAt: timestampSchema,
  postCount: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

/** A hidden post has an empty body and no title, attachment or lesson. `position` orders a thread and may have gaps. */
export const postSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  position: z.number(),
  ...authorFields,
  /** The thread's title, on its first post only. */
  title: z.string().optional(),
  body: z.string(),
  attachmentPath: z.string().optional(),
  attachment: z.object({ name: z.string(), mime: z.string(), sizeBytes: z.number() }).optional(),
  lessonId: idSchema.optional(),
  lesson: z.object({ programId: idSchema, title: z.string() }).optional(),
  hidden: z.boolean(),
  /** Whether its author could still edit it when this was sent, by the server's clock. */
  editable: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.optional(),
});
export type Post = z.infer<typeof postSchema>;

const bodySchema = paragraphs(limits.postChars).min(1, "This is required.");

export const postInputSchema = z.object({
  /** Made by the app for each draft, so that sending it again after a lost reply does not post it twice. */
  id: z.uuid().optional(),
  body: bodySchema,
  attachmentPath: singleLine(200).nullish(),
  lessonId: idSchema.nullish(),
});
export type PostInput = z.infer<typeof postInputSchema>;

export const threadInputSchema = postInputSchema.extend({ title: singleLine(limits.titleChars) });
export type ThreadInput = z.infer<typeof threadInputSchema>;

export const threadChangeSchema = z.object({ locked: z.boolean() });

export const postChangeSchema = z
  .object({ title: threadInputSchema.shape.title, body: bodySchema, hidden: z.boolean() })
  .partial()
  .refine(
    ({ title, body, hidden }) => ((body ?? title) === undefined) !== (hidden === undefined),
    "Send either body or hidden.",
  );
export type PostChange = z.infer<typeof postChangeSchema>;

/** What a client sends on the forum socket. Messages are handled in order, so a pong confirms what came before. */
export const socketRequestSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["subscribe", "unsubscribe"]), threadId: idSchema }),
  z.object({ type: z.literal("ping") }),
]);
export type SocketRequest = z.infer<typeof socketRequestSchema>;

/** `post.updated` is an edit, or the return of a hidden post. The socket adds the thread as it now stands. */
export type ThreadEvent = { thread?: Thread } & (
  | { type: "post.created" | "post.updated" | "post.hidden"; threadId: string; postId: string; post: Post }
  | { type: "post.deleted"; threadId: string; postId: string }
  | { type: "thread.locked"; threadId: string; locked: boolean }
);

export type SocketMessage =
  | ThreadEvent
  | { type: "pong" }
  | { type: "error"; code: "not_found" | "invalid" | "too_many_threads"; threadId?: string };
