import type { Localizer } from "@/lib/i18n/localizer";

import { MIN_RELIABLE_SALES_COUNT, type ValueEstimate } from "./value-estimate";

export type PriceDirection = "below" | "at" | "above";

type AskingPriceComparison = {
  /** The price's position relative to the reference. */
  direction: PriceDirection;
  /**
   * The whole percentage by which the price differs from the typical price, which is then the
   * reference. Null when that would overstate precision; the reference is then the whole range.
   */
  percentage: number | null;
};

function compareWithRange(amount: number, low: number, high: number): PriceDirection {
  if (amount < low) return "below";
  return amount > high ? "above" : "at";
}

/** `askingAmount` is in minor units of the estimate's currency. Returns null without a price. */
export function compareAskingPrice(
  askingAmount: number,
  { typical, low, high, salesCount }: ValueEstimate,
  isMatchReliable: boolean,
): AskingPriceComparison | null {
  if (!typical) return null;
  if (!isMatchReliable || salesCount < MIN_RELIABLE_SALES_COUNT) {
    return {
      direction: compareWithRange(askingAmount, low ?? typical, high ?? typical),
      percentage: null,
    };
  }
  const percentage = Math.round((Math.abs(askingAmount - typical) * 100) / typical);
  return {
    direction: percentage === 0 ? "at" : compareWithRange(askingAmount, typical, typical),
    percentage,
  };
}

export function describeComparison(
  { direction, percentage }: AskingPriceComparison,
  kind: ValueEstimate["kind"],
  { t, formatPercent }: Localizer,
): string {
  if (percentage === null) {
    return t(`askingPrice.${kind === "retail" ? "retail" : "range"}.${direction}`);
  }
  return t(`askingPrice.typical.${direction}`, { percent: formatPercent(percentage / 100) });
}
