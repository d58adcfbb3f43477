import { parseISO } from "date-fns";

import { getCurrencyExponent } from "@/lib/money/currencies";
import { toLatinDigits } from "@/lib/money/decimal-text";
import { type Money, toMajorUnits } from "@/lib/money/money";

const DATE_STYLES = {
  full: { day: "numeric", month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  monthYear: { month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** "auto" omits the minor units of a whole amount, and rounds one of 10,000 or more. */
type MinorUnitDisplay = "auto" | "always";

export type Formatters = {
  formatNumber: (value: number) => string;
  /** Formats 0.16 as "16%". */
  formatPercent: (ratio: number, maximumFractionDigits?: number) => string;
  formatMoney: (money: Money, minorUnits?: MinorUnitDisplay) => string;
  /** Returns "£" for GBP, or the code where the locale has no symbol. */
  getCurrencySymbol: (currency: string) => string;
  /** Formats "GBP" as "GBP £", or as the code alone when the locale has no symbol for it. */
  formatCurrency: (currency: string) => string;
  /** A string is ISO 8601; one without a time is a local calendar date. */
  formatDate: (date: Date | string, style?: DateStyle) => string;
};

const MIN_ROUNDED_VALUE = 10_000;
const NO_FRACTION = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
const NON_GREGORIAN_REGION = /-(AF|IR|SA|TH)$/;
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;

function isolateLeftToRight(text: string): string {
  return `\u2066${text.replace(DIRECTION_MARKS, "")}\u2069`;
}

/** Constructing an Intl formatter is slow on Hermes, and list rows format on every render. */
function cacheByOptions<Options, Formatter>(create: (options: Options) => Formatter) {
  const cache = new Map<string, Formatter>();
  return (options: Options): Formatter => {
    const key = JSON.stringify(options);
    const formatter = cache.get(key) ?? create(options);
    cache.set(key, formatter);
    return formatter;
  };
}

/**
 * Labels and sale records use Latin digits and Gregorian years, so every language does. A `-u-nu-`
 * or `-u-ca-` locale extension cannot select them, because Hermes on iOS does not apply it.
 */
export function createFormatters(locale: string, isRtl: boolean): Formatters {
  const dateLocale = locale.replace(NON_GREGORIAN_REGION, "");
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(dateLocale, options),
  );

  function formatDigits(value: number, options: Intl.NumberFormatOptions): string {
    return toLatinDigits(getNumberFormat(options).format(value));
  }

  function isolateIfRtl(text: string): string {
    return isRtl ? isolateLeftToRight(text) : text;
  }

  // Hermes has no formatToParts on iOS, so the symbol is what surrounds a formatted 0.
  function getCurrencySymbol(currency: string): string {
    return formatDigits(0, { style: "currency", currency, ...NO_FRACTION })
      .replace(DIRECTION_MARKS, "")
      .replace("0", "")
      .trim();
  }

  return {
    formatNumber: (value) => formatDigits(value, {}),
    formatPercent: (ratio, maximumFractionDigits = 0) =>
      isolateIfRtl(formatDigits(ratio, { style: "percent", maximumFractionDigits })),
    formatMoney: ({ amount, currency }, minorUnits = "auto") => {
      const value = toMajorUnits({ amount: Math.round(amount), currency });
      const isWhole =
        minorUnits === "auto" && (Number.isInteger(value) || Math.abs(value) >= MIN_ROUNDED_VALUE);
      const digitCount = isWhole ? 0 : getCurrencyExponent(currency);
      const fraction = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
      return isolateIfRtl(formatDigits(value, { style: "currency", currency, ...fraction }));
    },
    getCurrencySymbol,
    formatCurrency: (currency) => {
      const symbol = getCurrencySymbol(currency);
      return isolateIfRtl(symbol === currency ? currency : `${currency} ${symbol}`);
    },
    formatDate: (date, style = "full") =>
      toLatinDigits(
        getDateFormat(DATE_STYLES[style]).format(typeof date === "string" ? parseISO(date) : date),
      ),
  };
}
