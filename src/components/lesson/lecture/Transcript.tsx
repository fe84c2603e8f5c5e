import { memo, useEffect, useRef, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button, Row, Section, Tappable, Text } from "@/components/ui";
import type { Cue } from "@/domain/captions";
import { cueIndexAt } from "@/domain/learning/cues";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import { useObservable } from "@/hooks/useObservable";
import { arrowKeys, tabStop } from "@/platform/arrowKeys";
import { theme } from "@/theme";
import { timestamp } from "../timestamp";

/** An hour has about a thousand lines, and only one page of them is drawn. */
const PAGE_LINES = 60;
const HEIGHT = 300;

export type TranscriptProps = { cues: Cue[]; language: string | undefined; playhead: Playhead };

/** The captions as lines that seek. It follows the lecture, unless she has scrolled or paged away to read elsewhere. */
export function Transcript({ cues, language, playhead }: TranscriptProps): ReactElement {
  const { t } = useTranslation();
  const spoken = useObservable(playhead.positionSec, (sec) => cueIndexAt(cues, sec ?? 0));
  const [ownPage, setOwnPage] = useState<number>();
  const spokenPage = Math.floor(Math.max(spoken, 0) / PAGE_LINES);
  if (ownPage === spokenPage) setOwnPage(undefined);
  const page = ownPage ?? spokenPage;
  const first = page * PAGE_LINES;
  const lines = cues.slice(first, first + PAGE_LINES);
  const stop = ownPage === undefined ? Math.max(spoken, 0) : first;

  const scroll = useRef<ScrollView>(null);
  const list = useRef<View>(null);
  const stopLine = useRef<View>(null);
  const seen = useRef({ page: -1, offset: 0, top: 0, bottom: 0 });
  useEffect(() => {
    if (!list.current) return;
    stopLine.current?.measureLayout(list.current, (_left, top, _width, height) => {
      const { offset, ...before } = seen.current;
      const following = before.page !== page || (before.bottom > offset && before.top < offset + HEIGHT);
      const inView = top >= offset && top + height <= offset + HEIGHT;
      seen.current = { page, offset, top, bottom: top + height };
      if (following && !inView) scroll.current?.scrollTo({ y: top, animated: false });
    });
  }, [page, stop]);

  const span = { from: timestamp(lines[0]?.startSec ?? 0), to: timestamp(lines.at(-1)?.endSec ?? 0) };
  const turn = (by: number): void =>
    setOwnPage(Math.min(Math.max(page + by, 0), Math.floor((cues.length - 1) / PAGE_LINES)));
  const pager = cues.length > PAGE_LINES && (
    <Row gap="xs" wrap>
      <Button iconOnly icon="chevron-left" label={t("lesson.transcript.earlier")} onPress={() => turn(-1)} />
      <Text variant="detail" ink="secondary" role="status">
        {t("lesson.video.part", span)}
      </Text>
      <Button iconOnly icon="chevron-right" label={t("lesson.transcript.later")} onPress={() => turn(1)} />
    </Row>
  );

  return (
    <Section title={t("lesson.transcript.title")} action={pager}>
      <ScrollView
        ref={scroll}
        nestedScrollEnabled
        style={styles.box}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => void (seen.current.offset = nativeEvent.contentOffset.y)}
      >
        <View
          ref={list}
          collapsable={false}
          role="toolbar"
          aria-label={t("lesson.transcript.title")}
          style={styles.lines}
          {...arrowKeys({ choose: false })}
        >
          {/* Keyed by place, so that the keyboard's focus stays in the list when the page turns. */}
          {lines.map((cue, place) => (
            <Line
              key={place}
              cue={cue}
              language={language}
              spoken={first + place === spoken}
              stopRef={first + place === stop ? stopLine : undefined}
              onSeek={playhead.seekTo}
            />
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

type LineProps = {
  cue: Cue;
  language: string | undefined;
  spoken: boolean;
  /** Given to the one line at which Tab stops. */
  stopRef: Ref<View> | undefined;
  onSeek: (sec: number) => void;
};

const Line = memo(function Line({ cue, language, spoken, stopRef, onSeek }: LineProps): ReactElement {
  return (
    <View ref={stopRef} collapsable={false}>
      <Tappable
        aria-current={spoken}
        accessibilityLanguage={language}
        {...tabStop(!!stopRef)}
        style={[styles.line, spoken && styles.spoken]}
        onPress={() => onSeek(cue.startSec)}
      >
        <Text variant="label" ink="brand" style={styles.time}>
          {timestamp(cue.startSec)}
        </Text>
        <Text {...{ lang: language }} style={styles.words}>
          {cue.text.replaceAll("\n", " ")}
        </Text>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { maxHeight: HEIGHT, flexGrow: 0, borderRadius: theme.radius.control, backgroundColor: theme.colors.card },
  lines: { padding: theme.spacing.xs },
  line: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: (theme.sizes.target - theme.typography.body.lineHeight) / 2,
    borderRadius: theme.radius.field,
    outlineOffset: -theme.sizes.focusLine,
  },
  spoken: { backgroundColor: theme.colors.selected },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  words: { flex: 1 },
});
