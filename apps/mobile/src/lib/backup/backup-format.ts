/** The names and schemas of the file that docs/backup-format.md describes. */
import { z } from "zod";

import {
  type BottleRecord,
  bottleRecordSchema,
  collectionValuePointSchema,
  exchangeRatesSchema,
} from "@/lib/collection/bottle";

import type { Bytes } from "./tar";

export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = "dramworth-backup.json";
export const VALUES_NAME = "values.json";
export const CHECKSUMS_NAME = "SHA256SUMS";
export const BOTTLES_PREFIX = "bottles/";
export const PHOTOS_PREFIX = "photos/";

/** Every version must keep `version`, which is read before anything else. */
export const versionSchema = z.object({ version: z.int().positive() });
export const manifestSchema = versionSchema.extend({ createdAt: z.iso.datetime() });
export const bottlesSchema = z.array(bottleRecordSchema);
export const valuesSchema = z.object({
  valuePoints: z.array(collectionValuePointSchema),
  exchangeRates: exchangeRatesSchema.nullable(),
});

export type BackupContents = z.infer<typeof valuesSchema> & {
  createdAt: string;
  records: BottleRecord[];
};

export type ComputeSha256 = (bytes: Bytes) => Promise<ArrayBuffer>;

/** `ratio` is from 0 to 1. A rejection stops the task. */
export type ReportProgress = (ratio: number) => Promise<void>;

/** Returns the line that `sha256sum` prints for an entry. */
export function formatChecksumLine(name: string, digest: ArrayBuffer): string {
  const digits = Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0"));
  return `${digits.join("")}  ${name}\n`;
}

export type BackupFileProblem = "foreign" | "damaged" | "newer";

export class BackupFileError extends Error {
  constructor(
    readonly problem: BackupFileProblem,
    detail: string,
  ) {
    super(`Backup file is ${problem}: ${detail}`);
    this.name = "BackupFileError";
  }
}
