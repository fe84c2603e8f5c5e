import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui";
import { useDesk } from "@/hooks/layout/useWide";
import { useUnreadCount } from "@/hooks/notifications/useInbox";
import { useSchoolName } from "@/hooks/useSchool";
import { arrowKeys } from "@/platform/arrowKeys";
import { theme } from "@/theme";
import { Tab } from "./Tab";

const SIDE_WIDTH = 232;

const TABS = [
  { route: "index", label: "home", icon: "home" },
  { route: "catalog", label: "catalog", icon: "school" },
  { route: "my-progress", label: "progress", icon: "insights" },
  { route: "discussions", label: "forums", icon: "forum" },
  { route: "inbox", label: "notifications", icon: "notifications" },
  { route: "manage", label: "admin", icon: "tune" },
] as const;

export type TabBarProps = Pick<BottomTabBarProps, "state" | "navigation" | "insets"> & { admin: boolean };

/**
 * At the side from 1,024 wide, and at the foot below that. Where the labels do not fit in one line, only the current
 * tab shows its own. Someone who has enlarged the text keeps them all, in two lines.
 */
export function TabBar({ state, navigation, insets, admin }: TabBarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const side = useDesk();
  const schoolName = useSchoolName();
  const current = state.routes[state.index]?.name;
  const unread = useUnreadCount(current);
  const tabs = TABS.filter(({ route }) => admin || route !== "manage");
  const stop = tabs.find(({ route }) => route === current) ?? TABS[0];

  const room = [width, i18n.language, tabs.length].join();
  const [tooSmall, setTooSmall] = useState<string>();
  const crowded = !side && tooSmall === room && fontScale <= 1;

  const list = (
    <View
      key={room}
      role="tablist"
      onLayout={({ nativeEvent: { layout } }) => !side && layout.height > 2 * theme.sizes.target && setTooSmall(room)}
      {...(side && { "aria-orientation": "vertical" })}
      {...arrowKeys({ choose: false })}
      style={side ? styles.column : [styles.line, crowded && styles.close]}
    >
      {tabs.map(({ route, label, icon }) => (
        <Tab
          key={route}
          label={t(`common.tabs.${label}`)}
          icon={icon}
          shape={side ? "row" : crowded && route !== current ? "icon" : "stack"}
          selected={route === current}
          isTabStop={route === stop.route}
          unread={route === "inbox" ? unread : 0}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
  const edges = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: side ? 0 : insets.right };
  return (
    <View role="navigation" aria-label={t("common.tabs.label")} style={[side ? styles.side : styles.foot, edges]}>
      {side ? (
        <ScrollView contentContainerStyle={styles.sideContent}>
          <Text variant="strong" ink="brand" style={styles.school}>
            {schoolName}
          </Text>
          {list}
        </ScrollView>
      ) : (
        list
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { borderTopWidth: theme.sizes.line, borderTopColor: theme.colors.card, backgroundColor: theme.colors.page },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.narrowPage,
    columnGap: theme.spacing.sm,
    padding: theme.spacing.xs,
  },
  close: { columnGap: theme.spacing.none },
  side: {
    minWidth: SIDE_WIDTH,
    borderRightWidth: theme.sizes.line,
    borderRightColor: theme.colors.card,
    backgroundColor: theme.colors.page,
  },
  sideContent: { padding: theme.spacing.md, gap: theme.spacing.md },
  school: { width: SIDE_WIDTH - 2 * theme.spacing.md, padding: theme.spacing.md },
  column: { gap: theme.spacing.xs },
});
