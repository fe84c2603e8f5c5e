import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui";
import { levelSchema } from "@/domain/schemas/fields";
import type { InterestsForm } from "@/hooks/onboarding/useInterestsForm";

export type LevelFieldProps = { form: InterestsForm };

export function LevelField({ form }: LevelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: "level" });
  const options = levelSchema.options.map((value) => ({
    value,
    label: t(`common.levels.${value}`),
    hint: t(`onboarding.levelHints.${value}`),
  }));
  return <ChoiceGroup label={t("onboarding.level")} options={options} value={field.value} onChange={field.onChange} />;
}
