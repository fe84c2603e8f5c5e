import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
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

const EMPTY: DraftValues = { title: "", body: "", attachment: null, lesson: null };

/** A post being written for `path`. It stays on the device until the server has it, and is never sent by itself. */
export function useDraft<Result>(kind: keyof typeof schemas, path: string, onSent: (result: Result) => void): Draft {
  const { link, store } = useSession();
  const form = useZodForm(schemas[kind], EMPTY);
  const lastTry = useRef<{ content: string; id: string }>(undefined);
  const key = `forum-draft${path}`;

  useEffect(() => {
    // The draft is still on screen when the device cannot store it.
    const inTurn = (work: () => Promise<void>): void => void store.exclusive(key, work).catch(String);
    inTurn(async () => {
      const stored = await store.get(key);
      if (stored && isEmpty(form.getValues())) form.reset(decodeStored<DraftValues>(stored));
    });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        inTurn(() => (isEmpty(values) ? store.remove(key) : store.set(key, encodeStored(values)))),
    });
  }, [form, key, store]);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(values: DraftValues) {
      const content = JSON.stringify(values);
      if (lastTry.current?.content !== content) lastTry.current = { content, id: random.uuid() };
      const { title, body, attachment, lesson } = values;
      const input = { id: lastTry.current.id, title, body, attachmentPath: attachment?.path, lessonId: lesson?.id };
      const result = await link.json<Result>(path, { method: "POST", body: input satisfies ThreadInput });
      lastTry.current = undefined;
      // Also when the screen was left meanwhile, and its form no longer reports changes.
      await store.exclusive(key, () => store.remove(key)).catch(String);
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
