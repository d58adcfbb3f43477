import { parseISO } from "date-fns";

import { getCurrencyExponent } from "@/lib/money/currencies";
import { type Money, toMajorUnits } from "@/lib/money/money";

const DATE_STYLES = {
  full: { day: "numeric", month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  monthYear: { month: "short", year: "numeric" },
  month: { month: "short" },
  year: { year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** "auto" omits the minor units of a whole amount. */
export type MinorUnitDisplay = "auto" | "always" | "never";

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

const NO_FRACTION = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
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

export function createFormatters(locale: string, isRtl: boolean): Formatters {
  // Labels and sale records use Gregorian years and Latin digits in every language.
  const intlLocale = isRtl ? `${locale}-u-ca-gregory-nu-latn` : locale;
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(intlLocale, options),
  );
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(intlLocale, options),
  );

  function formatWithUnit(value: number, options: Intl.NumberFormatOptions): string {
    const text = getNumberFormat(options).format(value);
    return isRtl ? isolateLeftToRight(text) : text;
  }

  return {
    formatNumber: (value) => getNumberFormat({}).format(value),
    formatPercent: (ratio, maximumFractionDigits = 0) =>
      formatWithUnit(ratio, { style: "percent", maximumFractionDigits }),
    formatMoney: ({ amount, currency }, minorUnits = "auto") => {
      const value = toMajorUnits({ amount: Math.round(amount), currency });
      const isWhole = minorUnits === "never" || (minorUnits === "auto" && Number.isInteger(value));
      const digitCount = isWhole ? 0 : getCurrencyExponent(currency);
      return formatWithUnit(value, {
        style: "currency",
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    },
    // Hermes has no formatToParts on iOS, so the symbol is what surrounds a formatted 0.
    getCurrencySymbol: (currency) =>
      getNumberFormat({ style: "currency", currency, minimumFractionDigits: 0 })
        .format(0)
        .replace(DIRECTION_MARKS, "")
        .replace("0", "")
        .trim(),
    formatCurrency: (currency) => {
      // Hermes on iOS has no formatToParts, so the symbol is what remains of a formatted zero.
      const zero = getNumberFormat({ style: "currency", currency, ...NO_FRACTION }).format(0);
      const symbol = zero.replace(DIRECTION_MARKS, "").replace("0", "").trim();
      const label = symbol === currency ? currency : `${currency} ${symbol}`;
      return isRtl ? isolateLeftToRight(label) : label;
    },
    formatDate: (date, style = "full") =>
      getDateFormat(DATE_STYLES[style]).format(typeof date === "string" ? parseISO(date) : date),
  };
}
