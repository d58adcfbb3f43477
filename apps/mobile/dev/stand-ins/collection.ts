import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { BottleRecord } from "@/lib/collection/bottle";
import type { KeyValueStorage } from "@/services/key-value-storage";
import type { Services } from "@/services/services";
import { createStores } from "@/stores/create-stores";

import { browserPhotoStore } from "../browser/browser-photo-store";
import { failBottleRead, failBottleWrites, failKeyListing } from "../fakes/failing-storage";
import { FAKE_UNITS_PER_EURO } from "../fakes/valuation-clients";
import {
  createSampleRecords,
  createSampleValuePoints,
  generateRecords,
} from "../sample-collections";
import { loadSamplePhoto, SAMPLE_PHOTOS } from "../sample-photos/sample-photos";
import { registerAction, registerScenario } from "../scenarios";

const COLLECTION_KEY = /^dramworth:v1:(bottle|value-point):/;
// Any fetched rates are newer than this date, so they replace the fake ones.
const FAKE_RATES = { date: "2000-01-01", unitsPerEuro: FAKE_UNITS_PER_EURO };

async function copySamplePhoto({ photoStore }: Services, { bottle }: BottleRecord): Promise<void> {
  const sample = Object.entries(SAMPLE_PHOTOS).find(([name]) => name.startsWith(bottle.distillery));
  if (!sample || !bottle.photoPath) return;
  await photoStore.copyPhoto(await loadSamplePhoto(sample[1]), bottle.photoPath);
}

async function addRecords(services: Services, records: BottleRecord[]): Promise<void> {
  const { collection, exchangeRates, valuePoints } = createStores(services);
  await Promise.all(records.map((record) => copySamplePhoto(services, record)));
  await collection.getState().restoreRecords(records);
  await valuePoints.getState().restorePoints(createSampleValuePoints(records));
  await exchangeRates.getState().mergeRates(FAKE_RATES);
  await reloadAppAsync();
}

async function deleteCollection(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => COLLECTION_KEY.test(key));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  await reloadAppAsync();
}

function addStorageScenario(storage: KeyValueStorage): KeyValueStorage {
  const getStorage = registerScenario("bottle storage (reads after a reload)", {
    device: storage,
    "writes fail": failBottleWrites(storage),
    "a sample is unreadable": failBottleRead(storage, "sample-2"),
    "loading fails": failKeyListing(storage),
  });
  return {
    getItem: (key) => getStorage().getItem(key),
    setItem: (key, value) => getStorage().setItem(key, value),
    removeItem: (key) => getStorage().removeItem(key),
    getAllKeys: () => getStorage().getAllKeys(),
    multiGet: (keys) => getStorage().multiGet(keys),
  };
}

export function createCollectionStandIns(deviceServices: Services): Partial<Services> {
  const { storage } = deviceServices;
  const photoStore = Platform.OS === "web" ? browserPhotoStore : deviceServices.photoStore;
  const services = { ...deviceServices, photoStore };

  registerAction("Add sample bottles", () => addRecords(services, createSampleRecords()));
  registerAction("Add 200 bottles", () =>
    addRecords(services, generateRecords(200, 1, randomUUID)),
  );
  registerAction("Add 2,000 bottles", () =>
    addRecords(services, generateRecords(2000, 1, randomUUID)),
  );
  registerAction("Delete all bottles", () => deleteCollection(storage));

  return { photoStore, storage: addStorageScenario(storage) };
}
