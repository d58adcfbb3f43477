import { createExchangeRateStore } from "@/stores/exchange-rate-store";

import { createCollectionServices } from "../helpers/collection-fixtures";

const NEWER_RATES = { date: "2027-02-01", unitsPerEuro: { GBP: 0.9 } };

async function loadStore(storage) {
  const store = createExchangeRateStore({ storage });
  await store.getState().load();
  return store;
}

async function readStoredRates(storage) {
  return (await loadStore(storage)).getState().unitsPerEuro;
}

test("newer rates replace cached ones and keep the currencies that they lack", async () => {
  const { storage } = createCollectionServices([]);

  await (await loadStore(storage)).getState().mergeRates(NEWER_RATES);

  expect(await readStoredRates(storage)).toEqual({ GBP: 0.9, USD: 1.25, JPY: 160 });
});

test("older rates only add missing currencies", async () => {
  const { storage } = createCollectionServices([]);
  const olderRates = { date: "2020-01-01", unitsPerEuro: { GBP: 0.5, CHF: 1.1 } };

  await (await loadStore(storage)).getState().mergeRates(olderRates);

  expect(await readStoredRates(storage)).toMatchObject({ GBP: 0.8, CHF: 1.1 });
});

test("unchanged rates cause no write", async () => {
  const { storage } = createCollectionServices([]);
  const store = await loadStore(storage);
  await store.getState().mergeRates(NEWER_RATES);
  const setItem = jest.spyOn(storage, "setItem");

  await store.getState().mergeRates(NEWER_RATES);

  expect(setItem).not.toHaveBeenCalled();
});

test("a failed read does not lead to an overwrite", async () => {
  const { storage } = createCollectionServices([]);
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Injected read failure"));
  const store = createExchangeRateStore({ storage });
  await expect(store.getState().load()).rejects.toThrow();

  await store.getState().mergeRates(NEWER_RATES);

  expect(await readStoredRates(storage)).toEqual({ GBP: 0.9, USD: 1.25, JPY: 160 });
});

test("the next merge repeats a failed write", async () => {
  const { storage } = createCollectionServices([]);
  const store = await loadStore(storage);
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Injected write failure"));
  await store.getState().mergeRates(NEWER_RATES);

  await store.getState().mergeRates(NEWER_RATES);

  expect(await readStoredRates(storage)).toMatchObject({ GBP: 0.9 });
});
