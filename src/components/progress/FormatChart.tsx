import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { theme } from "@/theme";

const { colors } = theme;

/** The room that the library keeps for its own labels. Taking it back lines the bars up with the text below. */
const INSET = { top: 18, right: 14, bottom: 34, left: 10 };

const LOOK = {
  background: colors.clear,
  plotBackground: colors.clear,
  axis: colors.track,
  series: [colors.primary, colors.track],
};

export type FormatBar = { label: string; done: number; left: number };
export type FormatChartProps = { bars: FormatBar[]; description: string; width: number; height: number };

export default function FormatChart({ bars, description, width, height }: FormatChartProps): ReactElement {
  return (
    <View style={styles.plot}>
      <BarChart
        data={bars}
        xKey="label"
        yKeys={["done", "left"]}
        mode="stacked"
        width={width + INSET.left + INSET.right}
        height={height + INSET.top + INSET.bottom}
        theme={LOOK}
        barRadius={theme.radius.mark}
        barWidthRatio={0.8}
        legend={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        formatXLabel={() => ""}
        formatYLabel={() => ""}
        showHorizontalGridLines={false}
        accessibilityLabel={description}
      />
    </View>
  );
}

const styles = StyleSheet.create({ plot: { position: "absolute", top: -INSET.top, left: -INSET.left } });
