import type { ReactElement, ReactNode } from "react";
import { Skeleton } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { useQuality } from "@/hooks/downloads/useDownloads";
import { usePlayerChoices } from "@/hooks/lesson/usePlayerChoices";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import type { Playback } from "@/platform/video/types";
import { LecturePlayer } from "./lecture/LecturePlayer";

export type LectureProps = LessonContent & {
  playhead: Playhead;
  startSec?: number;
  onPlayback?: (playback: Playback, stopped: boolean) => void;
  /** Stands between the player and its transcript. */
  children?: ReactNode;
};

/** A recording with its transcript. */
export function Lecture(props: LectureProps): ReactElement {
  const [choices, changeChoices] = usePlayerChoices();
  const setting = useQuality();
  // A downloaded lecture need not wait for the setting to be read.
  const usualQuality = props.files.storedQuality ?? setting;
  if (!choices || !usualQuality) return <Skeleton count={1} />;
  return <LecturePlayer {...props} choices={choices} changeChoices={changeChoices} usualQuality={usualQuality} />;
}
