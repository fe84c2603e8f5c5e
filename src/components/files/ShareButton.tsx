import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { sharesSeparately } from "@/platform/sharing";
import type { Handover } from "@/platform/sharing.types";

/** The mutation that hands a file to another app. */
export type FileOpening = { isPending: boolean; mutate(how: Handover): void };

export type ShareButtonProps = { name: string; opening: FileOpening; iconOnly?: boolean };

/** Stands beside whatever opens a file. It is absent where opening already offers to send the file. */
export function ShareButton({ name, opening, iconOnly }: ShareButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!sharesSeparately) return null;
  const label = t("common.file.share");
  return (
    <Button
      compact
      iconOnly={iconOnly}
      variant="quiet"
      icon="share"
      label={label}
      aria-label={t("common.labelled", { label, value: name })}
      disabled={opening.isPending}
      onPress={() => opening.mutate("share")}
    />
  );
}
