import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { QueryView, Skeleton } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { useQuality } from "@/hooks/downloads/useDownloads";
import { usePlayerChoices } from "@/hooks/lesson/usePlayerChoices";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import type { Playback } from "@/platform/video/types";

export type LectureProps = LessonContent & {
  playhead: Playhead;
  startSec?: number;
  onPlayback?: (playback: Playback, stopped: boolean) => void;
  /** Stands between the player and its transcript. */
  children?: ReactNode;
};

/** A recording with its transcript. The player's code is fetched for the first one, so that the app starts sooner. */
export function Lecture(props: LectureProps): ReactElement {
  const code = useQuery({
    queryKey: ["LecturePlayer"],
    queryFn: () => import("./lecture/LecturePlayer"),
    staleTime: "static",
  });
  const [choices, changeChoices] = usePlayerChoices();
  const setting = useQuality();
  // A downloaded lecture need not wait for the setting to be read.
  const usualQuality = props.files.storedQuality ?? setting;
  const skeleton = <Skeleton count={1} />;

  return (
    <QueryView query={code} skeleton={skeleton}>
      {({ LecturePlayer }) =>
        choices && usualQuality ? (
          <LecturePlayer {...props} choices={choices} changeChoices={changeChoices} usualQuality={usualQuality} />
        ) : (
          skeleton
        )
      }
    </QueryView>
  );
}
