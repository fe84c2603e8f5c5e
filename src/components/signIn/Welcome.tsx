import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { Card, Column, Text } from "@/components/ui";
import { theme } from "@/theme";

const MARK = 64;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card hero style={styles.card}>
      <Image aria-hidden source={require("../../../assets/mark.png")} style={styles.mark} />
      <Column gap="xs">
        <Text variant="section" ink="brand">
          {t("common.appName")}
        </Text>
        <Text ink="secondary">{t("signIn.promise")}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: theme.spacing.xl, gap: theme.spacing.xl },
  mark: { width: MARK, height: MARK },
});
