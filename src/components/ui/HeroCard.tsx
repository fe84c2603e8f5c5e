import type { ReactElement, ReactNode } from "react";
import { Card } from "./Card";
import { Column } from "./Column";
import { Text } from "./Text";

export type HeroCardProps = { overline?: string; title: string; detail?: string; children?: ReactNode };

export function HeroCard({ overline, title, detail, children }: HeroCardProps): ReactElement {
  return (
    <Card hero>
      <Column gap="xs">
        {!!overline && <Text variant="label">{overline}</Text>}
        <Text variant="cardTitle" ink="brand" heading={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
