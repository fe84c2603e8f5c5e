import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { InboxList } from "@/components/notifications/InboxList";
import { NotificationSwitches } from "@/components/notifications/NotificationSwitches";
import { PermissionHint } from "@/components/notifications/PermissionHint";
import { Column, Screen } from "@/components/ui";
import { useWide } from "@/hooks/layout/useWide";
import { theme } from "@/theme";

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const settings = (
    <Column>
      <NotificationSwitches compact={!wide} />
      <PermissionHint />
    </Column>
  );

  return (
    <Screen body="list" title={t("notifications.title")}>
      <View style={styles.columns}>
        <View style={styles.inbox}>
          <InboxList above={!wide && settings} />
        </View>
        {wide && <ScrollView style={styles.settings}>{settings}</ScrollView>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: theme.spacing.xl },
  inbox: { flex: 3 },
  settings: { flexGrow: 2, flexBasis: 0 },
});
