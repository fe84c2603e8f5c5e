import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, FormTextField } from "@/components/ui";
import { signInStartSchema } from "@/domain/schemas/accounts";
import { useSubmit } from "@/hooks/forms/useSubmit";
import { useZodForm } from "@/hooks/forms/useZodForm";

export type EmailFormProps = { initial: string; onSubmit: (email: string) => Promise<void> };

export function EmailForm({ initial, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(signInStartSchema, { email: initial });
  const { submit, busy } = useSubmit(
    form,
    ({ email }) => onSubmit(email),
    () => "email",
  );
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="email"
        label={t("signIn.email")}
        hint={t("signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t("signIn.sendCode")} busy={busy} onPress={submit} />
    </Column>
  );
}
