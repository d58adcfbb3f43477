import { convertMoney, type Money, type UnitsPerEuro } from "@/lib/money/money";

import type { BottleRecord } from "./bottle";

/** Both amounts are unrounded, and null when the bottle has no price or no exchange rate. */
export type CollectionLine = {
  record: BottleRecord;
  unitValue: Money | null;
  lineTotal: Money | null;
};

export type CollectionTotal = {
  /** Rounded once, after summing. */
  total: Money;
  /** Both counts include quantity. */
  bottleCount: number;
  unpricedCount: number;
  lines: CollectionLine[];
};

/** Returns the latest typical price of one bottle, in the currency that it was fetched in. */
export function getSnapshotValue({ snapshot }: BottleRecord): Money | null {
  if (!snapshot || snapshot.typical === null) return null;
  return { amount: snapshot.typical, currency: snapshot.currency };
}

export function computeCollectionTotal(
  records: BottleRecord[],
  currency: string,
  unitsPerEuro: UnitsPerEuro,
): CollectionTotal {
  const lines: CollectionLine[] = [];
  let amount = 0;
  let bottleCount = 0;
  let unpricedCount = 0;

  for (const record of records) {
    const { quantity } = record.bottle;
    const snapshotValue = getSnapshotValue(record);
    const unitValue = snapshotValue && convertMoney(snapshotValue, currency, unitsPerEuro);
    const lineTotal = unitValue && { amount: unitValue.amount * quantity, currency };
    lines.push({ record, unitValue, lineTotal });
    bottleCount += quantity;
    if (lineTotal) amount += lineTotal.amount;
    else unpricedCount += quantity;
  }

  return { total: { amount: Math.round(amount), currency }, bottleCount, unpricedCount, lines };
}
