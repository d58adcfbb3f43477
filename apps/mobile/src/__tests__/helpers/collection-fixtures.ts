import { createMemoryPhotoStore } from "@dev/fakes/memory-photo-store";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

export const EXCHANGE_RATES = {
  date: "2027-01-08",
  unitsPerEuro: { GBP: 0.8, USD: 1.25, JPY: 160 },
};

export function createIdentity(overrides = {}) {
  return {
    distillery: "Springbank",
    expression: "15 Year Old",
    ageYears: 15,
    bottling: null,
    region: "Campbeltown",
    cask: "Oloroso sherry",
    abv: 46,
    bottler: null,
    vintage: null,
    volumeMl: 700,
    catalogId: "springbank-15",
    ...overrides,
  };
}

export function createEstimate(overrides = {}) {
  return {
    takenAt: "2027-01-04T12:00:00.000Z",
    kind: "auction",
    typical: 22000,
    low: 17000,
    high: 29000,
    salesCount: 12,
    currency: "GBP",
    windowMonths: 24,
    listingsUrl: "https://auctions.example/search?q=springbank+15",
    sourceNames: ["Sample data"],
    retailSource: null,
    latestSale: null,
    volumeMl: 700,
    ...overrides,
  };
}

export const UNPRICED = { kind: "none", typical: null, low: null, high: null, salesCount: 0 };

/** `snapshotOverrides` of null gives a bottle that was never valued. */
export function createRecord(bottleOverrides = {}, snapshotOverrides = {}) {
  const bottle = {
    ...createIdentity(),
    confidence: 0.94,
    id: "bottle-1",
    createdAt: "2027-01-04T12:00:00.000Z",
    photoPath: null,
    quantity: 1,
    notes: "",
    pricePaid: null,
    ...bottleOverrides,
  };
  const snapshot = snapshotOverrides && {
    id: `${bottle.id}-snapshot`,
    bottleId: bottle.id,
    ...createEstimate(snapshotOverrides),
  };
  return { bottle, snapshot, earlierSnapshots: [] };
}

export function getBottleKey(id) {
  return `dramworth:v1:bottle:${id}`;
}

/** Returns storage entries, for `createMemoryStorage` or Playwright's `app.open`. */
export function createCollectionEntries(
  records,
  { valuePoints = [], rates = EXCHANGE_RATES } = {},
) {
  const entries = [
    ...records.map((record) => [getBottleKey(record.bottle.id), record]),
    ...valuePoints.map((point) => [`dramworth:v1:value-point:${point.date}`, point]),
    ...(rates ? [["dramworth:v1:exchange-rates:latest", rates]] : []),
  ];
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

/** Returns a `storage` that holds `records`, and a `photoStore` with a file for each photoPath. */
export function createCollectionServices(records, options = {}) {
  const photoNames = records.flatMap(({ bottle }) => bottle.photoPath ?? []);
  return {
    storage: createMemoryStorage(createCollectionEntries(records, options)),
    photoStore: createMemoryPhotoStore(
      Object.fromEntries(photoNames.map((name) => [name, new TextEncoder().encode(name)])),
    ),
  };
}

export async function readStoredRecord(storage, id) {
  return JSON.parse(await storage.getItem(getBottleKey(id)));
}
