import type { ReactElement, ReactNode } from "react";
import { Badge } from "./Badge";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

export type SectionProps = { title: string; count?: number; level?: 2 | 3; action?: ReactNode; children?: ReactNode };

/** A heading, with what belongs under it. */
export function Section({ title, count, level = 2, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row spread wrap>
        <Row>
          <Text variant={level === 2 ? "section" : "strong"} heading={level}>
            {title}
          </Text>
          {count !== undefined && <Badge label={String(count)} />}
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}
