import type { ReactElement } from "react";
import { Column, Text } from "@/components/ui";

export type LessonTextProps = { text: string | undefined };

/** One element for each paragraph, so that a screen reader can step through a long text. */
export function LessonText({ text }: LessonTextProps): ReactElement | null {
  if (!text) return null;
  return (
    <Column>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}
