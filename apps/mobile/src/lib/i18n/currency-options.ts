import { DISPLAY_CURRENCIES } from "@/lib/money/currencies";

import type { Localizer } from "./localizer";
import type { MessageKey } from "./messages";

// Most whisky auctions are held in these currencies.
const AUCTION_CURRENCIES = ["GBP", "EUR", "USD"];

type CurrencyOption = { value: string; title: string; detail: string };

/** Splits the display currencies into `preferredCurrencies` with the common ones, and the rest. */
export function groupCurrencyOptions(
  preferredCurrencies: string[],
  { t, formatCurrency, locale }: Localizer,
): { suggested: CurrencyOption[]; others: CurrencyOption[] } {
  const createOption = (currency: string): CurrencyOption => ({
    value: currency,
    // Hermes has no Intl.DisplayNames.
    title: t(`currencyNames.${currency}` as MessageKey),
    detail: formatCurrency(currency),
  });
  const suggested = new Set([...preferredCurrencies, ...AUCTION_CURRENCIES]);
  const collator = new Intl.Collator(locale);
  return {
    suggested: [...suggested].map(createOption),
    others: DISPLAY_CURRENCIES.filter((currency) => !suggested.has(currency))
      .map(createOption)
      .sort((left, right) => collator.compare(left.title, right.title)),
  };
}
