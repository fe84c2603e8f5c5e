import type { ReactElement, ReactNode } from "react";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

export type PageTitleProps = { title: string; overline?: string; modest?: boolean; actions?: ReactNode };

export function PageTitle({ title, overline, modest, actions }: PageTitleProps): ReactElement {
  return (
    <Row>
      <Column gap="xxs" grow>
        {!!overline && <Text ink="faint">{overline}</Text>}
        <Text variant={modest ? "cardTitle" : "pageTitle"} heading={1}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}
