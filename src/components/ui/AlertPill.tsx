import { use, useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { announce } from "@/platform/announce";
import { theme } from "@/theme";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { SurfaceContext } from "./surface";
import { Text } from "./Text";

const DISC = 32;
const ICONS = { info: "info-outline", success: "check", warning: "priority-high", danger: "close" } as const;

export type AlertPillProps = {
  message: string;
  detail?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Compact buttons under the text. */
  children?: ReactNode;
};

/** A live region: screen readers speak its message when it appears or changes. */
export function AlertPill({ message, detail, tone = "info", icon, children }: AlertPillProps): ReactElement {
  const surface = use(SurfaceContext) === "card" ? "page" : "card";
  const { fill, ink } = theme.tones[tone === "success" ? "primary" : tone];
  const urgent = tone === "danger";
  useEffect(() => announce(message), [message]);

  return (
    <SurfaceContext value={surface}>
      <Row top gap="md" style={[styles.pill, { backgroundColor: theme.surfaces[surface].fill }]}>
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon name={icon ?? ICONS[tone]} size="medium" color={ink} />
        </View>
        <Column gap="sm" grow style={styles.words}>
          <Column gap="xxs" role={urgent ? "alert" : "status"} aria-live={urgent ? "assertive" : "polite"}>
            <Text variant={detail ? "label" : "detail"}>{message}</Text>
            {!!detail && (
              <Text variant="detail" ink="secondary">
                {detail}
              </Text>
            )}
          </Column>
          {!!children && <Row wrap>{children}</Row>}
        </Column>
      </Row>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  pill: { padding: theme.spacing.sm, paddingRight: theme.spacing.lg, borderRadius: theme.radius.card },
  disc: { width: DISC, height: DISC, borderRadius: theme.radius.round, alignItems: "center", justifyContent: "center" },
  words: { paddingVertical: (DISC - theme.typography.detail.lineHeight) / 2 },
});
