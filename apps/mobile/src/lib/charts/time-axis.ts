import { millisecondsInDay } from "date-fns/constants";

import type { DateStyle, Formatters } from "@/lib/i18n/formatters";

import type { ChartPoint } from "./chart-point";

// Every function here takes at least one point, oldest first.

export type DatePrecision = "day" | "month";

export const POINT_DATE_STYLES: Record<DatePrecision, DateStyle> = {
  day: "full",
  month: "monthYear",
};

// Over a longer span, a day and month would be ambiguous without the year.
const MAX_DAY_LABEL_SPAN_MS = 300 * millisecondsInDay;

function getTimeSpan(points: ChartPoint[]): { start: number; duration: number } {
  const start = points[0]!.time;
  return { start, duration: points[points.length - 1]!.time - start };
}

/** Returns 0 for the first point's time and 1 for the last's. A single point is centred. */
export function getTimeRatio(points: ChartPoint[], time: number): number {
  const { start, duration } = getTimeSpan(points);
  return duration === 0 ? 0.5 : (time - start) / duration;
}

export function findNearestPoint(points: ChartPoint[], timeRatio: number): ChartPoint {
  const { start, duration } = getTimeSpan(points);
  const time = start + timeRatio * duration;
  return points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time) ? point : nearest,
  );
}

/** Returns the labels of the axis's start, middle and end, without repeats. */
export function getTimeLabels(
  points: ChartPoint[],
  precision: DatePrecision,
  formatDate: Formatters["formatDate"],
): string[] {
  const { start, duration } = getTimeSpan(points);
  const style = precision === "day" && duration < MAX_DAY_LABEL_SPAN_MS ? "dayMonth" : "monthYear";
  // Months differ in length: the midpoint of 1 January and 1 March would otherwise be in January.
  const middle = start + duration / 2 + (precision === "month" ? 2 * millisecondsInDay : 0);
  const times = [start, middle, start + duration];
  return [...new Set(times.map((time) => formatDate(new Date(time), style)))];
}
