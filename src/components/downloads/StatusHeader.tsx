import type { ReactElement } from "react";
import { Column, Row, Text, Thumbnail, type IconName } from "@/components/ui";
import type { Tone } from "@/theme";

export type StatusHeaderProps = { icon: IconName; tone?: Tone; headline: string; detail: string };

/** Only the headline is a live region: the detail changes too often to be spoken. */
export function StatusHeader({ icon, tone, headline, detail }: StatusHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Thumbnail icon={icon} tone={tone} />
      <Column gap="xxs" grow>
        <Text variant="strong" role="status" aria-live="polite">
          {headline}
        </Text>
        {!!detail && (
          <Text variant="detail" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
