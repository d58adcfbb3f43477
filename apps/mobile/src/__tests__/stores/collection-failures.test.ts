import * as fc from "fast-check";

import {
  createCollectionServices,
  createEstimate,
  createIdentity,
  createRecord,
} from "../helpers/collection-fixtures";
import { launchStores } from "../helpers/collection-stores";

const MATCH = createIdentity({ confidence: 0.9 });
const INITIAL_RECORDS = ["first", "second"].map((id) =>
  createRecord({ id, photoPath: `${id}.jpg` }),
);

/** Each operation calls the store and returns the bottles that must exist once it has resolved. */
const OPERATIONS = {
  save: async (store, bottles) => {
    const id = await store.saveBottle(MATCH, createEstimate(), "file:///scan.jpg");
    return { ...bottles, [id]: { notes: "", quantity: 1, typical: 22000 } };
  },
  editNotes: async (store, bottles, id) => {
    const notes = `${bottles[id].notes}x`;
    await store.editBottle(id, { notes });
    return { ...bottles, [id]: { ...bottles[id], notes } };
  },
  addQuantity: async (store, bottles, id) => {
    await store.changeQuantity(id, 1);
    return { ...bottles, [id]: { ...bottles[id], quantity: bottles[id].quantity + 1 } };
  },
  refresh: async (store, bottles, id) => {
    const typical = bottles[id].typical + 100;
    await store.appendEstimate(id, MATCH.catalogId, createEstimate({ typical }));
    return { ...bottles, [id]: { ...bottles[id], typical } };
  },
  delete: async (store, bottles, id) => {
    await store.deleteBottle(id);
    return Object.fromEntries(Object.entries(bottles).filter(([otherId]) => otherId !== id));
  },
};

const stepsArbitrary = fc.array(
  fc.record({ name: fc.constantFrom(...Object.keys(OPERATIONS)), bottleIndex: fc.nat() }),
  { minLength: 1, maxLength: 8 },
);

function summarizeRecords(records) {
  return Object.fromEntries(
    records.map(({ bottle: { id, notes, quantity }, snapshot }) => [
      id,
      { notes, quantity, typical: snapshot.typical },
    ]),
  );
}

/** Numbers the writes to storage and to the photo store, and rejects those that `shouldFail`. */
function injectFailures({ storage, photoStore }, shouldFail) {
  let writeCount = 0;
  const wrapWrite =
    (write) =>
    (...parameters) =>
      shouldFail(writeCount++)
        ? Promise.reject(new Error("Injected write failure"))
        : write(...parameters);
  return {
    getWriteCount: () => writeCount,
    storage: {
      ...storage,
      setItem: wrapWrite(storage.setItem),
      removeItem: wrapWrite(storage.removeItem),
    },
    photoStore: {
      ...photoStore,
      copyPhoto: wrapWrite(photoStore.copyPhoto),
      deletePhoto: wrapWrite(photoStore.deletePhoto),
    },
  };
}

/** Runs `steps`, restarts, and checks the collection. Returns the count of attempted writes. */
async function checkSteps(steps, shouldFail) {
  const device = createCollectionServices(INITIAL_RECORDS);
  const { getWriteCount, ...failingDevice } = injectFailures(device, shouldFail);
  const store = (await launchStores([], failingDevice)).collection.getState();

  let expected = summarizeRecords(INITIAL_RECORDS);
  for (const { name, bottleIndex } of steps) {
    const ids = Object.keys(expected);
    const runOperation = OPERATIONS[ids.length === 0 ? "save" : name];
    const before = expected;
    expected = await runOperation(store, before, ids[bottleIndex % ids.length]).catch(() => before);
  }

  const { records, unreadableCount } = (await launchStores([], device)).collection.getState();
  expect(unreadableCount).toBe(0);
  expect(summarizeRecords(records)).toEqual(expected);
  expect((await device.photoStore.listPhotoNames()).sort()).toEqual(
    records.map(({ bottle }) => bottle.photoPath).sort(),
  );
  return getWriteCount();
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["a failure of", (index, failureIndex) => index === failureIndex],
  ["an interruption before", (index, failureIndex) => index >= failureIndex],
])("%s any one write loses no saved bottle, edit or photo", async (_name, isFailing) => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const writeCount = await checkSteps(steps, () => false);
      expect(writeCount).toBeGreaterThanOrEqual(steps.length);
      for (let failureIndex = 0; failureIndex < writeCount; failureIndex += 1) {
        await checkSteps(steps, (index) => isFailing(index, failureIndex));
      }
    }),
    { seed: 20270110, numRuns: 40 },
  );
});
