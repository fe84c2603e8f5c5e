import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import type { Cue } from "@/domain/captions";
import { captionAt } from "@/domain/learning/cues";
import type { Playhead } from "@/hooks/lesson/usePlayhead";
import { useObservable } from "@/hooks/useObservable";
import { theme } from "@/theme";

const VARIANTS = { card: "body", picture: "detail", screen: "section" } as const;

export type CaptionProps = { cues: Cue[]; playhead: Playhead; place: keyof typeof VARIANTS };

/** What is being said: in an audio lecture's card, or over the picture on a phone. */
export function Caption({ cues, playhead, place }: CaptionProps): ReactElement {
  const text = useObservable(playhead.positionSec, (sec) => captionAt(cues, sec ?? 0));
  const inCard = place === "card";
  return (
    <View testID="caption" style={inCard ? styles.inCard : styles.overPicture}>
      {!!text && (
        <Text variant={VARIANTS[place]} centered style={!inCard && styles.boxed}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inCard: { minHeight: 2 * theme.typography.body.lineHeight, justifyContent: "center" },
  overPicture: {
    position: "absolute",
    inset: theme.spacing.sm,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  boxed: { paddingHorizontal: theme.spacing.xs, color: theme.colors.page, backgroundColor: theme.colors.text },
});
