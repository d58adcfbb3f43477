import { memo, useMemo } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { useAppTheme } from "@/hooks/use-app-theme";
import type { ChartPoint } from "@/lib/charts/chart-point";
import { downsamplePoints } from "@/lib/charts/downsample";
import { getTimeRatio } from "@/lib/charts/time-axis";
import { getValueRatio, type ValueAxis } from "@/lib/charts/value-axis";

// Space above the plot, so that a line along the top rule is not clipped.
const TOP_INSET = 10;

/** `points` holds at least two points. */
type AreaLineProps = { points: ChartPoint[]; axis: ValueAxis; width: number; height: number };

/** The only user of gifted-charts. It draws the line and its fill over the parent's whole area. */
export const AreaLine = memo(function AreaLine({ points, axis, width, height }: AreaLineProps) {
  const color = useAppTheme().colors.chartLine;

  // Values are pixel heights and each spacing is the time until the next point, because the
  // library's own scales space points by index and fail on a series of zeros.
  const data = useMemo(() => {
    const drawnPoints = downsamplePoints(points);
    const offsets = drawnPoints.map((point) => getTimeRatio(points, point.time) * width);
    return drawnPoints.map((point, index) => ({
      value: getValueRatio(axis, point.amount) * height,
      spacing: (offsets[index + 1] ?? width) - offsets[index]!,
    }));
  }, [points, axis, width, height]);

  return (
    // The library mirrors the line in a right-to-left layout, with no prop to prevent it.
    <View testID="area-line" style={[styles.line, I18nManager.isRTL && styles.mirrored]}>
      <LineChart
        areaChart
        data={data}
        width={width}
        height={height}
        maxValue={height}
        // The fill ends at `spacing` times the segment count, whatever each item's own spacing.
        spacing={width / (data.length - 1)}
        initialSpacing={0}
        endSpacing={0}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={TOP_INSET}
        hideDataPoints
        disableScroll
        thickness={2.25}
        color={color}
        startFillColor={color}
        endFillColor={color}
        startOpacity={0.3}
        endOpacity={0.02}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The library draws its baseline one point above its nominal height.
  line: { position: "absolute", top: 1 - TOP_INSET, left: 0, right: 0, pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
