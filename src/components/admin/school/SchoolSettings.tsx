import { router } from "expo-router";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, DiscardSheet, FormTextField, QueryView, Screen, Section, TwoColumns } from "@/components/ui";
import type { AuthoredSchool } from "@/domain/schemas/school";
import { useAuthoredSchool, useSchoolEditor } from "@/hooks/admin/useSchoolEditors";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useLanguages } from "@/hooks/useLanguage";
import { EditorNotices } from "../shared/EditorNotices";
import { SaveButton } from "../shared/SaveButton";
import { JoiningFields } from "./JoiningFields";
import { LogoField } from "./LogoField";
import { TimeZoneField } from "./TimeZoneField";

const LINK = { inputMode: "url", autoCapitalize: "none", autoCorrect: false } as const;

function SchoolForm({ school }: { school: AuthoredSchool }): ReactElement {
  const { t } = useTranslation();
  const { offered } = useLanguages();
  const editor = useSchoolEditor(school, leave);
  const guard = useLeaveGuard(editor.unsaved, editor.draft.forget);
  const { control } = editor.form;

  function leave(): void {
    guard.release();
    router.dismissTo("/manage");
  }

  const link = { ...LINK, control, hint: t("school.settings.linkHint") };
  const identity = (
    <Section title={t("school.settings.identity")}>
      <FormTextField control={control} name="name" label={t("school.settings.name")} />
      <LogoField logo={school.logo} />
      <Controller
        control={control}
        name="language"
        render={({ field: { value, onChange } }) => (
          <ChoiceGroup
            label={t("school.settings.language")}
            hint={t("school.settings.languageHint")}
            options={offered.map(({ tag, name }) => ({ value: tag, label: name }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TimeZoneField control={control} known={school.timeZones} />
      <FormTextField
        control={control}
        name="contact"
        label={t("school.settings.contact")}
        hint={t("school.settings.contactHint")}
      />
      <FormTextField {...link} name="privacyUrl" label={t("school.privacy")} />
      <FormTextField {...link} name="accessibilityUrl" label={t("school.accessibility")} />
    </Section>
  );
  const rules = (
    <>
      <JoiningFields control={control} sendsMail={school.sendsMail} />
      <Section title={t("school.settings.certificates")}>
        <FormTextField
          control={control}
          name="signatory"
          label={t("school.settings.signatory")}
          hint={t("school.settings.signatoryHint")}
        />
        <FormTextField control={control} name="signatoryTitle" label={t("school.settings.signatoryTitle")} />
      </Section>
    </>
  );

  return (
    <Screen title={t("school.settings.title")} back="/manage" footer={<SaveButton {...editor.saving} />}>
      <EditorNotices editor={editor} />
      <TwoColumns gap="xl" first={identity} second={rules} />
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}

export function SchoolSettings(): ReactElement {
  const { t } = useTranslation();
  const query = useAuthoredSchool();
  if (query.data) return <SchoolForm school={query.data} />;
  return (
    <Screen title={t("school.settings.title")} back="/manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
