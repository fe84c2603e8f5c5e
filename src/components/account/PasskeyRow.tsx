import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, ListRow } from "@/components/ui";
import type { Passkey } from "@/domain/schemas/passkeys";
import { useRemovePasskey } from "@/hooks/account/usePasskeys";
import { useErrorText } from "@/hooks/useErrorText";
import { formatDate, formatDateTime } from "@/i18n/format";

export type PasskeyRowProps = { passkey: Passkey };

export function PasskeyRow({ passkey: { id, createdAt, lastUsedAt } }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const remove = useRemovePasskey();
  const [asking, setAsking] = useState(false);
  const added = t("account.passkeys.added", { date: formatDateTime(createdAt) });

  function ask(): void {
    remove.reset();
    setAsking(true);
  }

  const label = t("common.labelled", { label: t("account.passkeys.remove"), value: added });
  return (
    <>
      <ListRow
        icon="key"
        title={added}
        detail={
          lastUsedAt ? t("account.passkeys.used", { date: formatDate(lastUsedAt) }) : t("account.passkeys.unused")
        }
        trailing={<Button iconOnly icon="delete-outline" label={label} onPress={ask} />}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("account.passkeys.removeTitle")}
        message={t("account.passkeys.removeMessage")}
        confirmLabel={t("account.passkeys.remove")}
        busy={remove.isPending}
        error={remove.isError ? errorText(remove.error) : undefined}
        onConfirm={() => remove.mutate(id, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
