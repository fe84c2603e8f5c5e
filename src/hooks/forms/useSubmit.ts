import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useErrorText } from "../useErrorText";

/** Submits one request at a time, and shows a failure beside the field that `blame` names. What was typed stays. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<void>,
  blame: (error: unknown) => FieldPath<Input> | "root",
): { submit: () => void; busy: boolean } {
  const errorText = useErrorText();
  const busy = form.formState.isSubmitting;
  const run = form.handleSubmit((values) =>
    send(values).catch((error: unknown) =>
      form.setError(blame(error), { message: errorText(error) }, { shouldFocus: true }),
    ),
  );
  return { submit: () => void (busy || run()), busy };
}
