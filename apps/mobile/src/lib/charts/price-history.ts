import { z } from "zod";

import type { Valuation } from "@/lib/api/types";
import type { UnitsPerEuro } from "@/lib/money/money";

import { type ChartPoint, toChartPoints } from "./chart-point";

/** With fewer months than this, the card says "Limited data". */
export const MIN_TREND_POINT_COUNT = 3;

export const priceHistorySchema = z.object({
  fetchedAt: z.iso.datetime(),
  currency: z.string(),
  sourceNames: z.array(z.string()),
  // Month, median and sales count. Tuples take half the device storage that objects would.
  months: z.array(z.tuple([z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/), z.number(), z.number()])),
});

export type PriceHistory = z.infer<typeof priceHistorySchema>;

export function toPriceHistory(valuation: Valuation, fetchedAt: Date): PriceHistory {
  return {
    fetchedAt: fetchedAt.toISOString(),
    currency: valuation.currency,
    sourceNames: valuation.historySourceNames,
    months: valuation.history.map(({ month, median, count }) => [month, median, count]),
  };
}

/** Without an exchange rate for `displayCurrency`, the series keeps its own currency. */
export function getHistorySeries(
  { months, currency }: PriceHistory,
  displayCurrency: string,
  unitsPerEuro: UnitsPerEuro,
): { points: ChartPoint[]; currency: string } {
  const values = months.map(([date, amount, salesCount]) => ({
    date,
    amount,
    currency,
    salesCount,
  }));
  const points = toChartPoints(values, displayCurrency, unitsPerEuro);
  if (points.length > 0) return { points, currency: displayCurrency };
  return { points: toChartPoints(values, currency, unitsPerEuro), currency };
}
