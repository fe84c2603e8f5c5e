import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReturnFocus } from "@/hooks/layout/useFocus";
import { useMotion } from "@/hooks/layout/useMotion";
import { useWide } from "@/hooks/layout/useWide";
import { ModalLayer } from "@/platform/modal";
import { acceptTap } from "@/platform/tapGuard";
import { theme } from "@/theme";
import { Button } from "./Button";
import { Column } from "./Column";
import { FormScrollView } from "./FormScrollView";
import { KeyboardFrame } from "./KeyboardFrame";
import { Row } from "./Row";
import { SurfaceContext } from "./surface";
import { Text } from "./Text";

const MAX_WIDTH = 520;

export type SheetProps = {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
};

/** Floats at the foot of a phone and in the middle of a tablet. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }: Omit<SheetProps, "visible">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const motion = useMotion();
  useReturnFocus();

  const margins = { marginTop: insets.top + theme.spacing.lg, marginBottom: insets.bottom + theme.spacing.sm };
  return (
    <ModalLayer label={title} fade={motion} onRequestClose={onClose}>
      <SurfaceContext value="page">
        <KeyboardFrame>
          <View style={[styles.stage, wide && styles.centered]}>
            <View
              style={styles.scrim}
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => acceptTap(event) && onClose()}
            />
            <View style={[styles.sheet, margins]}>
              <Row spread style={styles.padded}>
                <Text variant="section" heading={2}>
                  {title}
                </Text>
                <Button iconOnly icon="close" label={t("common.close")} onPress={onClose} />
              </Row>
              <FormScrollView contentContainerStyle={[styles.padded, styles.body]}>{children}</FormScrollView>
              {!!footer && (
                <Column gap="sm" style={styles.padded}>
                  {footer}
                </Column>
              )}
            </View>
          </View>
        </KeyboardFrame>
      </SurfaceContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", paddingHorizontal: theme.spacing.sm },
  centered: { justifyContent: "center" },
  scrim: { position: "absolute", inset: 0, backgroundColor: theme.colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.page,
  },
  padded: { paddingHorizontal: theme.spacing.lg },
  body: { gap: theme.spacing.lg, paddingVertical: theme.spacing.xxs },
});
