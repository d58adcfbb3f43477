import type { BottleRecord } from "./bottle";
import { getBottleName } from "./bottle-name";
import type { CollectionLine } from "./collection-total";

export const SORT_ORDERS = ["dateAdded", "value", "name"] as const;

type SortOrder = (typeof SORT_ORDERS)[number];

/**
 * The returned function sorts newest first, by highest unit value, or by name in `locale`.
 * A Collator comparison is a native call on Hermes, so names are ranked again only when one is new.
 */
export function createCollectionSorter(locale: string) {
  let nameRanks = new Map<string, number>();

  function rankNames(lines: CollectionLine[]): void {
    const names = lines.map(({ record }) => getBottleName(record.bottle));
    if (names.every((name) => nameRanks.has(name))) return;
    const { compare } = new Intl.Collator(locale, { numeric: true });
    nameRanks = new Map([...new Set(names)].sort(compare).map((name, index) => [name, index]));
  }

  function getSortKey({ record, unitValue }: CollectionLine, order: SortOrder): number {
    if (order === "name") return nameRanks.get(getBottleName(record.bottle))!;
    if (order === "value") return unitValue ? -unitValue.amount : 1;
    return 0;
  }

  return (lines: CollectionLine[], order: SortOrder): BottleRecord[] => {
    if (order === "name") rankNames(lines);
    return lines
      .map((line) => ({
        record: line.record,
        key: getSortKey(line, order),
        createdTime: Date.parse(line.record.bottle.createdAt),
      }))
      .sort((left, right) => left.key - right.key || right.createdTime - left.createdTime)
      .map(({ record }) => record);
  };
}
