import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import type { MediaFile } from "@/domain/schemas/media";
import { formatBytes } from "@/i18n/format";
import { sharesSeparately } from "@/platform/sharing";
import { ShareButton, type FileOpening } from "./ShareButton";

export type FileRowProps = { file: Pick<MediaFile, "name" | "mime" | "sizeBytes">; opening: FileOpening };

export function FileRow({ file, opening }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={file.mime.startsWith("image/") ? "image" : "description"}
      title={file.name}
      detail={opening.isPending ? t("common.file.opening") : formatBytes(file.sizeBytes)}
      onPress={() => opening.isPending || opening.mutate("view")}
      trailing={sharesSeparately && <ShareButton iconOnly name={file.name} opening={opening} />}
    />
  );
}
