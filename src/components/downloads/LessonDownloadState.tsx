import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components/ui";
import { sizesOf, type Sized } from "@/hooks/downloads/sizes";
import { useDownloadsPhase, useLessonDownload, useQuality } from "@/hooks/downloads/useDownloads";
import { useReachable } from "@/hooks/useReachable";
import { formatBytes } from "@/i18n/format";
import { statusLooks } from "./statusLooks";
import { lessonLine } from "./wording";

export type LessonDownloadStateProps = { programId: string; lesson: { id: string } & Sized };

/** A line for a lesson's row, with no control in it. Of a lesson that is not asked for it gives the size, and offline says so. */
export function LessonDownloadState({ programId, lesson }: LessonDownloadStateProps): ReactElement | null {
  const { t } = useTranslation();
  const download = useLessonDownload(programId, lesson.id);
  const known = ["ready", "noStorage"].includes(useDownloadsPhase());
  const quality = useQuality() ?? "small";
  const reachable = useReachable();
  if (!known) return null;

  const line = download ? lessonLine(t, download) : !reachable && t("downloads.lesson.absent");
  // Every other status has its own bytes in the line.
  const bytes = download ? download.status === "done" && download.totalBytes : sizesOf([lesson])[quality];
  if (!line && !bytes) return null;
  const { icon, ink } = statusLooks[download?.damaged ? "failed" : (download?.status ?? "needsConnection")];
  return (
    <Row wrap>
      {!!line && (
        <Row gap="xs">
          <Icon name={icon} size="small" ink={ink} />
          <Text variant="caption" ink={ink}>
            {line}
          </Text>
        </Row>
      )}
      {!!bytes && (
        <Text variant="caption" ink="secondary">
          {formatBytes(bytes)}
        </Text>
      )}
    </Row>
  );
}
