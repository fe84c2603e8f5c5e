import { z } from "zod";
import { postInputSchema, threadInputSchema, type Post, type Thread, type ThreadInput } from "@/domain/schemas/forums";
import { ServerError, type Api } from "@/offline/connection";
import type { KeyValueStore } from "@/offline/ports";
import { decodeStored } from "@/offline/storedValue";

/** A post while it is being typed. */
export const draftFields = z.object({
  /** The id under which it was last sent without success, or "". */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  attachment: z.object({ path: z.string(), name: z.string(), mime: z.string().optional() }).nullable(),
  lesson: z.object({ id: z.string(), title: z.string() }).nullable(),
});
export type DraftValues = z.infer<typeof draftFields>;

export const EMPTY_DRAFT: DraftValues = { id: "", title: "", body: "", attachment: null, lesson: null };

/** Where a draft goes. Creating the same id again gives what the server already has. */
export type DraftTarget<Result> = {
  path: string;
  schema: z.ZodType<DraftValues, DraftValues>;
  create(api: Api, input: ThreadInput): Promise<Result>;
  postOf(api: Api, created: Result): Promise<Post | undefined>;
};

const replySchema = draftFields.extend({ body: postInputSchema.shape.body });
const threadSchema = replySchema.extend({ title: threadInputSchema.shape.title });

export function replyTarget(id: string): DraftTarget<Post> {
  return {
    path: `/threads/${id}/posts`,
    schema: replySchema,
    create: (api, body) => api.call("POST /threads/{id}/posts", { params: { id }, body }),
    postOf: async (_api, post) => post,
  };
}

export function threadTarget(id: string): DraftTarget<Thread> {
  return {
    path: `/forums/${id}/threads`,
    schema: threadSchema,
    create: (api, body) => api.call("POST /forums/{id}/threads", { params: { id }, body }),
    postOf: async (api, thread) =>
      (await api.call("GET /threads/{id}/posts", { params: { id: thread.id }, query: { limit: 1 } })).items[0],
  };
}

function hasSameLinks(post: Post, { attachment, lesson }: DraftValues): boolean {
  return post.attachmentPath === attachment?.path && post.lessonId === lesson?.id;
}

/** Whether nothing of a valid draft is missing from the post that was made of it. A hidden post is not sent again. */
export function isPostedAs(draft: DraftValues, post: Post): boolean {
  return post.hidden || (post.body === draft.body && (post.title ?? "") === draft.title && hasSameLinks(post, draft));
}

/**
 * Posts a draft once, however often it is sent. If an earlier try arrived unheard and the text was changed since, that
 * post is edited. Only where that cannot be done does the draft become a post of its own, under `newId`.
 */
export async function sendDraft<Result>(
  api: Api,
  { create, postOf }: DraftTarget<Result>,
  draft: DraftValues,
  newId: () => string,
): Promise<Result> {
  const { title, body, attachment, lesson } = draft;
  const sendAs = (id: string): Promise<Result> =>
    create(api, { id, title, body, attachmentPath: attachment?.path, lessonId: lesson?.id });
  if (!draft.id) return sendAs(newId());

  const created = await sendAs(draft.id).catch((error: unknown) => {
    if (error instanceof ServerError && error.refusal.code === "id_taken") return undefined;
    throw error;
  });
  const post = created && (await postOf(api, created));
  if (post && isPostedAs(draft, post)) return created;
  if (!post?.editable || !hasSameLinks(post, draft)) return sendAs(newId());
  await api.call("PATCH /posts/{id}", { params: { id: post.id }, body: { title: title || undefined, body } });
  return sendAs(draft.id);
}

const firstReleaseDraft = z.object({
  values: draftFields.omit({ id: true }),
  lastTry: z.object({ id: z.string() }).optional(),
});

/** Hands over the draft that release 0.1.0 kept for `path`, and removes it if it was taken. A damaged one stays. */
export async function takeOlderDraft(
  store: KeyValueStore,
  path: string,
  take: (draft: DraftValues) => boolean,
): Promise<void> {
  const key = `forum-draft${path}`;
  const text = await store.get(key);
  if (!text) return;
  const { values, lastTry } = decodeStored(text, firstReleaseDraft);
  if (take({ ...values, id: lastTry?.id ?? "" })) await store.remove(key);
}
