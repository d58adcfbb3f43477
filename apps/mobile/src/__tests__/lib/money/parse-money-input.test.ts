import * as fc from "fast-check";

import { DISPLAY_CURRENCIES, getCurrencyExponent } from "@/lib/money/currencies";
import { toMajorUnits } from "@/lib/money/money";
import { formatMoneyInput, parseMoneyInput } from "@/lib/money/parse-money-input";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const localeArbitrary = fc.constantFrom(
  "en-GB",
  "en-IN",
  "de-DE",
  "de-CH",
  "fr-FR",
  "es",
  "pt-BR",
  "ja",
  "ar-EG",
  "he",
);
const moneyArbitrary = fc.record({
  amount: fc.oneof(fc.nat(300_000), fc.integer({ min: 0, max: 1e11 })),
  currency: fc.constantFrom(...DISPLAY_CURRENCIES),
});

test.each([
  ["185", 18_500],
  [" 185 ", 18_500],
  ["185.", 18_500],
  ["185.5", 18_550],
  ["185,50", 18_550],
  [",5", 50],
  ["0", 0],
  ["19.99", 1999],
  ["1,200", 120_000],
  ["1.200", 120_000],
  ["1.234,56", 123_456],
  ["1,234.56", 123_456],
  ["1 234,56", 123_456],
  ["1,23,456", 12_345_600],
  ["١٨٥٫٥", 18_550],
  ["۱۸۵", 18_500],
  ["１８５．５", 18_550],
])("%j is %d pence", (text, expected) => {
  expect(parseMoneyInput(text, "GBP")).toBe(expected);
});

test.each([
  "",
  ".",
  "abc",
  "-5",
  "1e3",
  "$185",
  "1.2.3",
  "1.200.50",
  "0.500",
  "1234.567",
  "1,234.567",
  "12 5",
  "1".repeat(13),
])("%j is no amount", (text) => {
  expect(parseMoneyInput(text, "GBP")).toBeNull();
});

test.each([
  ["12,000", 12_000],
  ["12000.00", 12_000],
  ["12.5", null],
])("%j in yen is %j", (text, expected) => {
  expect(parseMoneyInput(text, "JPY")).toBe(expected);
});

test("an amount in any locale's notation is read exactly", () => {
  fc.assert(
    fc.property(moneyArbitrary, localeArbitrary, (money, locale) => {
      const text = toMajorUnits(money).toLocaleString(locale, {
        maximumFractionDigits: getCurrencyExponent(money.currency),
      });
      expect(parseMoneyInput(text, money.currency)).toBe(money.amount);
    }),
    PROPERTY_OPTIONS,
  );
});

test("formatMoneyInput is the inverse of parseMoneyInput", () => {
  fc.assert(
    fc.property(moneyArbitrary, localeArbitrary, (money, locale) => {
      expect(parseMoneyInput(formatMoneyInput(money, locale), money.currency)).toBe(money.amount);
    }),
    PROPERTY_OPTIONS,
  );
});

test("any keypad text gives null or a safe integer", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159.,- ٥٫"), maxLength: 18 }), (text) => {
      const amount = parseMoneyInput(text, "GBP");
      expect(amount === null || (Number.isSafeInteger(amount) && amount >= 0)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
