import { getCurrencyExponent } from "./currencies";
import { normalizeDigits } from "./decimal-text";
import { type Money, toMajorUnits } from "./money";

const MAX_INTEGER_DIGITS = 12;
// No display currency has 3 decimals, so a separator before 3 digits always groups thousands.
const FRACTION = /([.,])(\d{0,2})$/;
// The groups of 2 are those of India: 1,23,456.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

/**
 * Parses a typed amount in any locale's notation into minor units of `currency`.
 * Returns null unless `text` is one unambiguous, non-negative amount.
 */
export function parseMoneyInput(text: string, currency: string): number | null {
  const normalizedText = normalizeDigits(text);
  if (!/\d/.test(normalizedText)) return null;

  const [, decimalSeparator, fractionDigits = ""] = FRACTION.exec(normalizedText) ?? [];
  const integerText = normalizedText.replace(FRACTION, "");
  if (decimalSeparator && integerText.includes(decimalSeparator)) return null;
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;

  const integerDigits = integerText.replace(/\D/g, "");
  const exponent = getCurrencyExponent(currency);
  const hasExcessPrecision = Number(fractionDigits.slice(exponent)) > 0;
  if (integerDigits.length > MAX_INTEGER_DIGITS || hasExcessPrecision) return null;
  return Number(integerDigits + fractionDigits.padEnd(exponent, "0").slice(0, exponent));
}

/** Returns editable text that `parseMoneyInput` reads back as `money`. */
export function formatMoneyInput(money: Money, locale: string): string {
  const value = toMajorUnits(money);
  const minimumFractionDigits = Number.isInteger(value) ? 0 : getCurrencyExponent(money.currency);
  return normalizeDigits(
    value.toLocaleString(locale, { useGrouping: false, minimumFractionDigits }),
  );
}
