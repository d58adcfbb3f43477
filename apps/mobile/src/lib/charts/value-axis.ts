import { getCurrencyExponent } from "@/lib/money/currencies";

import { type ChartPoint, findExtremes } from "./chart-point";

/** All values are in minor units. `ticks` run from `max` down to `min`, which always differ. */
export type ValueAxis = { min: number; max: number; ticks: number[] };

const STEP_MULTIPLIERS = [1, 2, 5, 10];
// A nearly flat series would otherwise fill the chart and look like a large move.
const MIN_RELATIVE_RANGE = 0.1;

function roundUpToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= value) ?? 10);
}

/** Ticks are round whole amounts, in at most `sectionCount + 1` sections. */
export function createValueAxis(
  points: ChartPoint[],
  currency: string,
  sectionCount: number,
): ValueAxis {
  const { low, high } = findExtremes(points);
  const padding = Math.max(0, high.amount * MIN_RELATIVE_RANGE - (high.amount - low.amount)) / 2;
  const bottom = low.amount - padding;
  const top = high.amount + padding;
  const majorUnit = 10 ** getCurrencyExponent(currency);
  const step = roundUpToStep(Math.max((top - bottom) / sectionCount, majorUnit));

  const min = Math.floor(bottom / step) * step;
  const max = Math.max(Math.ceil(top / step) * step, min + step);
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => max - index * step);
  return { min, max, ticks };
}

/** Returns 0 at the bottom of the axis and 1 at its top. */
export function getValueRatio({ min, max }: ValueAxis, amount: number): number {
  return (amount - min) / (max - min);
}
