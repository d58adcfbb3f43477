import { MIN_RELIABLE_SALES_COUNT, type ValueEstimate } from "./value-estimate";

export type AskingPriceComparison = {
  /** Relative to the range of the sales, or to the retail price. */
  position: "below" | "within" | "above";
  /** The difference from the typical price, such as -0.16. Null when it would overstate precision. */
  differenceRatio: number | null;
};

/** `askingAmount` is in minor units of `estimate.currency`. Returns null without a price. */
export function compareAskingPrice(
  askingAmount: number,
  { typical, low, high, salesCount }: ValueEstimate,
  isMatchReliable: boolean,
): AskingPriceComparison | null {
  if (!typical) return null;
  const isPrecise = isMatchReliable && salesCount >= MIN_RELIABLE_SALES_COUNT;
  const differenceRatio = isPrecise ? (askingAmount - typical) / typical : null;
  if (askingAmount < (low ?? typical)) return { position: "below", differenceRatio };
  if (askingAmount > (high ?? typical)) return { position: "above", differenceRatio };
  return { position: "within", differenceRatio };
}
