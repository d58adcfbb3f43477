import { failBottleRead, failKeyListing } from "@dev/fakes/failing-storage";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

import { UNDO_PERIOD_MS } from "@/stores/collection-store";

import STORAGE_V1 from "../fixtures/storage-v1.json";
import {
  createCollectionServices,
  createEstimate,
  createIdentity,
  createRecord,
  getBottleKey,
  readStoredRecord,
} from "../helpers/collection-fixtures";
import { launchStores } from "../helpers/collection-stores";

const MATCH = createIdentity({ confidence: 0.9, matchedDetails: ["SPRINGBANK"] });
const RECORD = createRecord({ id: "bottle-1", photoPath: "bottle-1.jpg" });

beforeEach(() => jest.useFakeTimers());

function getIds(collection) {
  return collection.getState().records.map(({ bottle }) => bottle.id);
}

describe("format version 1", () => {
  async function launchWithFixture() {
    const entries = Object.entries(STORAGE_V1).map(([key, value]) => [key, JSON.stringify(value)]);
    return launchStores([], { storage: createMemoryStorage(Object.fromEntries(entries)) });
  }

  function getFixtureValues(tableName) {
    return Object.entries(STORAGE_V1)
      .filter(([key]) => key.startsWith(`dramworth:v1:${tableName}:`))
      .map(([, value]) => value);
  }

  test("opens every bottle whole", async () => {
    const { collection } = await launchWithFixture();

    expect(collection.getState().records).toHaveLength(3);
    expect(collection.getState().records).toEqual(getFixtureValues("bottle"));
  });

  test("opens the value points and exchange rates", async () => {
    const { valuePoints, exchangeRates } = await launchWithFixture();

    expect(valuePoints.getState().points).toEqual(getFixtureValues("value-point"));
    expect(exchangeRates.getState().unitsPerEuro).toEqual({ GBP: 0.8, JPY: 160, USD: 1.25 });
  });
});

describe("saving", () => {
  test("stores the photo under a file name, not a URI", async () => {
    const { collection, services } = await launchStores();

    const id = await collection.getState().saveBottle(MATCH, createEstimate(), "file:///scan.jpg");

    expect((await readStoredRecord(services.storage, id)).bottle.photoPath).toBe(`${id}.jpg`);
    expect(await services.photoStore.listPhotoNames()).toEqual([`${id}.jpg`]);
  });

  test("works without a price or a photo", async () => {
    const { collection, services } = await launchStores();

    const id = await collection.getState().saveBottle(MATCH, null, null);

    expect(getIds((await launchStores([], services)).collection)).toEqual([id]);
  });

  test("refuses a record that could not be read back", async () => {
    const { collection, services } = await launchStores([RECORD]);

    const edit = collection.getState().editBottle("bottle-1", { notes: "a".repeat(501) });

    await expect(edit).rejects.toThrow();
    expect(await readStoredRecord(services.storage, "bottle-1")).toEqual(RECORD);
  });
});

