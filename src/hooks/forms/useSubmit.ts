import { useEffect, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useErrorText } from "../useErrorText";

/**
 * Submits one request at a time, and shows a failure beside the field that `blame` names. What was typed stays.
 * `ownWords` may replace the usual words for a failure.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<void>,
  blame: (error: unknown) => FieldPath<Input> | "root",
  ownWords?: (error: unknown) => string | undefined,
): { submit: () => void; busy: boolean } {
  const errorText = useErrorText();
  const wordsFor = (error: unknown): string => ownWords?.(error) ?? errorText(error);
  const [failure, setFailure] = useState<{ field: FieldPath<Input> | "root"; error: unknown }>();
  const busy = form.formState.isSubmitting;

  // The words for one failure can change, as when the connection returns.
  const field = failure?.field;
  const message = failure && wordsFor(failure.error);
  useEffect(() => {
    if (field && form.getFieldState(field as FieldPath<Input>).error?.type === "failure")
      form.setError(field, { type: "failure", message });
  }, [form, field, message]);

  const run = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      form.setError(blame(error), { type: "failure", message: wordsFor(error) }, { shouldFocus: true });
      setFailure({ field: blame(error), error });
    }),
  );
  return { submit: () => void (busy || run()), busy };
}
