import {
  type BottleMatch,
  bottleMatchSchema,
  type BottleRecord,
  MIN_QUANTITY,
  type ValueSnapshot,
} from "./bottle";

export const MAX_SNAPSHOT_COUNT = 50;

export function createBottleRecord(
  id: string,
  match: BottleMatch,
  photoPath: string | null,
  now: Date,
): BottleRecord {
  return {
    bottle: {
      // Parsing drops the fields of an API match that are not stored.
      ...bottleMatchSchema.parse(match),
      id,
      createdAt: now.toISOString(),
      photoPath,
      quantity: MIN_QUANTITY,
      notes: "",
      pricePaid: null,
    },
    snapshot: null,
    earlierSnapshots: [],
  };
}

/**
 * Encodes a superseded snapshot without its field names and links, which are most of its size.
 * A launch loads the row as one string, and rows sort by time because `takenAt` comes first.
 */
function encodeSnapshot(snapshot: ValueSnapshot): string {
  return JSON.stringify([
    snapshot.takenAt,
    snapshot.id,
    snapshot.kind,
    snapshot.typical,
    snapshot.low,
    snapshot.high,
    snapshot.salesCount,
    snapshot.currency,
    snapshot.windowMonths,
    snapshot.sourceNames,
  ]);
}

function getSnapshotRows({ snapshot, earlierSnapshots }: BottleRecord): string[] {
  return snapshot ? [...earlierSnapshots, encodeSnapshot(snapshot)] : earlierSnapshots;
}

/** Keeps the first row, which is the value at the time of saving, and the most recent ones. */
function limitSnapshotRows(rows: string[]): string[] {
  const excessCount = rows.length - (MAX_SNAPSHOT_COUNT - 1);
  return rows.filter((_row, index) => index === 0 || index > excessCount);
}

export function appendSnapshot(record: BottleRecord, snapshot: ValueSnapshot): BottleRecord {
  return { ...record, snapshot, earlierSnapshots: limitSnapshotRows(getSnapshotRows(record)) };
}

/** Keeps the photo, notes, quantity and price paid, and drops another bottling's snapshots. */
export function replaceMatch(record: BottleRecord, match: BottleMatch): BottleRecord {
  const bottle = { ...record.bottle, ...bottleMatchSchema.parse(match) };
  return match.catalogId === record.bottle.catalogId
    ? { ...record, bottle }
    : { bottle, snapshot: null, earlierSnapshots: [] };
}

/** Keeps the fields of `current`, and adds the snapshots that `restored` has of the same bottling. */
export function mergeBottleRecords(current: BottleRecord, restored: BottleRecord): BottleRecord {
  if (!restored.snapshot || restored.bottle.catalogId !== current.bottle.catalogId) return current;
  const snapshot =
    current.snapshot && current.snapshot.takenAt >= restored.snapshot.takenAt
      ? current.snapshot
      : restored.snapshot;
  const rows = new Set([...getSnapshotRows(current), ...getSnapshotRows(restored)]);
  rows.delete(encodeSnapshot(snapshot));
  return { ...current, snapshot, earlierSnapshots: limitSnapshotRows([...rows].sort()) };
}
