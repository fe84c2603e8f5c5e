import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AlertPill, ChoiceGroup, FormTextField, Section } from "@/components/ui";
import type { SchoolSettings } from "@/domain/schemas/school";
import type { SchoolDraft } from "@/domain/schoolInput";

export type JoiningFieldsProps = { control: Control<SchoolDraft, unknown, SchoolSettings>; sendsMail: boolean };

const CHOICES = ["listed", "anyone"] as const;

export function JoiningFields({ control, sendsMail }: JoiningFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "joining", rules: { deps: ["domains"] } });
  return (
    <Section title={t("school.settings.joining")}>
      {!sendsMail && <AlertPill tone="warning" message={t("school.settings.noMail")} />}
      <ChoiceGroup
        hideLabel
        label={t("school.settings.joining")}
        options={CHOICES.map((value) => ({
          value,
          label: t(`school.settings.${value}`),
          hint: t(`school.settings.${value}Hint`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === "listed" && (
        <FormTextField
          multiline
          control={control}
          name="domains"
          label={t("school.settings.domains")}
          hint={t("school.settings.domainsHint")}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Section>
  );
}
