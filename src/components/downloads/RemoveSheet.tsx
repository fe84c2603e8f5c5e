import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui";
import { useDownloads } from "@/hooks/downloads/useDownloads";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import { formatBytes } from "@/i18n/format";
import type { PackageDownload } from "@/offline/packages";

export type RemoveSheetProps = {
  /** Without it, the sheet deletes every package. */
  item?: PackageDownload;
  onClose: () => void;
};

export function RemoveSheet({ item, onClose }: RemoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useDownloadCommand();
  const everything = useDownloads();
  const size = formatBytes((item ?? everything).diskBytes);

  async function remove(): Promise<void> {
    if (await run((downloads) => (item ? downloads.remove(item.programId) : downloads.removeAll()))) onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t(item ? "downloads.remove.oneTitle" : "downloads.remove.allTitle")}
      message={
        item
          ? t("downloads.remove.oneMessage", { title: item.title, size })
          : t("downloads.remove.allMessage", { size })
      }
      confirmLabel={t(item ? "common.delete" : "downloads.remove.all")}
      cancelLabel={t("downloads.remove.keep")}
      busy={busy}
      error={error}
      onConfirm={() => void remove()}
      onClose={onClose}
    />
  );
}
