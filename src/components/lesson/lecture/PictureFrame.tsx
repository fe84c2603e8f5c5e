import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui";
import { ModalLayer } from "@/platform/modal";
import { theme } from "@/theme";

export function PictureFrame({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("common.lessonTypes.video")} style={styles.frame}>
      {children}
    </View>
  );
}

export type FullscreenProps = { onExit: () => void; children: ReactNode };

/** Lifts the picture over the whole window. The way out stands beside it, clear of the player's own controls. */
export function Fullscreen({ onExit, children }: FullscreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <PictureFrame>
      <StatusBar hidden />
      <ModalLayer label={t("lesson.video.fullscreen")} fade={false} onRequestClose={onExit}>
        <View style={[styles.screen, edges, width > height && styles.onItsSide]}>
          <View style={styles.exit}>
            <Button iconOnly icon="fullscreen-exit" label={t("lesson.video.exitFullscreen")} onPress={onExit} />
          </View>
          <View style={styles.picture}>{children}</View>
        </View>
      </ModalLayer>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderWidth: theme.sizes.line,
    borderColor: theme.colors.track,
    borderRadius: theme.radius.control,
    overflow: "hidden",
    backgroundColor: theme.colors.card,
  },
  screen: { flex: 1, backgroundColor: theme.colors.text },
  onItsSide: { flexDirection: "row" },
  exit: { padding: theme.spacing.sm },
  picture: { flex: 1 },
});
