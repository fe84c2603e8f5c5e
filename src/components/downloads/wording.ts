import type { TFunction } from "i18next";
import { limits } from "@/domain/limits";
import { formatBytes, joinDetails } from "@/i18n/format";
import type { DownloadStatus, LessonDownload, PackageDownload } from "@/offline/packages";

/** Text comes with the manifest, so a quiz or a reworded lesson has no file to count. */
export function sizeToFetch(t: TFunction, bytes: number): string {
  return bytes > 0 ? formatBytes(bytes) : t("downloads.textOnlySize");
}

export function bytesDone(t: TFunction, { doneBytes, totalBytes }: LessonDownload | PackageDownload): string {
  return t("downloads.bytesOf", { done: formatBytes(doneBytes), total: formatBytes(totalBytes) });
}

export function packageHeadline(
  t: TFunction,
  { status, replacing, onlyRepair, keepsNext, lessons }: PackageDownload,
): string {
  if (status === "partlySaved" && keepsNext && Object.values(lessons).some(({ next }) => next))
    return t("downloads.next.ready");
  if (status === "downloading" && onlyRepair) return t("downloads.repairing");
  return t(status === "downloading" && replacing ? "downloads.updating" : `downloads.status.${status}`);
}

export function updateLine(t: TFunction, bytes: number): string {
  return joinDetails(t("downloads.status.updateAvailable"), sizeToFetch(t, bytes));
}

export function lessonsSaved(t: TFunction, { savedLessons: saved, lessonCount: count }: PackageDownload): string {
  if (count === 0) return "";
  return saved === count ? t("downloads.lessonCount", { count }) : t("downloads.lessonsSaved", { saved, count });
}

export function packageDetail(t: TFunction, item: PackageDownload): string {
  if (item.status === "updateAvailable") return sizeToFetch(t, item.updateBytes ?? 0);
  return joinDetails(
    lessonsSaved(t, item),
    (item.status === "done" || item.status === "partlySaved") && formatBytes(item.diskBytes),
    item.updateBytes !== null && updateLine(t, item.updateBytes),
  );
}

export function hintFor(t: TFunction, status: DownloadStatus): string | undefined {
  const figures = { lessons: limits.packageLessons, size: formatBytes(limits.packageBytes) };
  const hints: Partial<Record<DownloadStatus, string>> = t("downloads.hints", { returnObjects: true, ...figures });
  return hints[status];
}

export function lessonLine(t: TFunction, lesson: LessonDownload): string {
  const { status, saved, damaged, doneBytes, totalBytes } = lesson;
  if (damaged) return joinDetails(t("downloads.lesson.damaged"), t(`downloads.status.${status}`));
  if (status === "done") return t("downloads.lesson.done");
  if (status === "updateAvailable") return updateLine(t, totalBytes - doneBytes);
  if (status === "failed" || status === "unavailable") {
    return joinDetails(t(`downloads.lesson.${status}`), saved && t("downloads.lesson.olderOpens"));
  }
  return joinDetails(
    t(`downloads.status.${status}`),
    (status === "downloading" || doneBytes > 0) && bytesDone(t, lesson),
  );
}
