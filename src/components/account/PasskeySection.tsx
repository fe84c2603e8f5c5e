import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Section, Skeleton, Text } from "@/components/ui";
import { usePasskeyErrorText } from "@/hooks/account/usePasskeyErrorText";
import { useAddPasskey, usePasskeys } from "@/hooks/account/usePasskeys";
import { passkeySupport } from "@/platform/passkeys";
import { PasskeyRow } from "./PasskeyRow";

/** The list shows on every device, so that a lost phone's passkey can be removed from any other. */
export function PasskeySection(): ReactElement {
  const { t } = useTranslation();
  const errorText = usePasskeyErrorText("adding");
  const list = usePasskeys();
  const add = useAddPasskey();
  const support = passkeySupport();
  return (
    <Section title={t("account.passkeys.title")}>
      <Text variant="detail" ink="secondary">
        {t(`account.passkeys.support.${support}`)}
      </Text>
      {list.data?.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      {list.isPending && <Skeleton shape="row" count={1} />}
      {list.isLoadingError && !add.isError && <AlertPill icon="cloud-off" message={errorText(list.error)} />}
      {add.isError && <AlertPill tone="warning" message={errorText(add.error)} />}
      {support === "available" && (
        <Button
          variant="quiet"
          icon="add"
          label={t("account.passkeys.add")}
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      )}
    </Section>
  );
}
