import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, ListRow } from "@/components/ui";
import type { MediaFile } from "@/domain/schemas/media";
import { useErrorText } from "@/hooks/useErrorText";
import { useSession } from "@/hooks/useSession";
import { formatBytes } from "@/i18n/format";
import { openServerFile } from "@/platform/sharing";

export type AttachmentLinkProps = { file: Pick<MediaFile, "path" | "name" | "mime" | "sizeBytes"> };

export function AttachmentLink({ file }: AttachmentLinkProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const errorText = useErrorText();
  const open = useMutation({ mutationFn: () => openServerFile(api, file) });
  return (
    <>
      <ListRow
        icon={file.mime.startsWith("image/") ? "image" : "picture-as-pdf"}
        title={file.name}
        detail={open.isPending ? t("common.loading") : formatBytes(file.sizeBytes)}
        onPress={() => open.isPending || open.mutate()}
      />
      {open.error && <AlertPill tone="danger" message={errorText(open.error)} />}
    </>
  );
}
