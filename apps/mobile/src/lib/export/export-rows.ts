import type { Bottle, BottleIdentity, ValueSnapshot } from "@/lib/collection/bottle";
import { getBottleName, getNonStandardVolume } from "@/lib/collection/bottle-name";
import type { CollectionTotal } from "@/lib/collection/collection-total";
import { convertMoney, type Money, type UnitsPerEuro } from "@/lib/money/money";

/** One bottle as both exports show it. Prices are in the display currency, and null if unpriced. */
export type ExportRow = {
  bottle: Bottle;
  snapshot: ValueSnapshot | null;
  name: string;
  bottling: string;
  kind: ValueSnapshot["kind"];
  typical: Money | null;
  low: Money | null;
  high: Money | null;
  lineTotal: Money | null;
};

function getFullName(identity: BottleIdentity): string {
  const { vintage, bottler } = identity;
  const name = getBottleName(identity);
  const datedName = vintage && !name.includes(String(vintage)) ? `${name} ${vintage}` : name;
  return bottler ? `${datedName} (${bottler})` : datedName;
}

function getBottlingText(identity: BottleIdentity): string {
  const volumeMl = getNonStandardVolume(identity);
  return [identity.bottling, volumeMl && `${volumeMl} ml`].filter(Boolean).join(", ");
}

/** Returns one row per saved bottle, ordered by name. */
export function createExportRows(
  { lines, total }: CollectionTotal,
  unitsPerEuro: UnitsPerEuro,
  locale: string,
): ExportRow[] {
  const rows = lines.map(({ record: { bottle, snapshot }, unitValue, lineTotal }): ExportRow => {
    const convertAmount = (amount: number | null | undefined) =>
      snapshot && typeof amount === "number"
        ? convertMoney({ amount, currency: snapshot.currency }, total.currency, unitsPerEuro)
        : null;
    return {
      bottle,
      snapshot,
      name: getFullName(bottle),
      bottling: getBottlingText(bottle),
      kind: snapshot && unitValue ? snapshot.kind : "none",
      typical: unitValue,
      low: convertAmount(snapshot?.low),
      high: convertAmount(snapshot?.high),
      lineTotal,
    };
  });
  const collator = new Intl.Collator(locale, { numeric: true });
  return rows.sort((left, right) => collator.compare(left.name, right.name));
}
