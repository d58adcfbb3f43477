import { startOfDay, subMonths } from "date-fns";

import type { ChartPoint } from "./chart-point";

export const TIME_RANGES = ["oneMonth", "sixMonths", "oneYear", "all"] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export const MIN_LINE_POINT_COUNT = 2;

const MONTH_COUNTS = { oneMonth: 1, sixMonths: 6, oneYear: 12 };

export function selectPointsInRange(points: ChartPoint[], range: TimeRange, now: Date) {
  if (range === "all") return points;
  const startTime = startOfDay(subMonths(now, MONTH_COUNTS[range])).getTime();
  return points.filter((point) => point.time >= startTime);
}

/** Six months, unless only older points make a line. */
export function getDefaultRange(points: ChartPoint[], now: Date): TimeRange {
  const recentCount = selectPointsInRange(points, "sixMonths", now).length;
  return recentCount < MIN_LINE_POINT_COUNT && points.length > recentCount ? "all" : "sixMonths";
}
