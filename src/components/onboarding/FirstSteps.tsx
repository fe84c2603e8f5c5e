import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ProgressBar, Screen, SlabGap } from "@/components/ui";
import { signInProgress } from "@/data/signInProgress";
import { useSignOut } from "@/hooks/account/useLeaving";
import { useInterestsForm } from "@/hooks/onboarding/useInterestsForm";
import { AboutFields } from "./AboutFields";
import { GoalFields } from "./GoalFields";
import { InterestsFooter } from "./InterestsFooter";
import { LevelField } from "./LevelField";

const STEPS = 2;

/** The form as a new learner meets it, in two steps. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy } = useInterestsForm(() => router.replace(signInProgress.destination()));
  const signOut = useSignOut();
  const [advanced, setAdvanced] = useState(false);
  // The server can still refuse the name, which leads back to its field.
  if (advanced && form.formState.errors.displayName) setAdvanced(false);

  const step = advanced ? 2 : 1;
  const advance = async (): Promise<void> =>
    setAdvanced(await form.trigger(["displayName", "areaIds"], { shouldFocus: true }));

  return (
    <Screen
      key={step}
      narrow
      title={t(advanced ? "onboarding.steps.aims" : "onboarding.steps.about")}
      actions={
        advanced ? (
          <Button compact variant="quiet" label={t("common.back")} onPress={() => setAdvanced(false)} />
        ) : (
          <Button compact variant="quiet" label={t("onboarding.signOut")} onPress={() => signOut.mutate()} />
        )
      }
      footer={
        <InterestsFooter
          form={form}
          busy={busy}
          label={t(advanced ? "common.save" : "onboarding.next")}
          onPress={advanced ? submit : () => void advance()}
        />
      }
    >
      <ProgressBar label={t("onboarding.step", { step, steps: STEPS })} percent={((step - 1) / STEPS) * 100} />
      <SlabGap />
      {advanced ? (
        <Column gap="xl">
          <LevelField form={form} />
          <GoalFields form={form} />
        </Column>
      ) : (
        <AboutFields form={form} />
      )}
    </Screen>
  );
}
