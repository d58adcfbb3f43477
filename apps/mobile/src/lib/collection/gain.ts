import { convertMoney, type Money, type UnitsPerEuro } from "@/lib/money/money";

/** `amount` is negative for a loss. `ratio` is null for a bottle that cost nothing. */
type Gain = Money & { ratio: number | null };

/** Returns the gain of `quantity` bottles in `currency`, or null when an exchange rate is missing. */
export function computeGain(
  unitValue: Money,
  pricePaid: Money,
  quantity: number,
  currency: string,
  unitsPerEuro: UnitsPerEuro,
): Gain | null {
  const value = convertMoney(unitValue, currency, unitsPerEuro);
  const cost = convertMoney(pricePaid, currency, unitsPerEuro);
  if (!value || !cost) return null;
  const difference = value.amount - cost.amount;
  return {
    amount: Math.round(difference * quantity),
    currency,
    ratio: cost.amount === 0 ? null : difference / cost.amount,
  };
}
