import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { limits } from "@/domain/limits";
import { profileChangeSchema } from "@/domain/schemas/accounts";
import { paragraphs } from "@/domain/schemas/fields";
import { ServerError } from "@/offline/connection";
import { useSubmit } from "../forms/useSubmit";
import { useZodForm } from "../forms/useZodForm";
import { useProfile } from "../useProfile";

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

export function useInterestsForm(onSaved: () => void): { form: InterestsForm; submit(): void; busy: boolean } {
  const { t } = useTranslation();
  const { profile, saveProfile } = useProfile();
  const initialGoals = profile.goals.length > 0 ? profile.goals : [""];
  const form = useZodForm(
    schema,
    {
      displayName: profile.displayName,
      areaIds: profile.areaIds,
      level: profile.level,
      goals: initialGoals.map((text) => ({ text })),
    },
    { areaIds: t("onboarding.areasRequired") },
  );

  async function save(values: Interests): Promise<void> {
    await saveProfile({ ...values, goals: [...new Set(values.goals.map(({ text }) => text).filter(Boolean))] });
    onSaved();
  }

  const blame = (error: unknown): "displayName" | "root" =>
    error instanceof ServerError && error.code === "unprintable_name" ? "displayName" : "root";
  return { form, ...useSubmit(form, save, blame) };
}
