import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { usePackageDownload, useUpdateCheck } from "@/hooks/downloads/useDownloads";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import { LessonNoticeContext } from "./LessonFrame";
import { UpdateNotice } from "./UpdateNotice";

export type DownloadedLessonProps = { onUpdated: () => void; children: ReactNode };

/** Offers the update of the lesson inside it, and calls `onUpdated` once she has asked for it here and it is on the device. */
export function DownloadedLesson({ onUpdated, children }: DownloadedLessonProps): ReactElement {
  const { programId, lessonId } = useLessonPlace();
  useUpdateCheck(programId);
  const item = usePackageDownload(programId);
  const download = item?.lessons[lessonId];
  const [offered, setOffered] = useState(false);
  const [asked, setAsked] = useState(false);
  if (!offered && download?.status === "updateAvailable") setOffered(true);

  const updated = asked && download?.status === "done";
  useEffect(() => {
    if (updated) onUpdated();
  }, [updated, onUpdated]);

  const notice = offered && item && download && <UpdateNotice item={item} download={download} onAsk={setAsked} />;
  return <LessonNoticeContext value={notice}>{children}</LessonNoticeContext>;
}
