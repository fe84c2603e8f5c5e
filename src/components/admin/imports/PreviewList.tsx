import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Section, Text } from "@/components/ui";

const AT_FIRST = 20;
const AT_A_TIME = 200;

export type PreviewListProps<Item> = {
  title: string;
  items: Item[];
  /** Leaves out the count, for a list that is only a sample. */
  sample?: boolean;
  describe(item: Item): { name: string; detail: string };
};

/** What an import takes or skips. There may be thousands, so it shows the first and offers more. */
export function PreviewList<Item>({ title, items, sample, describe }: PreviewListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Section level={3} title={title} count={sample ? undefined : items.length}>
      <Card>
        {items
          .slice(0, shown)
          .map(describe)
          .map(({ name, detail }, index) => (
            <Column key={index} gap="xxs">
              <Text variant="label">{name}</Text>
              {!!detail && (
                <Text variant="detail" ink="secondary">
                  {detail}
                </Text>
              )}
            </Column>
          ))}
        {shown < items.length && (
          <Button
            compact
            variant="quiet"
            label={t("imports.showMore")}
            aria-label={t("common.labelled", { label: t("imports.showMore"), value: title })}
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
      </Card>
    </Section>
  );
}
