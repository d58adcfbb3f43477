import { formatLocalDate } from "@/lib/dates/local-date";
import type { UnitsPerEuro } from "@/lib/money/money";

import type { BottleRecord, CollectionValuePoint } from "./bottle";
import { computeCollectionTotal, getSnapshotValue } from "./collection-total";

/** Returns null when an exchange rate is missing, since the total would chart as a false drop. */
export function createValuePoint(
  records: BottleRecord[],
  currency: string,
  unitsPerEuro: UnitsPerEuro,
  now: Date,
): CollectionValuePoint | null {
  const { total, lines } = computeCollectionTotal(records, currency, unitsPerEuro);
  if (lines.some(({ record, unitValue }) => !unitValue && getSnapshotValue(record))) return null;
  return { date: formatLocalDate(now), total: total.amount, currency };
}

/** Replaces the element of `points` that has the date of `point`, and adds none. */
export function replaceValuePoint(
  points: CollectionValuePoint[],
  point: CollectionValuePoint,
): CollectionValuePoint[] {
  return points.map((recorded) => (recorded.date === point.date ? point : recorded));
}
