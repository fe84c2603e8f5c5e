import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import {
  draftFields,
  EMPTY_DRAFT,
  isPostedAs,
  replyTarget,
  sendDraft,
  takeOlderDraft,
  threadTarget,
  type DraftTarget,
  type DraftValues,
} from "@/data/forums/drafts";
import type { Post, Thread } from "@/domain/schemas/forums";
import { reportAs } from "@/offline/reportError";
import { random } from "@/platform/crypto";
import { showEdits, useKeptDraft } from "../forms/useKeptDraft";
import { useZodForm } from "../forms/useZodForm";
import { useSession } from "../useSession";

export type Draft = {
  form: UseFormReturn<DraftValues, unknown, DraftValues>;
  send(): void;
  sending: boolean;
  error: Error | null;
  clearError(): void;
  discard(): void;
};

const fields = draftFields.partial();

/** A post being written. It stays on the device until the server has it, and is never sent by itself. */
function useDraft<Result>(target: DraftTarget<Result>, onSent: (result: Result) => void): Draft {
  const { api, store } = useSession();
  const { path, schema } = target;
  const form = useZodForm(schema, EMPTY_DRAFT);
  const kept = useKeptDraft(form, `forum${path}`, { fields });

  useEffect(() => {
    takeOlderDraft(store, path, (draft) => {
      if (form.getValues("body")) return false;
      showEdits(form, EMPTY_DRAFT, draft);
      return true;
    }).catch(reportAs("reading a draft"));
    // What is typed into an emptied field is another post.
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => values.id && !values.body && form.setValue("id", ""),
    });
  }, [form, path, store]);

  function newId(): string {
    const id = random.uuid();
    form.setValue("id", id);
    return id;
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (values: DraftValues) => sendDraft(api, target, values, newId),
    // Here it also runs when the screen was left meanwhile.
    onSuccess: kept.startAgain,
  });

  return {
    form,
    send: () => void form.handleSubmit((values) => mutate(values, { onSuccess: onSent }))(),
    sending: isPending,
    error,
    clearError: reset,
    discard() {
      kept.startAgain();
      reset();
    },
  };
}

export function useThreadDraft(forumId: string, onSent: (thread: Thread) => void): Draft {
  return useDraft(threadTarget(forumId), onSent);
}

/** A reply that is among `posts` has arrived, even if the server's answer did not. */
export function useReplyDraft(threadId: string, posts: Post[], onSent: (post: Post) => void): Draft {
  const target = replyTarget(threadId);
  const draft = useDraft(target, onSent);
  const id = useWatch({ control: draft.form.control, name: "id" });
  const arrived = draft.sending ? undefined : posts.find((post) => post.id === id);

  useEffect(() => {
    if (!arrived) return;
    const typed = target.schema.safeParse(draft.form.getValues()).data;
    if (typed && isPostedAs(typed, arrived)) return draft.discard();
    // What she has typed since stays, as a new reply.
    draft.form.setValue("id", "");
    draft.clearError();
  });

  return draft;
}
