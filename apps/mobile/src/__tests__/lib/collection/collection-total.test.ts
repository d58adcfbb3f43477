import { computeCollectionTotal } from "@/lib/collection/collection-total";

import { createRecord, EXCHANGE_RATES, UNPRICED } from "../../helpers/collection-fixtures";

const { unitsPerEuro } = EXCHANGE_RATES;

function createPricedRecord(typical, currency = "GBP", quantity = 1) {
  return createRecord({ quantity }, { typical, currency });
}

test("multiplies each price by its quantity", () => {
  const records = [createPricedRecord(10000, "GBP", 2), createPricedRecord(5000)];

  expect(computeCollectionTotal(records, "GBP", {})).toMatchObject({
    total: { amount: 25000, currency: "GBP" },
    bottleCount: 3,
    unpricedCount: 0,
  });
});

test("converts snapshots in mixed currencies", () => {
  const records = [createPricedRecord(8000, "GBP"), createPricedRecord(10000, "EUR")];

  expect(computeCollectionTotal(records, "USD", unitsPerEuro).total.amount).toBe(25000);
});

test.each([
  [16000, "JPY", "GBP", 8000],
  [8000, "GBP", "JPY", 16000],
])("converts %i minor units of %s to %s by each one's exponent", (typical, from, to, expected) => {
  const records = [createPricedRecord(typical, from)];

  expect(computeCollectionTotal(records, to, unitsPerEuro).total.amount).toBe(expected);
});

test("rounds once, after summing", () => {
  const records = Array.from({ length: 10 }, () => createPricedRecord(1, "GBP"));

  expect(computeCollectionTotal(records, "USD", unitsPerEuro).total.amount).toBe(16);
});

test.each([
  ["without price data", createRecord({ quantity: 2 }, UNPRICED)],
  ["never valued", createRecord({ quantity: 2 }, null)],
  ["without an exchange rate", createPricedRecord(10000, "CHF", 2)],
])("a bottle %s counts as unpriced", (_name, record) => {
  expect(computeCollectionTotal([record], "GBP", unitsPerEuro)).toMatchObject({
    total: { amount: 0 },
    unpricedCount: 2,
  });
});
