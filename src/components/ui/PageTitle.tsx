import type { ReactElement, ReactNode } from "react";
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
    <Row>
      <Column gap="xxs" grow>
        {!!overline && <Text ink="faint">{overline}</Text>}
        <Text ref={headingRef} variant={modest ? "cardTitle" : "pageTitle"} heading={1}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}
