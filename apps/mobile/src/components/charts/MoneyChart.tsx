import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { type ChartSeries, describeChart } from "@/lib/charts/describe-chart";
import { getTimeLabels } from "@/lib/charts/time-axis";
import { createValueAxis } from "@/lib/charts/value-axis";
import { LEFT_TO_RIGHT } from "@/lib/theme/theme";

import { AreaLine } from "./AreaLine";
import { ChartCursor } from "./ChartCursor";

const MIN_SECTION_HEIGHT = 36;
const LABEL_HEIGHT = 24;
const MAX_LABEL_SCALE = 1.3;

/** `height` is that of the plot. Keep `points` referentially stable, or the line is redrawn. */
type MoneyChartProps = ChartSeries & { height: number };

/** Money over time. It runs left to right in every language. */
export function MoneyChart({ points, currency, precision, height }: MoneyChartProps) {
  const { colors } = useAppTheme();
  const localizer = useLocalizer();
  const series = { points, currency, precision };
  const [width, setWidth] = useState(0);
  const axis = useMemo(
    () => createValueAxis(points, currency, Math.max(2, Math.floor(height / MIN_SECTION_HEIGHT))),
    [points, currency, height],
  );
  const timeLabels = getTimeLabels(points, precision, localizer.formatDate);

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(series, localizer)}
      style={[styles.chart, LEFT_TO_RIGHT]}
    >
      <View style={styles.plotColumn}>
        <View
          testID="chart-plot"
          style={[styles.plot, { height }]}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {axis.ticks.map((tick) => (
            <View key={tick} style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
          ))}
          {width > 0 && points.length > 1 && (
            <AreaLine points={points} axis={axis} width={width} height={height} />
          )}
          {width > 0 && <ChartCursor series={series} axis={axis} width={width} height={height} />}
        </View>
        <View style={[styles.timeLabels, timeLabels.length === 1 && styles.centered]}>
          {timeLabels.map((label) => (
            <Text
              key={label}
              variant="caption"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              isCentered
              style={styles.timeLabel}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      <View style={[styles.valueLabels, { height: height + LABEL_HEIGHT }]}>
        {axis.ticks.map((amount) => (
          <View key={amount} style={styles.valueLabel}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {localizer.formatMoney({ amount, currency })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 12 },
  plotColumn: { flex: 1, gap: 8, paddingTop: LABEL_HEIGHT / 2 },
  plot: { justifyContent: "space-between" },
  rule: { height: 1 },
  timeLabels: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  timeLabel: { flexShrink: 1 },
  centered: { justifyContent: "center" },
  valueLabels: { alignItems: "flex-end", justifyContent: "space-between" },
  valueLabel: { height: LABEL_HEIGHT, justifyContent: "center" },
});
