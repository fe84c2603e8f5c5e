import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Chip, Column, Row, Text } from "@/components/ui";
import { nameAreas, useAreas } from "@/hooks/catalog/useAreas";
import { useProfile } from "@/hooks/useProfile";
import { joinDetails } from "@/i18n/format";

export function GoalsCard(): ReactElement {
  const { t } = useTranslation();
  const { goals, level, areaIds } = useProfile().profile;
  const { data: areas } = useAreas();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="section" heading={2}>
          {t("home.goals")}
        </Text>
        <Text variant="detail" ink="secondary">
          {joinDetails(t(`common.levels.${level}`), ...nameAreas(areas, areaIds))}
        </Text>
      </Column>
      {goals.length === 0 ? (
        <Text variant="detail" ink="faint">
          {t("home.noGoals")}
        </Text>
      ) : (
        <Row wrap gap="xs">
          {goals.map((goal, index) => (
            <Chip
              key={index}
              icon="search"
              label={goal}
              onPress={() => router.navigate({ pathname: "/catalog", params: { q: goal } })}
            />
          ))}
        </Row>
      )}
      <Button variant="quiet" label={t("home.editGoals")} onPress={() => router.push("/onboarding")} />
    </Card>
  );
}
