import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "./AlertPill";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export type ConfirmSheetProps = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { visible, title, message, confirmLabel, cancelLabel, destructive, busy, error, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button label={confirmLabel} variant={destructive ? "danger" : "primary"} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t("common.cancel")} variant="quiet" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={buttons}>
      <Text ink="secondary">{message}</Text>
      {props.children}
      {!!error && <AlertPill tone="danger" message={error} />}
    </Sheet>
  );
}
