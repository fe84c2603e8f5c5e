import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Tappable, Text, type IconName } from "@/components/ui";
import { tabStop } from "@/platform/arrowKeys";
import { theme } from "@/theme";

const PILL = { width: theme.sizes.target, height: 28 };
const UNREAD_ID = "unread-count";
const MOST_SHOWN = 99;

export type TabProps = {
  label: string;
  icon: IconName;
  /** The label stands beside the icon, below it, or only in the tab's name. */
  shape: "row" | "stack" | "icon";
  selected: boolean;
  isTabStop: boolean;
  unread: number;
  onPress: () => void;
};

export function Tab({ label, icon, shape, selected, isTabStop, unread, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const unreadText = t("notifications.unreadCount", { count: unread });
  // A description, so that the tab keeps its name.
  const described = { accessibilityHint: unreadText, "aria-describedby": UNREAD_ID };
  const row = shape === "row";
  const ink = selected ? "brand" : row ? "secondary" : "faint";
  return (
    <Tappable
      role="tab"
      aria-label={label}
      {...(unread > 0 && described)}
      aria-selected={selected}
      {...tabStop(isTabStop)}
      style={row ? [styles.row, selected && styles.selected] : styles.stack}
      onPress={onPress}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} ink={ink} />
        {unread > 0 && (
          <View aria-hidden id={UNREAD_ID} aria-label={unreadText} style={styles.count}>
            <Text variant="tag" style={styles.digits}>
              {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
            </Text>
          </View>
        )}
      </View>
      {shape !== "icon" && (
        <Text variant={row ? "strong" : "tag"} ink={ink}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexGrow: 1,
    alignItems: "center",
    gap: theme.spacing.xxs,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.field,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.xs,
    minHeight: theme.sizes.control,
    paddingRight: theme.spacing.md,
    borderRadius: theme.radius.control,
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
