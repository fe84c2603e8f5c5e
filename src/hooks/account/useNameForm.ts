import { profileChangeSchema } from "@/domain/schemas/accounts";
import { useProfileForm, type ProfileFields, type ProfileForm } from "./useProfileForm";

type Name = { displayName: string };

const fields: ProfileFields<Name> = {
  draftKey: "name",
  schema: profileChangeSchema.pick({ displayName: true }).required(),
  valuesOf: ({ displayName }) => ({ displayName }),
  toChange: (changed) => changed,
  blame: () => "displayName",
};

export function useNameForm(onSaved: () => void): ProfileForm<Name> {
  return useProfileForm(fields, onSaved);
}
