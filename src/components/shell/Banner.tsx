import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertPill, Button } from "@/components/ui";
import { useObservable } from "@/hooks/useObservable";
import { useReachable } from "@/hooks/useReachable";
import { releaseWaits, startWaitingRelease } from "@/platform/appShell";
import { theme } from "@/theme";

/** What holds on every screen: the app is offline, or else a new release waits. */
export function Banner(): ReactElement {
  const { t } = useTranslation();
  const reachable = useReachable();
  const offersRelease = useObservable(releaseWaits) && reachable;
  // The region is always there, because screen readers miss one that arrives together with its text.
  return (
    <View aria-live="polite" style={(!reachable || offersRelease) && styles.banner}>
      {!reachable && <AlertPill icon="cloud-off" message={t("errors.offlineBanner")} />}
      {offersRelease && (
        <AlertPill icon="system-update" message={t("shell.newRelease")}>
          <Button compact label={t("shell.reload")} onPress={startWaitingRelease} />
        </AlertPill>
      )}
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
