import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

export type MoveButtonsProps = { title: string; index: number; count: number; onMove: (to: number) => void };

export function MoveButtons({ title, index, count, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        iconOnly
        icon="arrow-upward"
        label={t("admin.order.up", { title })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Button
        iconOnly
        icon="arrow-downward"
        label={t("admin.order.down", { title })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
