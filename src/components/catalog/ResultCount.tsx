import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Row, Text } from "@/components/ui";
import { theme } from "@/theme";

export type ResultCountProps = { count: number | undefined; more: boolean; onReset?: () => void };

export function ResultCount({ count, more, onReset }: ResultCountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread wrap style={styles.row}>
      <Text variant="label" role="status" aria-live="polite">
        {count !== undefined && (more ? t("catalog.countSoFar", { shown: count }) : t("catalog.count", { count }))}
      </Text>
      {onReset && <Button compact variant="quiet" label={t("catalog.reset")} onPress={onReset} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: theme.sizes.target, marginBottom: -theme.spacing.xs } });
