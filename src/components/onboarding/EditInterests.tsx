import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DiscardSheet, RestoredDraft, Screen, TwoColumns } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useInterestsForm } from "@/hooks/onboarding/useInterestsForm";
import { AboutFields } from "./AboutFields";
import { GoalFields } from "./GoalFields";
import { InterestsFooter } from "./InterestsFooter";
import { LevelField } from "./LevelField";

/** The form as "Edit goals" reopens it: all on one page, goals first. */
export function EditInterests(): ReactElement {
  const { t } = useTranslation();
  const { form, draft, submit, busy } = useInterestsForm(leave);
  const guard = useLeaveGuard(form.formState.isDirty, draft.forget);

  function leave(): void {
    guard.release();
    router.dismissTo("/");
  }

  return (
    <Screen
      title={t("onboarding.editTitle")}
      back="/"
      footer={<InterestsFooter form={form} busy={busy} label={t("common.save")} onPress={submit} />}
    >
      <RestoredDraft draft={draft} />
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
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
