import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, FormTextField, RestoredDraft, Sheet } from "@/components/ui";
import { useNameForm } from "@/hooks/account/useNameForm";

export type NameSheetProps = { visible: boolean; onClose: () => void };

/** Closing it keeps what was typed, for the next time that it opens. */
export function NameSheet({ visible, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, draft, submit, busy } = useNameForm(onClose);
  const save = <Button label={t("common.save")} busy={busy} onPress={submit} />;
  return (
    <Sheet visible={visible} title={t("account.name.change")} onClose={onClose} footer={save}>
      <RestoredDraft draft={draft} />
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
