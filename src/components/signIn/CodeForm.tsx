import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Column, FormTextField, Row } from "@/components/ui";
import { signInCodeSchema } from "@/domain/schemas/accounts";
import { useSubmit } from "@/hooks/forms/useSubmit";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { useErrorText } from "@/hooks/useErrorText";

const schema = signInCodeSchema.pick({ code: true });

export type CodeFormProps = {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeAddress: () => void;
};

export function CodeForm({ email, onSubmit, onResend, onChangeAddress }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const form = useZodForm(schema, { code: "" }, { code: t("signIn.digits") });
  const { submit, busy } = useSubmit(
    form,
    ({ code }) => onSubmit(code),
    () => "code",
  );
  const [resending, setResending] = useState<"sending" | "sent">();

  async function resend(): Promise<void> {
    setResending("sending");
    try {
      await onResend();
      form.reset();
      setResending("sent");
    } catch (error) {
      form.setError("code", { message: errorText(error) });
      setResending(undefined);
    }
  }

  return (
    <Column gap="lg">
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label={t("signIn.code")}
        hint={t("signIn.sentTo", { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t("signIn.submit")} busy={busy} onPress={submit} />
      <Row wrap>
        <Button
          compact
          variant="quiet"
          label={t("signIn.resend")}
          busy={resending === "sending"}
          onPress={() => void resend()}
        />
        <Button compact variant="quiet" label={t("signIn.otherAddress")} onPress={onChangeAddress} />
      </Row>
      {resending === "sent" && <AlertPill tone="success" message={t("signIn.resent")} />}
    </Column>
  );
}
