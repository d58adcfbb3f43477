import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import type { ChartPoint } from "@/lib/charts/chart-point";
import { type ChartSeries, formatPoint } from "@/lib/charts/describe-chart";
import { findNearestPoint, getTimeRatio } from "@/lib/charts/time-axis";
import { getValueRatio, type ValueAxis } from "@/lib/charts/value-axis";

const DOT_SIZE = 14;

type ChartCursorProps = { series: ChartSeries; axis: ValueAxis; width: number; height: number };

/** Marks the latest point, or the point under the finger. Its state never redraws the line. */
export function ChartCursor({ series, axis, width, height }: ChartCursorProps) {
  const { colors } = useAppTheme();
  const { points } = series;
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint | null>(null);

  const pan = useMemo(() => {
    const selectPoint = ({ x }: { x: number }) =>
      setTouchedPoint(findNearestPoint(points, x / width));
    return (
      Gesture.Pan()
        .runOnJS(true)
        // A vertical drag scrolls the screen.
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onBegin(selectPoint)
        .onUpdate(selectPoint)
        .onFinalize(() => setTouchedPoint(null))
    );
  }, [points, width]);

  const point = touchedPoint ?? points[points.length - 1]!;
  const timeRatio = getTimeRatio(points, point.time);
  const x = timeRatio * width;
  const y = (1 - getValueRatio(axis, point.amount)) * height;

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchedPoint && (
          <View style={[styles.guide, { left: x, backgroundColor: colors.outline }]} />
        )}
        <View
          testID="chart-dot"
          style={[
            styles.dot,
            { left: x, top: y, backgroundColor: colors.chartLine, borderColor: colors.surface },
          ]}
        />
        {touchedPoint && <Tooltip point={touchedPoint} series={series} timeRatio={timeRatio} />}
      </View>
    </GestureDetector>
  );
}

type TooltipProps = { point: ChartPoint; series: ChartSeries; timeRatio: number };

/** Sits above the plot, clear of the finger. The two spacers keep it inside the plot's width. */
function Tooltip({ point, series, timeRatio }: TooltipProps) {
  const backgroundColor = useAppTheme().colors.inverseSurface;
  const localizer = useLocalizer();
  const { date, value } = formatPoint(point, series, localizer);
  const sales = point.salesCount && localizer.t("priceHistory.sales", { count: point.salesCount });

  return (
    <View style={styles.tooltipTrack}>
      <View style={{ flexGrow: timeRatio }} />
      <View testID="chart-tooltip" style={[styles.tooltip, { backgroundColor }]}>
        <Text variant="section" color="inverseOnSurface" maxFontSizeMultiplier={1.2} isCentered>
          {value}
        </Text>
        <Text variant="caption" color="inverseOnSurface" maxFontSizeMultiplier={1.2} isCentered>
          {sales ? `${date} · ${sales}` : date}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - timeRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: "absolute", top: -8, bottom: 0, width: 1, marginLeft: -0.5 },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
  tooltipTrack: {
    position: "absolute",
    bottom: "100%",
    left: -8,
    right: -8,
    flexDirection: "row",
    paddingBottom: 8,
  },
  tooltip: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 10 },
});
