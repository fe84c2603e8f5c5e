import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "@/theme";
import { Button } from "./Button";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";
import { Text, type TextProps } from "./Text";

const DISC = 80;
const TEXT_WIDTH = 360;

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  heading?: TextProps["heading"];
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, heading, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size="huge" color={theme.colors.primary} />
      </View>
      <Column gap="sm" role="status" style={styles.words}>
        <Text variant="section" heading={heading} centered>
          {title}
        </Text>
        {!!message && (
          <Text ink="faint" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="quiet" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", paddingVertical: theme.spacing.xxl },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: theme.radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.selected,
  },
  words: { width: "100%", maxWidth: TEXT_WIDTH },
});
