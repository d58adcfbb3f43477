import { getCurrencyExponent } from "./currencies";

/** `amount` is in minor units. It is an integer when stored, and may be fractional once converted. */
export type Money = { amount: number; currency: string };

export type UnitsPerEuro = Record<string, number>;

export function toMajorUnits({ amount, currency }: Money): number {
  return amount / 10 ** getCurrencyExponent(currency);
}

function getRate(currency: string, unitsPerEuro: UnitsPerEuro): number | undefined {
  return currency === "EUR" ? 1 : unitsPerEuro[currency];
}

/** Converts without rounding. Returns null when `unitsPerEuro` lacks either currency. */
export function convertMoney(
  money: Money,
  targetCurrency: string,
  unitsPerEuro: UnitsPerEuro,
): Money | null {
  if (money.currency === targetCurrency) return money;
  const sourceRate = getRate(money.currency, unitsPerEuro);
  const targetRate = getRate(targetCurrency, unitsPerEuro);
  if (!sourceRate || !targetRate) return null;
  const majorUnits = (toMajorUnits(money) * targetRate) / sourceRate;
  return {
    amount: majorUnits * 10 ** getCurrencyExponent(targetCurrency),
    currency: targetCurrency,
  };
}
