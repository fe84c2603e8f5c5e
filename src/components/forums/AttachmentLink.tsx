import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import type { MediaFile } from "@/domain/schemas/media";
import { useOpenAttachment } from "@/hooks/forums/useOpenAttachment";
import { formatBytes } from "@/i18n/format";
import { ActionError } from "./ActionError";
import { Picture } from "./Picture";

export type AttachmentLinkProps = { file: Pick<MediaFile, "path" | "name" | "mime" | "sizeBytes"> };

export function AttachmentLink({ file }: AttachmentLinkProps): ReactElement {
  const { t } = useTranslation();
  const open = useOpenAttachment(file);
  const isPicture = file.mime.startsWith("image/");
  return (
    <>
      {isPicture && <Picture path={file.path} name={file.name} />}
      <ListRow
        icon={isPicture ? "image" : "picture-as-pdf"}
        title={file.name}
        detail={open.isPending ? t("common.loading") : formatBytes(file.sizeBytes)}
        onPress={() => open.isPending || open.mutate()}
      />
      <ActionError error={open.error} />
    </>
  );
}
