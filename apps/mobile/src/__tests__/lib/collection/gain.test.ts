import { computeGain } from "@/lib/collection/gain";

const UNIT_VALUE = { amount: 22000, currency: "GBP" };

test("a gift has a gain but no ratio", () => {
  const gain = computeGain(UNIT_VALUE, { amount: 0, currency: "GBP" }, 1, "GBP", {});

  expect(gain).toEqual({ amount: 22000, currency: "GBP", ratio: null });
});

test("there is no gain without an exchange rate", () => {
  expect(computeGain(UNIT_VALUE, { amount: 100, currency: "USD" }, 1, "GBP", {})).toBeNull();
});