describe("editing", () => {
  test("writes only the edited bottle's key", async () => {
    const { collection, services } = await launchStores([RECORD, createRecord({ id: "other" })]);
    const setItem = jest.spyOn(services.storage, "setItem");

    await collection.getState().changeQuantity("bottle-1", 1);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([getBottleKey("bottle-1")]);
  });

  test("concurrent writes to one bottle all apply", async () => {
    const { collection, services } = await launchStores([RECORD]);
    const { changeQuantity, editBottle, appendEstimate } = collection.getState();

    await Promise.all([
      changeQuantity("bottle-1", 1),
      editBottle("bottle-1", { notes: "Top shelf" }),
      appendEstimate("bottle-1", "springbank-15", createEstimate({ typical: 30000 })),
      changeQuantity("bottle-1", 1),
    ]);

    expect(await readStoredRecord(services.storage, "bottle-1")).toMatchObject({
      bottle: { quantity: 3, notes: "Top shelf" },
      snapshot: { typical: 30000 },
    });
  });

  test.each([
    [-5, 1],
    [500, 99],
  ])("a quantity change of %i stops at %i", async (delta, expected) => {
    const { collection } = await launchStores([RECORD]);

    await collection.getState().changeQuantity("bottle-1", delta);

    expect(collection.getState().records[0].bottle.quantity).toBe(expected);
  });

  test("a burst of keystrokes changes the list once", async () => {
    const { collection } = await launchStores([RECORD]);
    const onChange = jest.fn();
    collection.subscribe(onChange);

    for (const notes of ["T", "To", "Top"]) {
      await collection.getState().editBottle("bottle-1", { notes });
    }
    await jest.runAllTimersAsync();

    expect(onChange).toHaveBeenCalledTimes(1);
    expect(collection.getState().records[0].bottle.notes).toBe("Top");
  });

  test("an estimate for the previous match is discarded", async () => {
    const { collection, services } = await launchStores([RECORD]);
    await collection.getState().changeMatch("bottle-1", { ...MATCH, catalogId: "springbank-18" });

    await collection.getState().appendEstimate("bottle-1", "springbank-15", createEstimate());

    expect((await readStoredRecord(services.storage, "bottle-1")).snapshot).toBeNull();
  });
});

test("a bottle stays when the app exits during the undo period", async () => {
  const { collection, services } = await launchStores([RECORD]);
  void collection.getState().scheduleDeletion("bottle-1");
  await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);

  const restarted = await launchStores([], services);

  expect(getIds(restarted.collection)).toEqual(["bottle-1"]);
  expect(await services.photoStore.listPhotoNames()).toEqual(["bottle-1.jpg"]);
});

describe("unreadable records", () => {
  const OTHER_RECORD = createRecord({ id: "other" });

  async function launchWithText(text) {
    const services = createCollectionServices([RECORD, OTHER_RECORD]);
    await services.storage.setItem(getBottleKey("bottle-1"), text);
    return launchStores([], services);
  }

  test.each(['{"bottle":{"id"', "null", '{"bottle":{"id":"bottle-1"}}'])(
    "%s hides no other bottle, and is kept with its photo",
    async (text) => {
      const { collection, services } = await launchWithText(text);

      expect(collection.getState()).toMatchObject({ records: [OTHER_RECORD], unreadableCount: 1 });
      expect(await services.storage.getItem(getBottleKey("bottle-1"))).toBe(text);
      expect(await services.photoStore.listPhotoNames()).toEqual(["bottle-1.jpg"]);
    },
  );

  test("a read that throws hides no other bottle of its batch", async () => {
    const { storage } = createCollectionServices([RECORD, OTHER_RECORD]);

    const { collection } = await launchStores([], { storage: failBottleRead(storage, "bottle-1") });

    expect(collection.getState()).toMatchObject({ records: [OTHER_RECORD], unreadableCount: 1 });
  });

  test("a restore replaces an invalid record and archives its text", async () => {
    const { collection, services } = await launchWithText("{truncated");

    await collection.getState().restoreRecords([RECORD]);

    expect(collection.getState().unreadableCount).toBe(0);
    expect(await services.storage.getItem("dramworth:v1:archived-bottle:bottle-1")).toBe(
      "{truncated",
    );
  });

  test("after a failed load, a restore keeps the stored bottle's edits", async () => {
    const editedRecord = createRecord({ id: "bottle-1", notes: "Edited since the backup" });
    const { storage } = createCollectionServices([editedRecord]);
    const { collection } = await launchStores([], { storage: failKeyListing(storage) });

    await collection.getState().restoreRecords([RECORD]);

    expect(await readStoredRecord(storage, "bottle-1")).toEqual(editedRecord);
  });

  test("a failed load deletes no photo", async () => {
    const { storage, photoStore } = createCollectionServices([RECORD]);

    await launchStores([], { storage: failKeyListing(storage), photoStore });

    expect(await photoStore.listPhotoNames()).toEqual(["bottle-1.jpg"]);
  });
});
