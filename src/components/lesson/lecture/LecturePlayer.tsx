import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Chip, Column, Row, Section } from "@/components/ui";
import type { Quality } from "@/domain/recordings";
import { useCaptions } from "@/hooks/lesson/useCaptions";
import type { ChangeChoices, PlayerChoices } from "@/hooks/lesson/usePlayerChoices";
import { useRecording } from "@/hooks/lesson/useRecording";
import { playerDrawsCaptions } from "@/platform/video/textTracks";
import type { LectureProps } from "../Lecture";
import { LessonText } from "../LessonText";
import { AudioCard } from "./AudioCard";
import { Caption } from "./Caption";
import { CaptionsMenu, QualityMenu, SpeedMenu } from "./menus";
import { Fullscreen, PictureFrame } from "./PictureFrame";
import { RecordingPlayer } from "./RecordingPlayer";
import { Transcript } from "./Transcript";

export type LecturePlayerProps = LectureProps & {
  choices: PlayerChoices;
  changeChoices: ChangeChoices;
  usualQuality: Quality;
};

export function LecturePlayer(props: LecturePlayerProps): ReactElement {
  const { lesson, playhead, startSec = 0, onPlayback, choices, changeChoices, usualQuality, children } = props;
  const { t } = useTranslation();
  const recording = useRecording(props, usualQuality);
  const captions = useCaptions(props, choices, changeChoices);
  const [fullscreen, setFullscreen] = useState(false);
  const audio = !!lesson.audioOnly;
  const captioned = captions.languages.length > 0;
  // A phone's own fullscreen would leave behind the captions that the app draws.
  const ownFullscreen = captioned && !audio && !playerDrawsCaptions;
  const caption = captions.shown && captions.cues && (audio || !playerDrawsCaptions) && (
    <Caption cues={captions.cues} playhead={playhead} place={audio ? "card" : fullscreen ? "screen" : "picture"} />
  );
  const setSpeed = (speed: number): void => changeChoices({ speed });

  function place(picture?: ReactElement): ReactElement {
    if (audio) {
      return (
        <AudioCard playhead={playhead} durationSec={recording.file.durationSec ?? 0} player={picture}>
          {caption}
        </AudioCard>
      );
    }
    const Frame = fullscreen ? Fullscreen : PictureFrame;
    return (
      <Frame onExit={() => setFullscreen(false)}>
        {picture}
        {caption}
      </Frame>
    );
  }

  return (
    <>
      <Column gap="xs">
        <RecordingPlayer
          key={recording.file.path}
          recording={recording}
          playhead={playhead}
          startSec={startSec}
          speed={choices.speed}
          textTracks={audio ? undefined : captions}
          nativeControls={!audio}
          nativeFullscreen={!ownFullscreen}
          onSpeed={setSpeed}
          onPlayback={onPlayback}
        >
          {place}
        </RecordingPlayer>
        <Row wrap gap="xs">
          <SpeedMenu speed={choices.speed} onChange={setSpeed} />
          {captioned && <CaptionsMenu captions={captions} />}
          <QualityMenu recording={recording} audio={audio} />
          {ownFullscreen && (
            <Chip label={t("lesson.video.fullscreen")} icon="fullscreen" onPress={() => setFullscreen(true)} />
          )}
        </Row>
      </Column>
      {captions.failed && (
        <AlertPill
          tone="warning"
          message={t("lesson.captions.unreadable")}
          detail={t("lesson.captions.unreadableText")}
        >
          <Button compact variant="quiet" label={t("common.tryAgain")} onPress={captions.reload} />
        </AlertPill>
      )}
      {children}
      {captions.cues && <Transcript cues={captions.cues} language={captions.language} playhead={playhead} />}
      {!!lesson.body && (
        <Section title={t(captioned ? "lesson.transcript.notes" : "lesson.transcript.title")}>
          <LessonText lesson={lesson} />
        </Section>
      )}
    </>
  );
}
