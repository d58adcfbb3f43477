import type { Bottle } from "@/lib/collection/bottle";
import type { CollectionLine } from "@/lib/collection/collection-total";
import type { Money } from "@/lib/money/money";

const MAX_LINE_COUNT = 5;

export type PricedLine = { bottle: Bottle; lineTotal: Money };

/** Ranks by line total, so quantity counts. */
export function selectMostValuable(lines: CollectionLine[]): PricedLine[] {
  return lines
    .flatMap(({ record, lineTotal }) => (lineTotal ? { bottle: record.bottle, lineTotal } : []))
    .sort((left, right) => right.lineTotal.amount - left.lineTotal.amount)
    .slice(0, MAX_LINE_COUNT);
}
