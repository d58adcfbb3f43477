import { convertMoney, type Money } from "@/lib/money/money";

import { useAppStore } from "./use-stores";

/** The returned function converts to the display currency, or keeps `money` if a rate is missing. */
export function useDisplayMoney(): (money: Money) => Money {
  const currency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  return (money) => convertMoney(money, currency, unitsPerEuro) ?? money;
}
