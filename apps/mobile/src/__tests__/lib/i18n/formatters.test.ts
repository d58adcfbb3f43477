import { createFormatters } from "@/lib/i18n/formatters";

const british = createFormatters("en-GB", false);
const arabic = createFormatters("ar-EG", true);

test.each([
  [22000, "auto", "£220"],
  [22050, "auto", "£220.50"],
  [22000, "always", "£220.00"],
  [21999.6, "auto", "£220"],
  [1234560, "auto", "£12,346"],
  [1234560, "always", "£12,345.60"],
])("%d pence with %s minor units is %s", (amount, minorUnits, expected) => {
  expect(british.formatMoney({ amount, currency: "GBP" }, minorUnits)).toBe(expected);
});

test.each([
  ["JPY", "12,345"],
  ["HUF", "123.45"],
  ["IDR", "123.45"],
])("%s uses its ISO 4217 exponent", (currency, expected) => {
  expect(british.formatMoney({ amount: 12345, currency }, "always")).toContain(expected);
});

test("money follows the locale's separators and symbol position", () => {
  const text = createFormatters("de-DE", false).formatMoney({ amount: 123450, currency: "EUR" });

  expect(text).toBe("1.234,50\u00a0€");
});

test("right-to-left money has Latin digits inside a left-to-right isolate", () => {
  const text = arabic.formatMoney({ amount: 123450, currency: "EUR" });

  expect(text).toBe("\u20661,234.50\u00a0€\u2069");
});

test("a percentage is rounded to the requested digits", () => {
  expect(british.formatPercent(0.4626, 1)).toBe("46.3%");
});

test.each([
  ["GBP", "GBP £"],
  ["CHF", "CHF"],
])("the currency %s is labelled %s", (currency, expected) => {
  expect(british.formatCurrency(currency)).toBe(expected);
});

test.each([
  ["en-GB", "1 Feb 2027"],
  ["en-US", "Feb 1, 2027"],
  ["ja-JP", "2027年2月1日"],
])("a calendar date in %s is %s", (locale, expected) => {
  expect(createFormatters(locale, false).formatDate("2027-02-01")).toBe(expected);
});

test.each(["ar-SA", "ar-EG", "ar-IR", "en-TH"])("dates in %s use the Gregorian year", (locale) => {
  expect(createFormatters(locale, true).formatDate("2027-02-01")).toContain("2027");
});

test("an Arabic percentage has Latin digits", () => {
  expect(arabic.formatPercent(0.4626, 1)).toBe("\u206646.3%\u2069");
});

test("an Arabic currency symbol has no digit", () => {
  expect(arabic.getCurrencySymbol("EUR")).toBe("€");
});
