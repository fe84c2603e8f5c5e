import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmit } from "../forms/useSubmit";

export type Saving = { submit(): void; busy: boolean; error?: string };

/** Submits a form whose failures belong to no one field. What was typed stays. */
export function useSaving<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<void>,
  ownWords?: (error: unknown) => string | undefined,
): Saving {
  const { t } = useTranslation();
  const { root, ...fields } = form.formState.errors;
  const error = Object.keys(fields).length > 0 ? t("admin.checkFields") : root?.message;
  return { ...useSubmit(form, save, () => "root", ownWords), error };
}
