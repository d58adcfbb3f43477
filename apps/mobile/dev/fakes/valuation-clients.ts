import { format, subMonths } from "date-fns";

import { ApiError } from "@/lib/api/api-error";
import type { PricePoint, Sale, Valuation } from "@/lib/api/types";
import { waitForDelay } from "@/lib/async/delay";
import { DISPLAY_CURRENCIES } from "@/lib/money/currencies";
import { convertMoney, type UnitsPerEuro } from "@/lib/money/money";
import type { ValuationClient } from "@/services/valuation-client";

const SOURCE_NAME = "Sample data";
const SLOW_RESPONSE_MS = 8000;
/** In pounds, newest first: the median is 220, the low 170 and the high 290. */
const TWELVE_HAMMER_PRICES = [230, 225, 290, 220, 240, 250, 220, 205, 210, 195, 180, 170];

export const FAKE_UNITS_PER_EURO: UnitsPerEuro = {
  ...Object.fromEntries(DISPLAY_CURRENCIES.map((currency) => [currency, 10])),
  EUR: 1,
  GBP: 0.8,
  JPY: 160,
  USD: 1.2,
};

function formatPastDate(monthsAgo: number, pattern = "yyyy-MM-dd"): string {
  return format(subMonths(new Date(), monthsAgo), pattern);
}

export function createSale(hammer: number, monthsAgo = 1): Sale {
  return {
    soldAt: formatPastDate(monthsAgo),
    hammer,
    auctionHouse: SOURCE_NAME,
    url: `https://example.com/lots/${monthsAgo}`,
  };
}

/** Defaults to 12 monthly sales in GBP. Unless overridden, `history` has one point per sale. */
export function createValuation(overrides: Partial<Valuation> = {}): Valuation {
  const sales =
    overrides.sales ??
    TWELVE_HAMMER_PRICES.map((pounds, index) => createSale(pounds * 100, index + 1));
  const history: PricePoint[] = sales
    .map((sale) => ({ month: sale.soldAt.slice(0, 7), median: sale.hammer, count: 1 }))
    .reverse();
  return {
    sales,
    history,
    historySourceNames: (overrides.history ?? history).length > 0 ? [SOURCE_NAME] : [],
    retail: null,
    retailSource: overrides.retail
      ? { name: SOURCE_NAME, market: "CA-BC", date: formatPastDate(1), includesTax: true }
      : null,
    listingsUrl: sales.length > 0 ? "https://example.com/listings" : null,
    currency: "GBP",
    volumeMl: 700,
    exchangeRates: { date: formatPastDate(0), unitsPerEuro: FAKE_UNITS_PER_EURO },
    ...overrides,
  };
}

function convertValuation(valuation: Valuation, currency: string): Valuation {
  function convertAmount(amount: number): number {
    const money = { amount, currency: valuation.currency };
    return Math.round(convertMoney(money, currency, FAKE_UNITS_PER_EURO)!.amount);
  }
  return {
    ...valuation,
    currency,
    sales: valuation.sales.map((sale) => ({ ...sale, hammer: convertAmount(sale.hammer) })),
    history: valuation.history.map((point) => ({ ...point, median: convertAmount(point.median) })),
    retail: valuation.retail && convertAmount(valuation.retail),
  };
}

/** Answers every request with `createValuation(overrides)` in the requested currency. */
export function createFakeValuationClient(
  overrides: Partial<Valuation> = {},
  delayMs = 0,
): ValuationClient {
  return {
    getValuation: async (_catalogId, currency, signal) => {
      if (delayMs > 0) await waitForDelay(delayMs, signal);
      return convertValuation(createValuation(overrides), currency);
    },
  };
}

function createFailingValuationClient(error: ApiError): ValuationClient {
  return { getValuation: () => Promise.reject(error) };
}

export const FAKE_VALUATION_CLIENTS = {
  "12 sales": createFakeValuationClient(),
  "1 sale": createFakeValuationClient({ sales: [createSale(22_000, 2)] }),
  "retail only": createFakeValuationClient({ sales: [], retail: 6800 }),
  "5-year-old sales": createFakeValuationClient({
    sales: [createSale(9500, 60), createSale(9000, 61), createSale(8500, 62)],
  }),
  "no price": createFakeValuationClient({ sales: [] }),
  slow: createFakeValuationClient({}, SLOW_RESPONSE_MS),
  failure: createFailingValuationClient(new ApiError("server")),
  timeout: createFailingValuationClient(new ApiError("timeout")),
  "rate limited": createFailingValuationClient(new ApiError("rate-limited", 30)),
  "not found": createFailingValuationClient(new ApiError("not-found")),
};
