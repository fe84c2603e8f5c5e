import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { Chip, Column, Row, Text } from "@/components/ui";
import type { Span } from "@/domain/schemas/progress";
import { theme } from "@/theme";
import { timestamp } from "./timestamp";

const MOST_MARKS = 100;
const MOST_CHIPS = 6;

export type UnwatchedPartsProps = { parts: Span[]; durationSec: number; onJump: (sec: number) => void };

/** In the order of the video. */
function longest(count: number, parts: Span[]): Span[] {
  const byLength = [...parts].sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return byLength.slice(0, count).sort((a, b) => a[0] - b[0]);
}

/** The video's timeline with what is left to watch, and a way to each of the longest parts. */
export function UnwatchedParts({ parts, durationSec, onJump }: UnwatchedPartsProps): ReactElement {
  const { t } = useTranslation();
  const share = (sec: number): DimensionValue => `${(sec / durationSec) * 100}%`;
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.timeline}>
        {longest(MOST_MARKS, parts).map(([from, to]) => (
          <View key={to} style={[styles.unwatched, { left: share(from), width: share(to - from) }]} />
        ))}
      </View>
      <Row wrap role="group" aria-label={t("lesson.video.unwatched")}>
        <Text variant="label">{t("lesson.video.unwatched")}</Text>
        {longest(MOST_CHIPS, parts).map(([from, to]) => {
          const part = t("lesson.video.part", { from: timestamp(from), to: timestamp(to) });
          return (
            <Chip key={to} label={part} aria-label={t("lesson.video.jump", { part })} onPress={() => onJump(from)} />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timeline: {
    height: theme.spacing.sm,
    borderRadius: theme.radius.round,
    overflow: "hidden",
    backgroundColor: theme.colors.primary,
  },
  unwatched: { position: "absolute", top: 0, bottom: 0, backgroundColor: theme.colors.track },
});
