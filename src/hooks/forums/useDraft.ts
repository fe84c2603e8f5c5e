import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { postInputSchema, threadInputSchema, type ThreadInput } from "@/domain/schemas/forums";
import { decodeStored, encodeStored } from "@/offline/storedValue";
import { random } from "@/platform/crypto";
import { useZodForm } from "../forms/useZodForm";
import { useSession } from "../useSession";

const replyDraftSchema = z.object({
  title: z.string(),
  body: postInputSchema.shape.body,
  attachment: z.object({ path: z.string(), name: z.string() }).nullable(),
  lesson: z.object({ id: z.string(), title: z.string() }).nullable(),
});
const schemas = { reply: replyDraftSchema, thread: replyDraftSchema.extend({ title: threadInputSchema.shape.title }) };

export type DraftValues = z.infer<typeof replyDraftSchema>;
export type DraftForm = UseFormReturn<DraftValues, unknown, DraftValues>;
export type Draft = { form: DraftForm; send(): void; sending: boolean; error: Error | null };

/** With the id of its last sending, so that a draft whose answer was never heard is not posted twice after a restart. */
type StoredDraft = { values: DraftValues; lastTry?: { content: string; id: string } };

const EMPTY: DraftValues = { title: "", body: "", attachment: null, lesson: null };

/** A post being written for `path`. It stays on the device until the server has it, and is never sent by itself. */
export function useDraft<Result>(kind: keyof typeof schemas, path: string, onSent: (result: Result) => void): Draft {
  const { api, store } = useSession();
  const form = useZodForm(schemas[kind], EMPTY);
  const lastTry = useRef<StoredDraft["lastTry"]>(undefined);
  const key = `forum-draft${path}`;

  const keep = useCallback(
    (values: DraftValues): Promise<unknown> => {
      if (isEmpty(values)) lastTry.current = undefined;
      const text = encodeStored({ values, lastTry: lastTry.current } satisfies StoredDraft);
      const write = isEmpty(values) ? () => store.remove(key) : () => store.set(key, text);
      // The draft is still on screen when the device cannot store it.
      return store.exclusive(key, write).catch(String);
    },
    [key, store],
  );

  useEffect(() => {
    async function restore(): Promise<void> {
      const text = await store.get(key);
      if (!text || !isEmpty(form.getValues())) return;
      const stored = decodeStored<StoredDraft>(text);
      lastTry.current = stored.lastTry;
      form.reset(stored.values);
    }
    store.exclusive(key, restore).catch(String);
    return form.subscribe({ formState: { values: true }, callback: ({ values }) => void keep(values) });
  }, [form, keep, key, store]);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(values: DraftValues) {
      const content = JSON.stringify(values);
      const tried = lastTry.current?.content === content ? lastTry.current : { content, id: random.uuid() };
      lastTry.current = tried;
      await keep(values);
      const { title, body, attachment, lesson } = values;
      const input = { id: tried.id, title, body, attachmentPath: attachment?.path, lessonId: lesson?.id };
      const result = await api.json<Result>(path, { method: "POST", body: input satisfies ThreadInput });
      // Also when the screen was left meanwhile, and its form no longer reports changes.
      await keep(EMPTY);
      form.reset(EMPTY);
      return result;
    },
  });

  const send = (): void => void form.handleSubmit((values) => mutate(values, { onSuccess: onSent }))();
  return { form, send, sending: isPending, error };
}

function isEmpty({ title, body, attachment, lesson }: DraftValues): boolean {
  return !title && !body && !attachment && !lesson;
}
