import { toNestErrors } from "@hookform/resolvers";
import { useForm, type DefaultValues, type FieldError, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { wordIssue } from "@/i18n/wordIssue";

/** A form checked by one of the domain's schemas. `wording` replaces the message of any issue in the fields it names. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  wording: Record<string, string> = {},
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    async resolver(values, _context, options) {
      const result = await schema.safeParseAsync(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const field = issue.path.join(".") || "root";
        errors[field] ??= { type: issue.code, message: wording[field] ?? wordIssue(issue) };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
