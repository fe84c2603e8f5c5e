import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertPill } from "@/components/ui";
import { useReachable } from "@/hooks/useReachable";
import { theme } from "@/theme";

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const reachable = useReachable();
  // The region is always there, because screen readers miss one that arrives together with its text.
  return (
    <View aria-live="polite" style={!reachable && styles.banner}>
      {!reachable && <AlertPill icon="cloud-off" message={t("errors.offlineBanner")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: "100%",
    maxWidth: theme.sizes.widePage,
    alignSelf: "center",
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
  },
});
