import { z } from "zod";

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_NOTES_LENGTH = 500;

const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const amountSchema = z.int().nonnegative();
// A restored backup can hold any text here, and the app opens these links.
const linkSchema = z
  .string()
  .regex(/^https?:\/\//i)
  .nullable()
  .catch(null);

/** Excludes path separators, so a name cannot leave the photo directory. */
export const photoNameSchema = z.string().regex(/^[\w-]+\.jpg$/);

const bottleIdentitySchema = z.object({
  distillery: z.string(),
  expression: z.string(),
  ageYears: z.number().nullable(),
  bottling: z.string().nullable(),
  region: z.string().nullable(),
  cask: z.string().nullable(),
  abv: z.number().nullable(),
  bottler: z.string().nullable(),
  vintage: z.number().nullable(),
  volumeMl: z.number().nullable(),
  catalogId: z.string().nullable(),
});

export const bottleMatchSchema = bottleIdentitySchema.extend({
  confidence: z.number().min(0).max(1),
});

const bottleSchema = bottleMatchSchema.extend({
  id: z.string().regex(/^[\w-]+$/),
  createdAt: z.iso.datetime(),
  /** A file name in the photo directory; null for a bottle added by name. */
  photoPath: photoNameSchema.nullable(),
  quantity: z.int().min(MIN_QUANTITY).max(MAX_QUANTITY),
  notes: z.string().max(MAX_NOTES_LENGTH),
  /** The price of one bottle. */
  pricePaid: z.object({ amount: amountSchema, currency: currencySchema }).nullable(),
});

const valueSnapshotSchema = z.object({
  id: z.string(),
  bottleId: z.string(),
  takenAt: z.iso.datetime(),
  kind: z.enum(["auction", "retail", "none"]),
  typical: amountSchema.nullable(),
  low: amountSchema.nullable(),
  high: amountSchema.nullable(),
  salesCount: z.int().nonnegative(),
  currency: currencySchema,
  windowMonths: z.int(),
  listingsUrl: linkSchema,
  sourceNames: z.array(z.string()),
  retailSource: z
    .object({ name: z.string(), market: z.string(), date: z.iso.date(), includesTax: z.boolean() })
    .nullable(),
  latestSale: z
    .object({
      soldAt: z.iso.date(),
      hammer: amountSchema,
      auctionHouse: z.string(),
      url: linkSchema,
    })
    .nullable(),
  volumeMl: z.number(),
});

export const bottleRecordSchema = z.object({
  bottle: bottleSchema,
  /** The latest snapshot; null until the bottle has been valued. */
  snapshot: valueSnapshotSchema.nullable(),
  /** Oldest first, each encoded by `encodeSnapshot`. */
  earlierSnapshots: z.array(z.string()),
});

export const collectionValuePointSchema = z.object({
  /** The local calendar day. */
  date: z.iso.date(),
  total: z.number().nonnegative(),
  currency: currencySchema,
});

export const exchangeRatesSchema = z.object({
  date: z.iso.date(),
  unitsPerEuro: z.record(currencySchema, z.number().positive()),
});

export type BottleIdentity = z.infer<typeof bottleIdentitySchema>;
export type BottleMatch = z.infer<typeof bottleMatchSchema>;
export type Bottle = z.infer<typeof bottleSchema>;
export type ValueSnapshot = z.infer<typeof valueSnapshotSchema>;
export type BottleRecord = z.infer<typeof bottleRecordSchema>;
export type CollectionValuePoint = z.infer<typeof collectionValuePointSchema>;
