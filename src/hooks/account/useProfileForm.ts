import { useEffect } from "react";
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { sameValue } from "@/domain/mergeEdits";
import type { Profile, ProfileChange } from "@/domain/schemas/accounts";
import { showEdits, useKeptDraft, type KeptDraft, type KeptDraftOptions } from "../forms/useKeptDraft";
import { useSubmit } from "../forms/useSubmit";
import { useZodForm } from "../forms/useZodForm";
import { useProfile } from "../useProfile";

/** Some of the profile's fields, as a form holds them. */
export type ProfileFields<Values> = {
  draftKey: string;
  draftFields?: KeptDraftOptions["fields"];
  schema: z.ZodType<Values, Values>;
  valuesOf(profile: Profile): Values;
  toChange(changed: Partial<Values>): ProfileChange;
  blame(error: unknown): FieldPath<Values & FieldValues> | "root";
};

export type ProfileForm<Values extends FieldValues> = {
  form: UseFormReturn<Values, unknown, Values>;
  draft: KeptDraft;
  submit(): void;
  busy: boolean;
};

function changedFrom<Values extends FieldValues>(base: FieldValues | undefined, values: Values): Partial<Values> {
  const changed = Object.entries(values).filter(([field, value]) => !sameValue(value, base?.[field]));
  return Object.fromEntries(changed) as Partial<Values>;
}

/** Sends only the fields that were changed here. The others follow what another device saves meanwhile. */
export function useProfileForm<Values extends FieldValues>(
  { draftKey, draftFields, schema, valuesOf, toChange, blame }: ProfileFields<Values>,
  onSaved: () => void,
  wording?: Record<string, string>,
): ProfileForm<Values> {
  const { profile, saveProfile } = useProfile();
  const form = useZodForm(schema, valuesOf(profile) as DefaultValues<Values>, wording);
  const draft = useKeptDraft(form, draftKey, { fields: draftFields });
  const base = form.formState.defaultValues;

  useEffect(() => {
    const saved = valuesOf(profile);
    if (!sameValue(saved, base)) showEdits(form, saved, { ...saved, ...changedFrom(base, form.getValues()) });
  }, [form, base, profile, valuesOf]);

  async function save(values: Values): Promise<void> {
    form.reset(valuesOf(await saveProfile(toChange(changedFrom(base, values)))));
    draft.forget();
    onSaved();
  }

  return { form, draft, ...useSubmit(form, save, blame) };
}
