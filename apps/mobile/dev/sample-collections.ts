import { format, subDays } from "date-fns";

import type { BottleMatch, BottleRecord, CollectionValuePoint } from "@/lib/collection/bottle";
import { appendSnapshot, createBottleRecord } from "@/lib/collection/bottle-record";
import { computeCollectionTotal } from "@/lib/collection/collection-total";
import { estimateValue } from "@/lib/valuation/value-estimate";

import { createSale, createValuation } from "./fakes/valuation-clients";

type Sample = {
  match: BottleMatch;
  /** The typical price in pounds. */
  price: number;
};

function createSample(
  catalogId: string,
  distillery: string,
  ageYears: number,
  region: string,
  price: number,
  overrides: Partial<BottleMatch> = {},
): Sample {
  const match = {
    catalogId,
    distillery,
    expression: `${ageYears} Year Old`,
    ageYears,
    region,
    abv: 43,
    bottling: null,
    cask: null,
    bottler: null,
    vintage: null,
    volumeMl: 700,
    confidence: 0.94,
    ...overrides,
  };
  return { match, price };
}

// The ids are those of the starter catalog, so a refresh works against the development server.
const SAMPLES = [
  createSample("springbank-15yo", "Springbank", 15, "Campbeltown", 220, {
    abv: 46,
    cask: "Sherry",
  }),
  createSample("macallan-18yo-oak-sherry", "Macallan", 18, "Speyside", 265, {
    expression: "18 Year Old Sherry Oak",
    cask: "Oloroso sherry",
  }),
  createSample("yamazaki-12yo", "Yamazaki", 12, "Osaka", 105),
  createSample("lagavulin-16yo", "Lagavulin", 16, "Islay", 68),
  createSample("ardbeg-10yo", "Ardbeg", 10, "Islay", 42, { abv: 46 }),
  createSample("talisker-10yo", "Talisker", 10, "Islands", 36, { abv: 45.8 }),
  createSample("highland-park-18yo", "Highland Park", 18, "Islands", 88),
  createSample("glenfarclas-25yo", "Glenfarclas", 25, "Speyside", 150),
  createSample("redbreast-12yo", "Redbreast", 12, "Ireland", 44, { abv: 40 }),
  createSample("glendronach-15yo", "GlenDronach", 15, "Highlands", 72, { abv: 46 }),
];

const UNCATALOGUED_MATCH: BottleMatch = {
  ...createSample("", "Caol Ila", 0, "Islay", 0).match,
  catalogId: null,
  expression: "2010",
  ageYears: null,
  vintage: 2010,
  bottler: "Signatory",
};

/** Each hammer price as a multiple of the median. */
const PRICE_FACTORS = [1.05, 1.02, 1.32, 1, 1.09, 1.14, 1, 0.93, 0.95, 0.89, 0.82, 0.77];

function createAuctionValuation(price: number) {
  return createValuation({
    sales: PRICE_FACTORS.map((factor, index) =>
      createSale(Math.round(price * factor) * 100, index + 1),
    ),
  });
}

function createRecord(id: string, match: BottleMatch, daysAgo: number): BottleRecord {
  return createBottleRecord(id, match, null, subDays(new Date(), daysAgo));
}

/** Returns five bottles, with an auction, a retail and no price among them. */
export function createSampleRecords(): BottleRecord[] {
  const records = SAMPLES.slice(0, 4).map(({ match, price }, index) => {
    const id = `sample-${index}`;
    const isRetail = index === 3;
    const valuation = isRetail
      ? createValuation({ sales: [], retail: price * 100 })
      : createAuctionValuation(price);
    const estimate = estimateValue(valuation, subDays(new Date(), index));
    const record = createRecord(id, match, 6 + index);
    record.bottle.photoPath = `${id}.jpg`;
    return appendSnapshot(record, { ...estimate, id: `${id}-snapshot`, bottleId: id });
  });
  Object.assign(records[0]!.bottle, {
    quantity: 2,
    notes: "Bought at the distillery shop.",
    pricePaid: { amount: 18_500, currency: "GBP" },
  });
  return [...records, createRecord("sample-4", UNCATALOGUED_MATCH, 12)];
}

/** Returns `bottleCount` bottles without photos, each valued once a day for `snapshotCount` days. */
export function generateRecords(
  bottleCount: number,
  snapshotCount: number,
  createId: () => string,
): BottleRecord[] {
  const estimatesBySample = SAMPLES.map(({ price }) =>
    Array.from({ length: snapshotCount }, (_, index) =>
      estimateValue(
        createAuctionValuation(price + index),
        subDays(new Date(), snapshotCount - index),
      ),
    ),
  );
  return Array.from({ length: bottleCount }, (_, index) => {
    const sampleIndex = index % SAMPLES.length;
    const match = { ...SAMPLES[sampleIndex]!.match, bottling: `Batch ${index + 1}` };
    const bottleId = createId();
    return estimatesBySample[sampleIndex]!.reduce(
      (record, estimate) => appendSnapshot(record, { ...estimate, id: createId(), bottleId }),
      createRecord(bottleId, match, snapshotCount + index),
    );
  });
}

/** Returns a point every five days for 14 months, rising to the total of `records`. */
export function createSampleValuePoints(records: BottleRecord[]): CollectionValuePoint[] {
  const { amount, currency } = computeCollectionTotal(records, "GBP", {}).total;
  return Array.from({ length: 85 }, (_, index) => ({
    date: format(subDays(new Date(), index * 5), "yyyy-MM-dd"),
    total: Math.round(amount * (1 - index * 0.0025 - 0.012 * Math.sin(index / 2.5) ** 2)),
    currency,
  })).reverse();
}
