import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { LOGO_HEIGHT, SchoolLogo } from "@/components/school/SchoolLogo";
import { Card, Column, Text } from "@/components/ui";
import { useSchool, useSchoolName } from "@/hooks/useSchool";
import { theme } from "@/theme";

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const logo = useSchool()?.logo;
  const name = useSchoolName();
  return (
    <Card hero style={styles.card}>
      {logo ? (
        <SchoolLogo logo={logo} />
      ) : (
        <Image aria-hidden source={require("../../../assets/mark.png")} style={styles.mark} />
      )}
      <Column gap="xs">
        <Text variant="section" ink="brand">
          {name}
        </Text>
        <Text ink="secondary">{t("signIn.promise")}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: theme.spacing.xl, gap: theme.spacing.xl },
  mark: { width: LOGO_HEIGHT, height: LOGO_HEIGHT },
});
