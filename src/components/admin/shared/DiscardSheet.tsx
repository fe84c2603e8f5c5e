import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui";

export type DiscardSheetProps = { visible: boolean; onDiscard: () => void; onKeep: () => void };

export function DiscardSheet({ visible, onDiscard, onKeep }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t("admin.discard.title")}
      message={t("admin.discard.message")}
      confirmLabel={t("admin.discard.confirm")}
      cancelLabel={t("admin.discard.keep")}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
