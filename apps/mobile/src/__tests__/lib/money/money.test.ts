import * as fc from "fast-check";

import {
  DISPLAY_CURRENCIES,
  getCurrencyExponent,
  getDefaultCurrency,
} from "@/lib/money/currencies";
import { convertMoney, toMajorUnits } from "@/lib/money/money";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const RATES = { GBP: 0.8, USD: 1.2, JPY: 160, IDR: 20_000 };

const currencyArbitrary = fc.constantFrom("EUR", ...Object.keys(RATES));
const moneyArbitrary = fc.record({
  amount: fc.integer({ min: 0, max: 1e12 }),
  currency: currencyArbitrary,
});

describe("currencies", () => {
  test("only ISK, JPY and KRW have no minor unit", () => {
    expect(DISPLAY_CURRENCIES.filter((currency) => getCurrencyExponent(currency) === 0)).toEqual([
      "ISK",
      "JPY",
      "KRW",
    ]);
  });

  test.each([
    ["HUF", 123.45],
    ["IDR", 123.45],
    ["JPY", 12_345],
  ])("12,345 minor units of %s are %d", (currency, expected) => {
    expect(toMajorUnits({ amount: 12_345, currency })).toBe(expected);
  });

  test.each([
    ["CHF", "CHF"],
    ["AED", "USD"],
    [null, "USD"],
  ])("a device in %s defaults to %s", (deviceCurrency, expected) => {
    expect(getDefaultCurrency(deviceCurrency)).toBe(expected);
  });
});

describe("convertMoney", () => {
  test.each([
    [10_000, "GBP", "EUR", 12_500],
    [10_000, "EUR", "USD", 12_000],
    [10_000, "GBP", "JPY", 20_000],
    [160, "JPY", "EUR", 100],
  ])("%d %s in %s is %d minor units", (amount, currency, targetCurrency, expected) => {
    expect(convertMoney({ amount, currency }, targetCurrency, RATES).amount).toBeCloseTo(expected);
  });

  test.each([
    ["CHF", "GBP", RATES],
    ["GBP", "CHF", RATES],
    ["GBP", "EUR", { GBP: 0 }],
  ])("%s to %s without a usable rate is null", (currency, targetCurrency, rates) => {
    expect(convertMoney({ amount: 100, currency }, targetCurrency, rates)).toBeNull();
  });

  test("an amount in its own currency stays exact, even without rates", () => {
    fc.assert(
      fc.property(moneyArbitrary, (money) => {
        expect(convertMoney(money, money.currency, {})).toEqual(money);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("a round trip returns the same minor units", () => {
    fc.assert(
      fc.property(moneyArbitrary, currencyArbitrary, (money, currency) => {
        const { amount } = convertMoney(
          convertMoney(money, currency, RATES),
          money.currency,
          RATES,
        );
        expect(Math.round(amount)).toBe(money.amount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("the result does not depend on an intermediate currency", () => {
    fc.assert(
      fc.property(
        moneyArbitrary,
        currencyArbitrary,
        currencyArbitrary,
        (money, intermediate, target) => {
          const direct = convertMoney(money, target, RATES).amount;
          const indirect = convertMoney(
            convertMoney(money, intermediate, RATES),
            target,
            RATES,
          ).amount;
          expect(Math.abs(indirect - direct)).toBeLessThanOrEqual(direct * 1e-12);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
