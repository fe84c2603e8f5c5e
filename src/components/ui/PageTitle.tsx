import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text, type TextProps } from "./Text";

export type PageTitleProps = {
  title: string;
  overline?: string;
  modest?: boolean;
  actions?: ReactNode;
  headingRef?: TextProps["ref"];
};

export function PageTitle({ title, overline, modest, actions, headingRef }: PageTitleProps): ReactElement {
  return (
    <Row wrap spread>
      <Column gap="xxs" style={styles.words}>
        {!!overline && <Text ink="faint">{overline}</Text>}
        <Text ref={headingRef} variant={modest ? "cardTitle" : "pageTitle"} heading={1}>
          {title}
        </Text>
      </Column>
      {!!actions && <Row wrap>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
