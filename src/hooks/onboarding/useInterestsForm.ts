import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { limits } from "@/domain/limits";
import { profileChangeSchema } from "@/domain/schemas/accounts";
import { paragraphs } from "@/domain/schemas/fields";
import { ServerError } from "@/offline/connection";
import { useProfileForm, type ProfileFields, type ProfileForm } from "../account/useProfileForm";

const { displayName, areaIds, level } = profileChangeSchema.required().shape;

/** Goals are objects because a field array needs them. One left blank is dropped on saving. */
const schema = z.object({
  displayName,
  areaIds: areaIds.unwrap().unwrap().min(1),
  level,
  goals: z.array(z.object({ text: paragraphs(limits.goalChars) })),
});

type Interests = z.infer<typeof schema>;
export type InterestsForm = UseFormReturn<Interests, unknown, Interests>;

const fields: ProfileFields<Interests> = {
  schema,
  draftKey: "interests",
  draftFields: z
    .object({
      displayName: z.string(),
      areaIds: z.array(z.string()),
      level,
      goals: z.array(z.object({ text: z.string() })),
    })
    .partial(),
  valuesOf: (profile) => ({
    displayName: profile.displayName,
    areaIds: profile.areaIds,
    level: profile.level,
    goals: (profile.goals.length > 0 ? profile.goals : [""]).map((text) => ({ text })),
  }),
  toChange: ({ goals, ...changed }) => ({
    ...changed,
    goals: goals && [...new Set(goals.map(({ text }) => text).filter(Boolean))],
  }),
  blame: (error) => (error instanceof ServerError && error.code === "unprintable_name" ? "displayName" : "root"),
};

export function useInterestsForm(onSaved: () => void): ProfileForm<Interests> {
  const { t } = useTranslation();
  return useProfileForm(fields, onSaved, { areaIds: t("onboarding.areasRequired") });
}
