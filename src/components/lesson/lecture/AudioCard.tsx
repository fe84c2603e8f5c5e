import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Column, Icon, Row, Text } from "@/components/ui";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import { useObservable } from "@/hooks/useObservable";
import { SeekBar } from "@/platform/video/SeekBar";
import { theme } from "@/theme";
import { timestamp } from "../timestamp";

const SKIP_SEC = 10;

export type AudioCardProps = {
  playhead: Playhead;
  durationSec: number;
  /** It is never seen, but a browser plays only through an element in the page. */
  player: ReactElement | undefined;
  children: ReactNode;
};

/** The controls of a recording without a picture. */
export function AudioCard({ playhead, durationSec, player, children }: AudioCardProps): ReactElement {
  const { t } = useTranslation();
  const playing = useObservable(playhead.playing);
  const positionSec = useObservable(playhead.positionSec, (sec) => Math.floor(sec ?? 0));
  const times = { position: timestamp(positionSec), duration: timestamp(durationSec) };
  const skip = (sec: number): void => playhead.seekTo(Math.min(Math.max(positionSec + sec, 0), durationSec));

  function play(): void {
    // A phone's player would stay at the end.
    if (positionSec >= Math.floor(durationSec)) playhead.seekTo(0);
    playhead.play();
  }

  return (
    <Card>
      <View aria-hidden style={styles.unseen}>
        {player}
      </View>
      <Row>
        <Icon name="headphones" size="medium" color={theme.colors.primary} />
        <Text variant="label">{t("lesson.audio.title")}</Text>
      </Row>
      <Column gap="none">
        <SeekBar
          label={t("lesson.audio.position")}
          valueText={t("lesson.audio.place", times)}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={playhead.seekTo}
        />
        <Row spread aria-hidden>
          <Text variant="detail" ink="secondary">
            {times.position}
          </Text>
          <Text variant="detail" ink="secondary">
            {times.duration}
          </Text>
        </Row>
      </Column>
      <Row gap="lg">
        <Button
          iconOnly
          icon="replay-10"
          label={t("lesson.audio.back", { seconds: SKIP_SEC })}
          onPress={() => skip(-SKIP_SEC)}
        />
        <Column grow>
          <Button
            icon={playing ? "pause" : "play-arrow"}
            label={t(playing ? "lesson.audio.pause" : "lesson.audio.play")}
            busy={!player}
            onPress={playing ? playhead.pause : play}
          />
        </Column>
        <Button
          iconOnly
          icon="forward-10"
          label={t("lesson.audio.forward", { seconds: SKIP_SEC })}
          onPress={() => skip(SKIP_SEC)}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ unseen: { position: "absolute", width: 0, height: 0, overflow: "hidden" } });
