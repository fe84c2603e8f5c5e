import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, ListRow } from "@/components/ui";
import type { LessonFiles } from "@/data/lessonFiles";
import type { MediaFile } from "@/domain/schemas/media";
import { useErrorText } from "@/hooks/useErrorText";
import { formatBytes } from "@/i18n/format";
import { ServerError } from "@/offline/connection";
import { DamagedFileError } from "@/offline/packages";

export type AttachmentRowProps = { file: MediaFile; files: LessonFiles };

export function AttachmentRow({ file, files }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => files.open(file) });
  const missing = error instanceof ServerError && error.status === 404;
  const problem = missing
    ? t("lesson.caseStudy.unavailable")
    : error instanceof DamagedFileError
      ? t("lesson.caseStudy.damaged")
      : error && errorText(error);
  return (
    <>
      <ListRow
        icon={file.mime.startsWith("image/") ? "image" : "description"}
        title={file.name}
        detail={isPending ? t("lesson.caseStudy.opening") : formatBytes(file.sizeBytes)}
        onPress={() => isPending || mutate()}
      />
      {!!problem && <AlertPill tone="danger" message={problem} />}
    </>
  );
}
