import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Field, FormTextField } from "@/components/ui";
import { limits } from "@/domain/limits";
import type { InterestsForm } from "@/hooks/onboarding/useInterestsForm";

export type GoalFieldsProps = { form: InterestsForm };

export function GoalFields({ form }: GoalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "goals" });
  return (
    <Field label={t("onboarding.goals")} hint={t("onboarding.goalsHint", { max: limits.goals })}>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          hideLabel
          control={form.control}
          name={`goals.${index}.text`}
          label={t("onboarding.goal", { number: index + 1 })}
          placeholder={index === 0 ? t("onboarding.goalExample") : undefined}
          trailing={
            <Button
              iconOnly
              variant="plain"
              icon="close"
              label={t("onboarding.removeGoal", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < limits.goals && (
        <Button variant="quiet" icon="add" label={t("onboarding.addGoal")} onPress={() => append({ text: "" })} />
      )}
    </Field>
  );
}
