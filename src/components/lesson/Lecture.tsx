import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, Section, Skeleton } from "@/components/ui";
import { mainFileOf, type LessonContent } from "@/data/lessonFiles";
import { useVideo } from "@/hooks/lesson/useVideo";
import type { Playback, VideoControls } from "@/platform/video/types";
import { VideoSurface } from "@/platform/video/VideoSurface";
import { theme } from "@/theme";
import { LessonProblem } from "./LessonProblem";
import { LessonText } from "./LessonText";

export type LectureProps = LessonContent & {
  startSec?: number;
  onPlayback?: (playback: Playback, stopped: boolean) => void;
  controls?: Ref<VideoControls>;
  /** Stands between the video and its transcript. */
  children?: ReactNode;
};

/** A video with its transcript. */
export function Lecture({ lesson, files, startSec = 0, onPlayback, controls, children }: LectureProps): ReactElement {
  const { t } = useTranslation();
  const video = useVideo(files, mainFileOf(lesson), startSec);
  const covered = !useIsFocused();

  function follow(playback: Playback, stopped: boolean): void {
    video.listener.onPlayback(playback, stopped);
    onPlayback?.(playback, stopped);
  }

  return (
    <>
      {video.error ? (
        <LessonProblem error={video.error} onRetry={video.reload} />
      ) : video.unplayable ? (
        <EmptyState
          icon="videocam-off"
          title={t("lesson.problem.unplayable.title")}
          message={t("lesson.problem.unplayable.text")}
          action={{ label: t("common.tryAgain"), onPress: video.reload }}
        />
      ) : video.value ? (
        <View role="group" aria-label={t("common.lessonTypes.video")} style={styles.stage}>
          <VideoSurface
            address={video.value}
            {...video.listener}
            covered={covered}
            controls={controls}
            onPlayback={follow}
          />
        </View>
      ) : (
        <Skeleton count={1} />
      )}
      {children}
      {!!lesson.body && (
        <Section title={t("lesson.video.transcript")}>
          <LessonText text={lesson.body} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 16 / 9,
    borderWidth: theme.sizes.line,
    borderColor: theme.colors.track,
    borderRadius: theme.radius.control,
    overflow: "hidden",
    backgroundColor: theme.colors.card,
  },
});
