import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, Column, FormTextField, QueryView, Skeleton } from "@/components/ui";
import { useAreaOptions, useAreas } from "@/hooks/catalog/useAreas";
import type { InterestsForm } from "@/hooks/onboarding/useInterestsForm";

export type AboutFieldsProps = { form: InterestsForm };

export function AboutFields({ form }: AboutFieldsProps): ReactElement {
  const { t } = useTranslation();
  const areas = useAreas();
  const { field } = useController({ control: form.control, name: "areaIds" });
  const optionsOf = useAreaOptions(field.value);
  return (
    <Column gap="xl">
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("onboarding.name")}
        hint={t("onboarding.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onChange={() => form.clearErrors("displayName")}
      />
      <QueryView query={areas} skeleton={<Skeleton shape="row" count={4} />}>
        {(all) => (
          <ChoiceGroup
            multiple
            label={t("onboarding.areas")}
            options={optionsOf(all)}
            value={field.value}
            onChange={(ids) => {
              form.clearErrors("areaIds");
              field.onChange(ids);
            }}
          />
        )}
      </QueryView>
    </Column>
  );
}
