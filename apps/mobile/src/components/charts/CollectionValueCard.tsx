import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useValuePoints } from "@/hooks/use-collection";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { toChartPoints } from "@/lib/charts/chart-point";
import {
  getDefaultRange,
  MIN_LINE_POINT_COUNT,
  selectPointsInRange,
  TIME_RANGES,
  type TimeRange,
} from "@/lib/charts/time-range";

import { ChartPlaceholder } from "./ChartPlaceholder";
import { MoneyChart } from "./MoneyChart";

const CHART_HEIGHT = 184;

export function CollectionValueCard() {
  const { t } = useLocalizer();
  const valuePoints = useValuePoints();
  const currency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  const [now] = useState(() => new Date());
  const [selectedRange, setSelectedRange] = useState<TimeRange | null>(null);

  const allPoints = useMemo(() => {
    const values = valuePoints.map((point) => ({ ...point, amount: point.total }));
    return toChartPoints(values, currency, unitsPerEuro);
  }, [valuePoints, currency, unitsPerEuro]);
  const range = selectedRange ?? getDefaultRange(allPoints, now);
  const points = useMemo(() => selectPointsInRange(allPoints, range, now), [allPoints, range, now]);
  const hasHistory = allPoints.length >= MIN_LINE_POINT_COUNT;

  return (
    <Card style={styles.card}>
      <View style={styles.chartArea}>
        {points.length >= MIN_LINE_POINT_COUNT ? (
          <MoneyChart points={points} currency={currency} precision="day" height={CHART_HEIGHT} />
        ) : (
          <ChartPlaceholder
            icon="chart-line"
            title={t("collectionValue.tooFewPoints")}
            message={t(
              hasHistory ? "collectionValue.tooFewInRangeHint" : "collectionValue.tooFewPointsHint",
            )}
          />
        )}
      </View>
      {hasHistory && (
        <SegmentedControl
          label={t("collectionValue.range")}
          options={TIME_RANGES.map((value) => ({ value, label: t(`collectionValue.${value}`) }))}
          value={range}
          onChange={setSelectedRange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  // The range control stays in position when a range has no line.
  chartArea: { minHeight: CHART_HEIGHT + 37 },
});
