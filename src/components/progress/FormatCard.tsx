import { lazy, Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Column, Row, Text } from "@/components/ui";
import { lessonTypeSchema } from "@/domain/schemas/catalog";
import type { Course } from "@/offline/sync";

const CHART_HEIGHT = 112;

// The figures below say the same, so a chart that cannot be fetched is only left out.
const FormatChart = lazy(() => import("./FormatChart").catch(() => ({ default: () => <View /> })));

export type FormatCardProps = { courses: Course[] };

export function FormatCard({ courses }: FormatCardProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const lessons = courses.flatMap((course) => course.lessons);
  const bars = lessonTypeSchema.options.map((type) => {
    const ofType = lessons.filter((lesson) => lesson.type === type);
    const done = ofType.filter((lesson) => lesson.state === "completed").length;
    const value = t("progress.share", { done, total: ofType.length });
    return { label: t(`common.lessonTypes.${type}`), done, left: ofType.length - done, value };
  });
  const figures = bars.map(({ label, value }) => t("common.labelled", { label, value })).join(", ");

  return (
    <Card>
      <Text variant="section" heading={2}>
        {t("progress.byFormat")}
      </Text>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Suspense>
            <FormatChart
              bars={bars}
              description={t("progress.chart", { figures })}
              width={width}
              height={CHART_HEIGHT}
            />
          </Suspense>
        )}
      </View>
      <Row top gap="none">
        {bars.map(({ label, value }) => (
          <Column key={label} gap="none" grow>
            <Text variant="label" centered>
              {value}
            </Text>
            <Text variant="caption" ink="secondary" centered>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
