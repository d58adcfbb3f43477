import { subMonths } from "date-fns";

import type { RetailSource, Sale, Valuation } from "@/lib/api/types";
import { formatLocalDate } from "@/lib/dates/local-date";

export const WINDOW_MONTHS = 24;
/** An estimate from fewer sales is thin. */
export const MIN_RELIABLE_SALES_COUNT = 3;

/** What a value card shows. A stored ValueSnapshot adds its ids to these fields. */
export type ValueEstimate = {
  takenAt: string;
  kind: "auction" | "retail" | "none";
  typical: number | null;
  low: number | null;
  high: number | null;
  salesCount: number;
  currency: string;
  windowMonths: number;
  listingsUrl: string | null;
  /** The auction houses or the price list behind `typical`. */
  sourceNames: string[];
  retailSource: RetailSource | null;
  latestSale: Sale | null;
  volumeMl: number;
};

/** Keeps the server's order, newest first. A sale exactly WINDOW_MONTHS old is included. */
export function selectRecentSales(sales: Sale[], now: Date): Sale[] {
  const firstDate = formatLocalDate(subMonths(now, WINDOW_MONTHS));
  return sales.filter((sale) => sale.soldAt >= firstDate);
}

function computeMedian(sortedAmounts: number[]): number {
  const lower = sortedAmounts[Math.ceil(sortedAmounts.length / 2) - 1]!;
  const upper = sortedAmounts[Math.floor(sortedAmounts.length / 2)]!;
  return Math.round((lower + upper) / 2);
}

export function estimateValue(valuation: Valuation, now: Date): ValueEstimate {
  const unpriced: ValueEstimate = {
    takenAt: now.toISOString(),
    kind: "none",
    typical: null,
    low: null,
    high: null,
    salesCount: 0,
    currency: valuation.currency,
    windowMonths: WINDOW_MONTHS,
    listingsUrl: valuation.listingsUrl,
    sourceNames: [],
    retailSource: null,
    latestSale: null,
    volumeMl: valuation.volumeMl,
  };

  const sales = selectRecentSales(valuation.sales, now);
  if (sales.length > 0) {
    const amounts = sales.map((sale) => sale.hammer).sort((left, right) => left - right);
    return {
      ...unpriced,
      kind: "auction",
      typical: computeMedian(amounts),
      low: amounts[0]!,
      high: amounts[amounts.length - 1]!,
      salesCount: sales.length,
      sourceNames: [...new Set(sales.map((sale) => sale.auctionHouse))],
      latestSale: sales[0]!,
    };
  }

  if (valuation.retail === null) return unpriced;
  return {
    ...unpriced,
    kind: "retail",
    typical: valuation.retail,
    sourceNames: valuation.retailSource ? [valuation.retailSource.name] : [],
    retailSource: valuation.retailSource,
  };
}
