import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Text } from "@/components/ui";
import type { Area, Program } from "@/domain/schemas/catalog";
import { nameAreas } from "@/hooks/catalog/useAreas";
import { joinDetails } from "@/i18n/format";
import { ProgramBadges } from "./ProgramBadges";

export type ProgramCardProps = { program: Program; areas: Area[] | undefined };

export function ProgramCard({ program, areas }: ProgramCardProps): ReactElement {
  const subject = joinDetails(...nameAreas(areas, program.areaIds));
  return (
    <Card testID="program-card" style={styles.card} onPress={() => router.push(`/program/${program.id}`)}>
      <Column gap="xs">
        {!!subject && (
          <Text variant="label" ink="success">
            {subject}
          </Text>
        )}
        <Text variant="section">{program.title}</Text>
      </Column>
      <ProgramBadges program={program} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "space-between" } });
