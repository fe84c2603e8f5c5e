import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, FormTextField, Sheet } from "@/components/ui";
import { useNameForm } from "@/hooks/account/useNameForm";

export type NameSheetProps = { visible: boolean; onClose: () => void };

/** It stays mounted while closed, so a sheet dismissed by accident keeps what was typed. */
export function NameSheet({ visible, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy } = useNameForm(onClose);
  const save = <Button label={t("common.save")} busy={busy} onPress={submit} />;
  return (
    <Sheet visible={visible} title={t("account.name.change")} onClose={onClose} footer={save}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("onboarding.name")}
        hint={t("account.name.hint")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
