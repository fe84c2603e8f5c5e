import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Card, Column, Row, Text, Thumbnail } from "@/components/ui";
import type { Area, Program } from "@/domain/schemas/catalog";
import type { Enrollment } from "@/domain/schemas/progress";
import { summaryOf } from "@/domain/summary";
import { iconOfAreas, nameAreas } from "@/hooks/catalog/useAreas";
import { joinDetails } from "@/i18n/format";
import { ProgramBadges } from "./ProgramBadges";

export type ProgramCardProps = {
  program: Program;
  areas: Area[] | undefined;
  /** Of her enrollment, if she is in the program. */
  status?: Enrollment["status"];
};

export function ProgramCard({ program, areas, status }: ProgramCardProps): ReactElement {
  const { t } = useTranslation();
  const { description, markdown, areaIds } = program;
  const subject = joinDetails(...nameAreas(areas, areaIds));
  const summary = useMemo(() => summaryOf(description, markdown), [description, markdown]);
  return (
    <Card testID="program-card" style={styles.card} onPress={() => router.push(`/program/${program.id}`)}>
      <Row top gap="md">
        <Thumbnail icon={iconOfAreas(areas, areaIds)} tone={status && "primary"} />
        <Column grow gap="xxs">
          {!!subject && (
            <Text variant="label" ink="success">
              {subject}
            </Text>
          )}
          <Text variant="section">{program.title}</Text>
        </Column>
      </Row>
      {!!summary && (
        <Text variant="detail" ink="secondary" style={styles.summary}>
          {summary}
        </Text>
      )}
      <ProgramBadges program={program}>
        {status && (
          <Badge
            tone="accent"
            icon="check"
            label={t(status === "completed" ? "program.status.completed" : "program.status.active")}
          />
        )}
      </ProgramBadges>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "space-between" }, summary: { flexGrow: 1 } });
