import { useMemo, useState } from "react";
import { mainFileOf, serverFiles, type LessonContent, type LessonFiles } from "@/data/lessonFiles";
import type { Quality } from "@/domain/recordings";
import type { MediaFile } from "@/domain/schemas/media";
import { reportAs } from "@/offline/reportError";
import { useReachable } from "../useReachable";
import { useSession } from "../useSession";

export type Recording = {
  file: MediaFile;
  source: LessonFiles;
  quality: Quality;
  /** Absent where there is nothing to choose. */
  sizes: Record<Quality, MediaFile> | undefined;
  /** The size that is on the device. */
  stored: Quality | undefined;
  choose(quality: Quality): void;
};

/**
 * A downloaded lesson plays in the size that is on the device, and streams the other if she asks, for as long as
 * there is a connection. Any other lesson streams in the device's `usual` quality, which a choice changes.
 */
export function useRecording({ lesson, files }: LessonContent, usual: Quality): Recording {
  const session = useSession();
  const streamed = useMemo(() => serverFiles(session), [session]);
  const reachable = useReachable();
  const [chosen, setChosen] = useState<Quality>();
  const stored = files.storedQuality;
  if (stored && chosen && !reachable) setChosen(undefined);

  const full = mainFileOf(lesson);
  const sizes = { small: lesson.smallFile ?? full, full };
  const quality = chosen ?? stored ?? usual;
  return {
    file: sizes[quality],
    source: stored && quality !== stored ? streamed : files,
    quality,
    sizes: sizes.small.sha256 === full.sha256 ? undefined : sizes,
    stored,
    choose(wanted) {
      setChosen(wanted);
      if (!stored) session.downloads.setQuality(wanted).catch(reportAs("storing the quality"));
    },
  };
}
