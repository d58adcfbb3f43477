import type { Localizer } from "@/lib/i18n/localizer";

import { type ChartPoint, findExtremes } from "./chart-point";
import { type DatePrecision, POINT_DATE_STYLES } from "./time-axis";

/** `points` holds at least one point, oldest first, with amounts in `currency`. */
export type ChartSeries = { points: ChartPoint[]; currency: string; precision: DatePrecision };

export function formatPoint(
  { time, amount }: ChartPoint,
  { currency, precision }: ChartSeries,
  { formatDate, formatMoney }: Localizer,
): { date: string; value: string } {
  return {
    date: formatDate(new Date(time), POINT_DATE_STYLES[precision]),
    value: formatMoney({ amount, currency }),
  };
}

/** Returns the text that a screen reader speaks instead of the chart. */
export function describeChart(series: ChartSeries, localizer: Localizer): string {
  const { points } = series;
  const first = formatPoint(points[0]!, series, localizer);
  if (points.length === 1) return localizer.t("chart.singlePointSummary", first);

  const last = formatPoint(points[points.length - 1]!, series, localizer);
  const { low, high } = findExtremes(points);
  return localizer.t("chart.summary", {
    firstDate: first.date,
    firstValue: first.value,
    lastDate: last.date,
    lastValue: last.value,
    low: formatPoint(low, series, localizer).value,
    high: formatPoint(high, series, localizer).value,
  });
}
