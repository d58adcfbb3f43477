import {
  appendSnapshot,
  MAX_SNAPSHOT_COUNT,
  mergeBottleRecords,
  replaceMatch,
} from "@/lib/collection/bottle-record";

import { createIdentity, createRecord } from "../../helpers/collection-fixtures";

function createSnapshot(index) {
  const takenAt = new Date(Date.UTC(2027, 1, index)).toISOString();
  return { ...createRecord().snapshot, id: `snapshot-${index}`, takenAt };
}

function createValuedRecord(indexes, overrides = {}) {
  return indexes.map(createSnapshot).reduce(appendSnapshot, createRecord(overrides, null));
}

function getSnapshotIds({ earlierSnapshots, snapshot }) {
  return [...earlierSnapshots.map((row) => JSON.parse(row)[1]), snapshot.id];
}

test("past the limit, a record keeps its first snapshot and the most recent ones", () => {
  const ids = getSnapshotIds(createValuedRecord(Array.from({ length: 80 }, (_, index) => index)));

  expect(ids).toHaveLength(MAX_SNAPSHOT_COUNT);
  expect([ids[0], ids[1], ids.at(-1)]).toEqual(["snapshot-0", "snapshot-31", "snapshot-79"]);
});

test("choosing the same bottling again keeps its snapshots", () => {
  const record = createValuedRecord([1, 2]);

  const updated = replaceMatch(record, createIdentity({ confidence: 1 }));

  expect(getSnapshotIds(updated)).toEqual(["snapshot-1", "snapshot-2"]);
});

describe("mergeBottleRecords", () => {
  test("joins both histories in order, without duplicates", () => {
    const merged = mergeBottleRecords(createValuedRecord([1, 3]), createValuedRecord([1, 2, 4]));

    expect(getSnapshotIds(merged)).toEqual([1, 2, 3, 4].map((index) => `snapshot-${index}`));
  });

  test("keeps the current bottle's fields", () => {
    const current = createValuedRecord([1], { notes: "Edited since the backup" });

    expect(mergeBottleRecords(current, createValuedRecord([2])).bottle).toEqual(current.bottle);
  });

  test("ignores the snapshots of another bottling", () => {
    const current = createValuedRecord([1], { catalogId: "springbank-18" });

    expect(mergeBottleRecords(current, createValuedRecord([2]))).toEqual(current);
  });
});
