import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileRow } from "@/components/files/FileRow";
import { AlertPill } from "@/components/ui";
import type { LessonFiles } from "@/data/lessonFiles";
import type { MediaFile } from "@/domain/schemas/media";
import { useErrorText } from "@/hooks/useErrorText";
import { ServerError } from "@/offline/connection";
import { DamagedFileError } from "@/offline/packages";
import type { Handover } from "@/platform/sharing.types";

export type AttachmentRowProps = { file: MediaFile; files: LessonFiles };

export function AttachmentRow({ file, files }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const opening = useMutation({ mutationFn: (how: Handover) => files.open(file, how) });
  const { error } = opening;
  const missing = error instanceof ServerError && error.status === 404;
  const problem = missing
    ? t("lesson.caseStudy.unavailable")
    : error instanceof DamagedFileError
      ? t("lesson.caseStudy.damaged")
      : error && errorText(error);
  return (
    <>
      <FileRow file={file} opening={opening} />
      {!!problem && <AlertPill tone="danger" message={problem} />}
    </>
  );
}
