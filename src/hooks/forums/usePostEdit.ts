import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";
import { threadInputSchema, type Post } from "@/domain/schemas/forums";
import { useKeptDraft } from "../forms/useKeptDraft";
import { useZodForm } from "../forms/useZodForm";

type Values = { title?: string; body: string };

export type PostEdit = {
  form: UseFormReturn<Values, unknown, Values>;
  unsaved: boolean;
  /** Drops what was typed, for the text as it was just saved or else as it stands. */
  finish(saved?: Values): void;
};

const schema = threadInputSchema.pick({ title: true, body: true }).partial({ title: true });

/** An author's changes to her post, kept on the device until she saves or discards them. */
export function usePostEdit({ id, title, body }: Post): PostEdit {
  const form = useZodForm(schema, { title, body });
  const kept = useKeptDraft(form, `forum/posts/${id}`);
  const unsaved = form.formState.isDirty;

  function finish(saved: Values = { title, body }): void {
    form.reset(saved);
    kept.forget();
  }

  // The post changed elsewhere, or by a save whose answer was lost. Only text that it lacks is still a draft.
  const follow = useEffectEvent(() => {
    const typed = schema.safeParse(form.getValues()).data;
    if (!unsaved || (typed?.title === title && typed?.body === body)) form.reset({ title, body });
  });
  useEffect(() => follow(), [title, body, kept.restored]);

  return { form, unsaved, finish };
}
