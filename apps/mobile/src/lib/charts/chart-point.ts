import { convertMoney, type Money, type UnitsPerEuro } from "@/lib/money/money";

/** `time` is the local midnight in epoch milliseconds, and `amount` is in minor units. */
export type ChartPoint = { time: number; amount: number; salesCount?: number };

/** `date` is YYYY-MM-DD or YYYY-MM. */
type DatedMoney = Money & { date: string; salesCount?: number };

/** Returns the points oldest first. A value without an exchange rate is left out. */
export function toChartPoints(
  values: DatedMoney[],
  currency: string,
  unitsPerEuro: UnitsPerEuro,
): ChartPoint[] {
  return values
    .flatMap((value) => {
      const money = convertMoney(value, currency, unitsPerEuro);
      if (!money) return [];
      // Faster than parseISO, which matters for years of daily points.
      const [year, month, day = 1] = value.date.split("-").map(Number);
      const time = new Date(year!, month! - 1, day).getTime();
      return { time, amount: money.amount, salesCount: value.salesCount };
    })
    .sort((left, right) => left.time - right.time);
}

/** `points` must not be empty. */
export function findExtremes(points: ChartPoint[]): { low: ChartPoint; high: ChartPoint } {
  return {
    low: points.reduce((low, point) => (point.amount < low.amount ? point : low)),
    high: points.reduce((high, point) => (point.amount > high.amount ? point : high)),
  };
}
