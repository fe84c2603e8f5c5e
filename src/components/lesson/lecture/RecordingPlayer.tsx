import { useIsFocused } from "expo-router";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import type { Recording } from "@/hooks/lesson/useRecording";
import { useVideo } from "@/hooks/lesson/useVideo";
import type { PlayerListener } from "@/platform/video/followPlayer";
import { VideoSurface, type VideoSurfaceProps } from "@/platform/video/VideoSurface";
import { LessonProblem } from "../LessonProblem";

export type RecordingPlayerProps = Pick<
  VideoSurfaceProps,
  "speed" | "textTracks" | "nativeControls" | "nativeFullscreen"
> & {
  recording: Recording;
  playhead: Playhead;
  startSec: number;
  onSpeed: PlayerListener["onSpeed"];
  onPlayback?: PlayerListener["onPlayback"];
  /** Places the picture, which is absent while its address is being fetched. */
  children: (picture?: ReactElement) => ReactNode;
};

/** Plays one file from where the playhead stands, or says why it cannot. */
export function RecordingPlayer(props: RecordingPlayerProps): ReactNode {
  const { recording, playhead, startSec, onSpeed, onPlayback, ...surface } = props;
  const { t } = useTranslation();
  const { positionSec, playing } = playhead;
  const video = useVideo(recording.source, recording.file, positionSec);
  const covered = !useIsFocused();

  // What is mended much later must not begin to play by itself.
  const stopped = covered || video.unplayable || !!video.error;
  useEffect(() => {
    if (stopped) playing.set(false);
  }, [stopped, playing]);

  const listener: PlayerListener = {
    ...video.listener,
    start() {
      const sec = positionSec.get() ?? startSec;
      positionSec.set(sec);
      return { positionSec: sec, playing: playing.get() };
    },
    onPlayback(playback, paused) {
      positionSec.set(playback.positionSec);
      onPlayback?.(playback, paused);
    },
    onPlaying: playing.set,
    onSpeed: (speed) => speed !== surface.speed && onSpeed(Math.round(speed * 100) / 100),
  };

  if (video.error) return <LessonProblem error={video.error} onRetry={video.reload} />;
  if (video.unplayable) {
    return (
      <EmptyState
        icon="videocam-off"
        title={t("lesson.problem.unplayable.title")}
        message={t("lesson.problem.unplayable.text")}
        action={{ label: t("common.tryAgain"), onPress: video.reload }}
      />
    );
  }
  if (!video.value) return surface.children();
  return (
    <VideoSurface
      key={video.value.uri}
      address={video.value}
      listener={listener}
      covered={covered}
      controls={playhead.attach}
      {...surface}
    />
  );
}
