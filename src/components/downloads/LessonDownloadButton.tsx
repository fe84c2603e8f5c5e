import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { sizesOf } from "@/hooks/downloads/sizes";
import { useDownloadsPhase, useLessonDownload, useQuality } from "@/hooks/downloads/useDownloads";
import { useSpaceCheck } from "@/hooks/downloads/useSpaceCheck";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { formatBytes, joinDetails } from "@/i18n/format";
import { LessonDownloadState } from "./LessonDownloadState";
import { SpaceCheckSheets } from "./SpaceCheckSheets";

export type LessonDownloadButtonProps = { programId: string; lessonId: string };

/** For the player: offers this one lesson with its size, and then says how its download stands. */
export function LessonDownloadButton({ programId, lessonId }: LessonDownloadButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const course = useSyncState(({ courses }) => courses.get(programId));
  const download = useLessonDownload(programId, lessonId);
  const phase = useDownloadsPhase();
  const quality = useQuality() ?? "small";
  const check = useSpaceCheck({ id: programId, title: course?.outline.title ?? "" });
  const lesson = course?.outline.lessons.find(({ id }) => id === lessonId);
  if (!lesson || course?.enrollment.status === "withdrawn" || phase !== "ready") return null;

  const sizes = sizesOf([lesson]);
  return (
    <>
      {download ? (
        <LessonDownloadState programId={programId} lesson={lesson} />
      ) : (
        <Button
          compact
          variant="quiet"
          icon="download"
          label={joinDetails(t("downloads.lesson.downloadThis"), sizes[quality] > 0 && formatBytes(sizes[quality]))}
          onPress={() => check.download(sizes, [lessonId])}
        />
      )}
      <SpaceCheckSheets check={check} />
    </>
  );
}
