import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { useUnreadCount } from "@/hooks/notifications/useInbox";
import { arrowKeys, tabStop } from "@/platform/arrowKeys";
import { theme } from "@/theme";

const PILL = { width: theme.sizes.target, height: 28 };
const UNREAD_ID = "unread-count";
const MOST_SHOWN = 99;

const TABS = [
  { route: "index", label: "home", icon: "home" },
  { route: "catalog", label: "catalog", icon: "school" },
  { route: "my-progress", label: "progress", icon: "insights" },
  { route: "discussions", label: "forums", icon: "forum" },
  { route: "inbox", label: "notifications", icon: "notifications" },
  { route: "manage", label: "admin", icon: "tune" },
] as const;

export type TabBarProps = Pick<BottomTabBarProps, "state" | "navigation" | "insets"> & { admin: boolean };

/** Each tab is as wide as its label needs, and with very large text the bar wraps, so no label is ever clipped. */
export function TabBar({ state, navigation, insets, admin }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const current = state.routes[state.index]?.name;
  const unread = useUnreadCount(current);
  const unreadText = t("notifications.unreadCount", { count: unread });
  // A description, so that the tab keeps its name.
  const described = { accessibilityHint: unreadText, "aria-describedby": UNREAD_ID };
  const tabs = TABS.filter(({ route }) => admin || route !== "manage");
  const stop = tabs.find(({ route }) => route === current) ?? TABS[0];
  const edges = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" aria-label={t("common.tabs.label")} style={[styles.bar, edges]}>
      <View role="tablist" {...arrowKeys({ choose: false })} style={styles.tabs}>
        {tabs.map(({ route, label, icon }) => {
          const selected = route === current;
          const ink = selected ? "brand" : "faint";
          const counted = route === "inbox" && unread > 0;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={t(`common.tabs.${label}`)}
              {...(counted && described)}
              aria-selected={selected}
              {...tabStop(route === stop.route)}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon name={icon} ink={ink} />
                {counted && (
                  <View aria-hidden id={UNREAD_ID} aria-label={unreadText} style={styles.count}>
                    <Text variant="tag" style={styles.digits}>
                      {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="tag" ink={ink}>
                {t(`common.tabs.${label}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: theme.sizes.line, borderTopColor: theme.colors.card, backgroundColor: theme.colors.page },
  tabs: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.narrowPage,
    columnGap: theme.spacing.xxs,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xxs,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: theme.spacing.xxs,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.field,
  },
  pill: { ...PILL, alignItems: "center", justifyContent: "center", borderRadius: theme.radius.control },
  count: {
    position: "absolute",
    top: -theme.spacing.xs,
    left: "55%",
    minWidth: theme.typography.tag.lineHeight,
    alignItems: "center",
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.tones.danger.fill,
  },
  digits: { flexShrink: 0, color: theme.tones.danger.ink },
  selected: { backgroundColor: theme.colors.accent },
});
