import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components/ui";
import { useDownloadsPhase, useLessonDownload } from "@/hooks/downloads/useDownloads";
import { useReachable } from "@/hooks/useReachable";
import { statusLooks } from "./statusLooks";
import { lessonLine } from "./wording";

export type LessonDownloadStateProps = { programId: string; lessonId: string };

/** A line for a lesson's row, with no control in it. A lesson that was never asked for shows one only offline. */
export function LessonDownloadState({ programId, lessonId }: LessonDownloadStateProps): ReactElement | null {
  const { t } = useTranslation();
  const lesson = useLessonDownload(programId, lessonId);
  const known = ["ready", "noStorage"].includes(useDownloadsPhase());
  const reachable = useReachable();
  if (!lesson && (reachable || !known)) return null;

  const { icon, ink } = statusLooks[lesson?.damaged ? "failed" : (lesson?.status ?? "needsConnection")];
  return (
    <Row gap="xs">
      <Icon name={icon} size="small" ink={ink} />
      <Text variant="caption" ink={ink}>
        {lesson ? lessonLine(t, lesson) : t("downloads.lesson.absent")}
      </Text>
    </Row>
  );
}
