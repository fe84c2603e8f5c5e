import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDownloads } from "@/hooks/downloads/useDownloads";
import { formatBytes } from "@/i18n/format";
import type { PackageDownload } from "@/offline/packages";
import { CommandSheet } from "./CommandSheet";

export type RemoveSheetProps = {
  /** Without it, the sheet deletes every package. */
  item?: PackageDownload;
  onClose: () => void;
};

export function RemoveSheet({ item, onClose }: RemoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const everything = useDownloads();
  const size = formatBytes((item ?? everything).diskBytes);

  return (
    <CommandSheet
      title={t(item ? "downloads.remove.oneTitle" : "downloads.remove.allTitle")}
      message={
        item
          ? t("downloads.remove.oneMessage", { title: item.title, size })
          : t("downloads.remove.allMessage", { size })
      }
      confirmLabel={t(item ? "common.delete" : "downloads.remove.all")}
      command={(downloads) => (item ? downloads.remove(item.programId) : downloads.removeAll())}
      onClose={onClose}
    />
  );
}
