import type { ReactElement } from "react";
import { Column, Row, Text, Thumbnail, type IconName } from "@/components/ui";
import type { Tone } from "@/theme";

export type StatusHeaderProps = { icon: IconName; tone?: Tone; headline: string; facts: string };

/** Only the headline is a live region: the facts change too often to be spoken. */
export function StatusHeader({ icon, tone, headline, facts }: StatusHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Thumbnail icon={icon} tone={tone} />
      <Column gap="xxs" grow>
        <Text variant="strong" role="status" aria-live="polite">
          {headline}
        </Text>
        {!!facts && (
          <Text variant="detail" ink="secondary">
            {facts}
          </Text>
        )}
      </Column>
    </Row>
  );
}
