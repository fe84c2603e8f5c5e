import type { UseFormReturn } from "react-hook-form";
import { profileChangeSchema } from "@/domain/schemas/accounts";
import { useSubmit } from "../forms/useSubmit";
import { useZodForm } from "../forms/useZodForm";
import { useProfile } from "../useProfile";

const schema = profileChangeSchema.pick({ displayName: true }).required();

type Name = { displayName: string };

export function useNameForm(onSaved: () => void): {
  form: UseFormReturn<Name, unknown, Name>;
  submit(): void;
  busy: boolean;
} {
  const { profile, saveProfile } = useProfile();
  const form = useZodForm(schema, { displayName: profile.displayName });
  return {
    form,
    ...useSubmit(
      form,
      (name) => saveProfile(name).then(onSaved),
      () => "displayName",
    ),
  };
}
