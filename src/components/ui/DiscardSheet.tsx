import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

export type DiscardSheetProps = { visible: boolean; onDiscard: () => void; onKeep: () => void };

export function DiscardSheet({ visible, onDiscard, onKeep }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.keep")}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
