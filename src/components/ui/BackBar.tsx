import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { theme } from "@/theme";
import { Button } from "./Button";
import { Row } from "./Row";
import { Text, type TextProps } from "./Text";

export type BackBarProps = { title?: string; onBack: () => void; actions?: ReactNode; headingRef?: TextProps["ref"] };

export function BackBar({ title, onBack, actions, headingRef }: BackBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <Button iconOnly variant="plain" icon="arrow-back" label={t("common.back")} onPress={onBack} />
      <View style={styles.title}>
        {!!title && (
          <Text ref={headingRef} variant="strong" heading={1} centered>
            {title}
          </Text>
        )}
      </View>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: theme.spacing.xs, paddingRight: theme.spacing.lg },
  title: { flex: 1 },
  // As wide as the back button's side, so that the title stays centred.
  actions: { minWidth: theme.sizes.target - theme.spacing.md, justifyContent: "flex-end" },
});
