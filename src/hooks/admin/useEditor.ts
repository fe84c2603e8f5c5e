import { useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { draftFieldsSchema } from "@/domain/authoringDrafts";
import { mergeEdits, type Clash } from "@/domain/mergeEdits";
import type { SaveStamp } from "@/domain/schemas/authoring";
import { ServerError, type Api } from "@/offline/connection";
import { random } from "@/platform/crypto";
import { showEdits, useKeptDraft, type KeptDraft } from "../forms/useKeptDraft";
import { useZodForm } from "../forms/useZodForm";
import { useAdminWrite } from "./useAdminWrite";
import { useSaving, type Saving } from "./useSaving";

/** A form's values, and the version of the item that they show. A new item has none. */
export type Versioned<Values> = { values: Values; version: string | undefined };

export type EditorOptions<Input extends FieldValues, Output extends FieldValues, Saved> = {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  wording?: Record<string, string>;
  opened: Versioned<Input>;
  send(api: Api, values: Output, stamp: SaveStamp): Promise<Saved>;
  /** The item as someone else has left it. Without this, such a change is only refused. */
  readCurrent?(api: Api, id: string): Promise<Versioned<Input>>;
  onSaved(saved: Saved): void;
};

/** What the frame around any form needs. */
export type EditorState = {
  unsaved: boolean;
  draft: KeptDraft;
  saving: Saving;
  /** Set once another administrator's changes have been merged into the form. */
  merge?: { clashes: Clash[]; takeTheirs(clash: Clash): void };
};

export type Editor<Input extends FieldValues, Output = Input> = EditorState & {
  form: UseFormReturn<Input, unknown, Output>;
  draftKey: string;
};

export function isEditConflict(error: unknown): error is ServerError {
  return error instanceof ServerError && error.code === "edit_conflict";
}

/**
 * An administrator's form. Its text is kept on the device until it is saved, saving it again never creates a second
 * item, and a change that someone else saved meanwhile is merged in for review instead of being overwritten.
 */
export function useEditor<Input extends FieldValues, Output extends FieldValues, Saved>(
  options: EditorOptions<Input, Output, Saved>,
): Editor<Input, Output> {
  const { draftKey, schema, wording, opened, send, readCurrent, onSaved } = options;
  const { t } = useTranslation();
  const write = useAdminWrite();
  const form = useZodForm(schema, opened.values as DefaultValues<Input>, wording);
  const { isDirty, defaultValues } = form.formState;
  const draft = useKeptDraft(form, draftKey, { fields: draftFieldsSchema, notes: { baseVersion: opened.version } });
  const [clashes, setClashes] = useState<Clash[]>();

  function mergeIn({ values, version }: Versioned<Input>): void {
    const merge = mergeEdits(defaultValues as Input, form.getValues(), values);
    showEdits(form, values, merge.merged);
    draft.addNotes({ baseVersion: version });
    setClashes(merge.clashes);
  }

  async function save(api: Api, values: Output): Promise<Saved> {
    // Chosen at the first try, so that a second tab that shows the same draft is a form of its own.
    const { editId = random.uuid(), baseVersion } = draft.notes;
    draft.addNotes({ editId });
    try {
      return await send(api, values, { editId, baseVersion });
    } catch (error) {
      if (isEditConflict(error) && readCurrent) mergeIn(await readCurrent(api, String(error.refusal.params?.id)));
      throw error;
    }
  }

  const saving = useSaving(
    form,
    async (values) => {
      const saved = await write((api) => save(api, values));
      draft.forget();
      onSaved(saved);
    },
    (error) => (isEditConflict(error) ? t("admin.conflict.notSaved") : undefined),
  );

  function takeTheirs(clash: Clash): void {
    form.reset({ ...form.getValues(), [clash.field]: clash.theirs }, { keepDefaultValues: true });
    setClashes(clashes?.filter((other) => other !== clash));
  }

  return { form, draftKey, draft, saving, unsaved: isDirty, merge: clashes && { clashes, takeTheirs } };
}
