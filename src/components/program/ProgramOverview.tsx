import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Icon, Row, Section, Text } from "@/components/ui";
import { Markdown } from "@/components/ui/Markdown";
import type { Program } from "@/domain/schemas/catalog";

export type ProgramOverviewProps = { program: Program };

export function ProgramOverview({ program }: ProgramOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Markdown text={program.description} plain={!program.markdown} ink="secondary" />
      {program.outcomes.length > 0 && (
        <Section title={t("program.outcomes")}>
          <Column gap="sm" role="list">
            {program.outcomes.map((outcome, index) => (
              <Row key={index} top role="listitem">
                <Icon name="check" />
                <Text>{outcome}</Text>
              </Row>
            ))}
          </Column>
        </Section>
      )}
    </Column>
  );
}
