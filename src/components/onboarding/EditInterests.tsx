import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, Screen, TwoColumns } from "@/components/ui";
import { useInterestsForm } from "@/hooks/onboarding/useInterestsForm";
import { AboutFields } from "./AboutFields";
import { GoalFields } from "./GoalFields";
import { InterestsFooter } from "./InterestsFooter";
import { LevelField } from "./LevelField";

const goHome = (): void => router.dismissTo("/");

/** The form as "Edit goals" reopens it: all on one page, goals first. */
export function EditInterests(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy } = useInterestsForm(goHome);
  const [leaving, setLeaving] = useState(false);
  const { isDirty } = form.formState;
  return (
    <Screen
      title={t("onboarding.editTitle")}
      back={isDirty ? () => setLeaving(true) : goHome}
      footer={<InterestsFooter form={form} busy={busy} label={t("common.save")} onPress={submit} />}
    >
      <TwoColumns
        gap="xl"
        first={
          <>
            <GoalFields form={form} />
            <LevelField form={form} />
          </>
        }
        second={<AboutFields form={form} />}
      />
      <ConfirmSheet
        destructive
        visible={leaving}
        title={t("onboarding.discard.title")}
        message={t("onboarding.discard.message")}
        confirmLabel={t("onboarding.discard.confirm")}
        cancelLabel={t("onboarding.discard.cancel")}
        onConfirm={goHome}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
