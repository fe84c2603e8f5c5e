import type { ReactElement } from "react";
import { BarChart } from "react-native-chart-kit/v2";
import { theme } from "@/theme";

const { colors, typography } = theme;

const LOOK = {
  background: colors.card,
  plotBackground: colors.card,
  axis: colors.track,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.primary, colors.track],
  typography: { fontFamily: typography.caption.fontFamily, axisLabelSize: typography.caption.fontSize },
};

export type FormatBar = { label: string; done: number; left: number };
export type FormatChartProps = { bars: FormatBar[]; description: string; width: number; height: number };

export default function FormatChart({ bars, description, width, height }: FormatChartProps): ReactElement {
  return (
    <BarChart
      data={bars}
      xKey="label"
      yKeys={["done", "left"]}
      mode="stacked"
      width={width}
      height={height}
      theme={LOOK}
      barRadius={theme.radius.mark}
      barWidthRatio={0.7}
      labelStrategy="show"
      legend={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      accessibilityLabel={description}
    />
  );
}
