import { compareAskingPrice } from "@/lib/valuation/asking-price";

import { createEstimate, UNPRICED } from "../../helpers/collection-fixtures";

const RETAIL = { kind: "retail", typical: 6800, low: null, high: null, salesCount: 0 };

test.each([
  [18_500, "below", 16],
  [22_050, "at", 0],
  [44_000, "above", 100],
])("%d against a typical 22,000 is %s by %d%%", (amount, direction, percentage) => {
  expect(compareAskingPrice(amount, createEstimate({ salesCount: 3 }), true)).toEqual({
    direction,
    percentage,
  });
});

test.each([
  [16_999, "below"],
  [17_000, "at"],
  [29_000, "at"],
  [29_001, "above"],
])("with 2 sales, %d is only %s the range", (amount, direction) => {
  expect(compareAskingPrice(amount, createEstimate({ salesCount: 2 }), true)).toEqual({
    direction,
    percentage: null,
  });
});

test("an unreliable match gives no percentage", () => {
  expect(compareAskingPrice(18_500, createEstimate(), false).percentage).toBeNull();
});

test("a retail price gives a direction only", () => {
  expect(compareAskingPrice(5000, createEstimate(RETAIL), true)).toEqual({
    direction: "below",
    percentage: null,
  });
});

test("without a price there is no comparison", () => {
  expect(compareAskingPrice(5000, createEstimate(UNPRICED), true)).toBeNull();
});
