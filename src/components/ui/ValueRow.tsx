import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "./Row";
import { Text } from "./Text";

export type ValueRowProps = { label: string; value?: string; children?: ReactNode };

export function ValueRow({ label, value, children }: ValueRowProps): ReactElement {
  return (
    <Row spread wrap>
      <Text variant="detail" ink="secondary">
        {label}
      </Text>
      <Row wrap style={styles.values}>
        {value !== undefined && <Text variant="label">{value}</Text>}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ values: { flexShrink: 1 } });
