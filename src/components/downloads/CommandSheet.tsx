import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import type { Downloads } from "@/offline/packages";

export type CommandSheetProps = Pick<
  ConfirmSheetProps,
  "title" | "message" | "confirmLabel" | "cancelLabel" | "onClose" | "children"
> & { command: (downloads: Downloads) => Promise<void> };

/** Asks before a command that removes lessons, and closes once it is stored. */
export function CommandSheet({ command, ...sheet }: CommandSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useDownloadCommand();
  return (
    <ConfirmSheet
      visible
      destructive
      cancelLabel={t("downloads.remove.keep")}
      {...sheet}
      busy={busy}
      error={error}
      onConfirm={() => void run(command).then((stored) => stored && sheet.onClose())}
    />
  );
}
