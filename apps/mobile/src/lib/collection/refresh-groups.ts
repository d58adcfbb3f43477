import type { BottleRecord } from "./bottle";

/** The bottles that one valuation request refreshes. `bottleCount` includes quantity. */
type RefreshGroup = { catalogId: string; bottleIds: string[]; bottleCount: number };

function getValuationTime({ snapshot }: BottleRecord): number {
  return snapshot ? Date.parse(snapshot.takenAt) : 0;
}

/** The oldest values come first, so a repeated run starts with what an interrupted one missed. */
export function groupByBottling(records: BottleRecord[]): RefreshGroup[] {
  const groups = new Map<string, RefreshGroup>();
  const oldestFirst = records
    .map((record) => ({ bottle: record.bottle, time: getValuationTime(record) }))
    .sort((left, right) => left.time - right.time);

  for (const { bottle } of oldestFirst) {
    const { catalogId } = bottle;
    if (catalogId === null) continue;
    const group = groups.get(catalogId) ?? { catalogId, bottleIds: [], bottleCount: 0 };
    group.bottleIds.push(bottle.id);
    group.bottleCount += bottle.quantity;
    groups.set(catalogId, group);
  }
  return [...groups.values()];
}
