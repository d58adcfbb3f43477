/** The euro and the currencies for which the European Central Bank publishes rates. */
// prettier-ignore
export const DISPLAY_CURRENCIES: readonly string[] = [
  "AUD", "BRL", "CAD", "CHF", "CNY", "CZK", "DKK", "EUR", "GBP", "HKD",
  "HUF", "IDR", "ILS", "INR", "ISK", "JPY", "KRW", "MXN", "MYR", "NOK",
  "NZD", "PHP", "PLN", "RON", "SEK", "SGD", "THB", "TRY", "USD", "ZAR",
];

const FALLBACK_CURRENCY = "USD";
const ZERO_EXPONENT_CURRENCIES = new Set(["ISK", "JPY", "KRW"]);

/** Returns the ISO 4217 exponent. `Intl` reports a different one for HUF and IDR. */
export function getCurrencyExponent(currency: string): number {
  return ZERO_EXPONENT_CURRENCIES.has(currency) ? 0 : 2;
}

export function getDefaultCurrency(deviceCurrency: string | null | undefined): string {
  return DISPLAY_CURRENCIES.find((currency) => currency === deviceCurrency) ?? FALLBACK_CURRENCY;
}
