import { createSale, createValuation } from "@dev/fakes/valuation-clients";
import { format, subDays } from "date-fns";
import * as fc from "fast-check";

import { estimateValue } from "@/lib/valuation/value-estimate";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const NOW = new Date(2027, 0, 10, 12);
// The 24 months before NOW.
const WINDOW_DAYS = 730;

function createDatedSale(hammer, soldAt = "2026-12-01", auctionHouse = "House A") {
  return { ...createSale(hammer), soldAt, auctionHouse };
}

function estimateSales(sales, overrides = {}, now = NOW) {
  return estimateValue(createValuation({ sales, ...overrides }), now);
}

function createSalesArbitrary(minDaysAgo, maxDaysAgo) {
  const saleArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 1e11 }), fc.integer({ min: minDaysAgo, max: maxDaysAgo }))
    .map(([hammer, daysAgo]) =>
      createDatedSale(hammer, format(subDays(NOW, daysAgo), "yyyy-MM-dd")),
    );
  return fc.array(saleArbitrary, { minLength: 1, maxLength: 30 });
}

describe("median", () => {
  test.each([
    [[500], 500],
    [[900, 10_000, 80], 900],
    [[400, 100, 300, 200], 250],
    [[100, 101], 101],
  ])("of %j is %d", (amounts, expected) => {
    expect(estimateSales(amounts.map((amount) => createDatedSale(amount))).typical).toBe(expected);
  });

  test("is an integer with at most half the sales on either side", () => {
    fc.assert(
      fc.property(createSalesArbitrary(0, WINDOW_DAYS), (sales) => {
        const { typical } = estimateSales(sales);
        expect(Number.isInteger(typical)).toBe(true);
        expect(sales.filter((sale) => sale.hammer < typical).length).toBeLessThanOrEqual(
          sales.length / 2,
        );
        expect(sales.filter((sale) => sale.hammer > typical).length).toBeLessThanOrEqual(
          sales.length / 2,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("window", () => {
  test.each([
    [NOW, "2025-01-10", 1],
    [NOW, "2025-01-09", 0],
    [new Date(2027, 0, 10, 23, 59), "2025-01-10", 1],
    [new Date(2027, 0, 10, 0, 0), "2025-01-09", 0],
    [new Date(2028, 1, 29), "2026-02-28", 1],
  ])("at %s, a sale on %s counts %d times", (now, soldAt, expectedCount) => {
    expect(estimateSales([createDatedSale(100, soldAt)], {}, now).salesCount).toBe(expectedCount);
  });

  test("low, high and count describe every sale inside it", () => {
    fc.assert(
      fc.property(createSalesArbitrary(0, WINDOW_DAYS), (sales) => {
        const amounts = sales.map((sale) => sale.hammer);
        expect(estimateSales(sales)).toMatchObject({
          low: Math.min(...amounts),
          high: Math.max(...amounts),
          salesCount: sales.length,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("older sales never change the estimate", () => {
    fc.assert(
      fc.property(
        createSalesArbitrary(0, WINDOW_DAYS),
        createSalesArbitrary(WINDOW_DAYS + 1, 4000),
        (recentSales, oldSales) => {
          expect(estimateSales([...recentSales, ...oldSales])).toEqual(estimateSales(recentSales));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test("only its sales name a source", () => {
    const sales = [
      createDatedSale(1),
      createDatedSale(2),
      createDatedSale(3, "2020-01-01", "House B"),
    ];

    expect(estimateSales(sales).sourceNames).toEqual(["House A"]);
  });
});

describe("fallback", () => {
  test("a sale outranks the retail price", () => {
    expect(estimateSales([createDatedSale(100)], { retail: 900 })).toMatchObject({
      kind: "auction",
      typical: 100,
      retailSource: null,
    });
  });

  test("without sales, the retail price has no range", () => {
    expect(estimateSales([], { retail: 900 })).toMatchObject({
      kind: "retail",
      typical: 900,
      low: null,
      high: null,
      salesCount: 0,
    });
  });

  test("without either, there is no price", () => {
    expect(estimateSales([])).toMatchObject({ kind: "none", typical: null });
  });
});
