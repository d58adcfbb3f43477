import type { ZodType } from "zod";

import { type BottleRecord, photoNameSchema } from "@/lib/collection/bottle";
import { parseStoredValue } from "@/lib/storage/stored-value";

import {
  type BackupContents,
  BackupFileError,
  BOTTLES_PREFIX,
  bottlesSchema,
  CHECKSUMS_NAME,
  type ComputeSha256,
  FORMAT_VERSION,
  formatChecksumLine,
  MANIFEST_NAME,
  manifestSchema,
  PHOTOS_PREFIX,
  type ReportProgress,
  VALUES_NAME,
  valuesSchema,
  versionSchema,
} from "./backup-format";
import {
  type Bytes,
  type ByteSource,
  listTarEntries,
  readFirstTarName,
  type TarEntry,
} from "./tar";

const MAX_ENTRY_BYTES = 32 * 1024 * 1024;

export type VerifiedBackup = BackupContents & {
  /** Reads from the source, which must still be open. Returns null for a photo that it lacks. */
  readPhoto: (name: string) => Bytes | null;
};

function readEntry(source: ByteSource, { name, offset, size }: TarEntry): Bytes {
  if (size > MAX_ENTRY_BYTES) throw new BackupFileError("damaged", `${name} has ${size} bytes`);
  return source.readBytes(offset, size);
}

function parseJson<Value>(name: string, content: Bytes, schema: ZodType<Value>): Value {
  const parsed = parseStoredValue(new TextDecoder().decode(content), schema);
  if (parsed.status !== "valid") throw new BackupFileError("damaged", `${name} is invalid`);
  return parsed.value;
}

function readManifest(source: ByteSource): { createdAt: string } {
  if (readFirstTarName(source) !== MANIFEST_NAME) {
    throw new BackupFileError("foreign", `the first entry is not ${MANIFEST_NAME}`);
  }
  const [entry] = listTarEntries(source);
  if (!entry) throw new BackupFileError("damaged", `${MANIFEST_NAME} is truncated`);
  const content = readEntry(source, entry);
  const { version } = parseJson(MANIFEST_NAME, content, versionSchema);
  if (version > FORMAT_VERSION) throw new BackupFileError("newer", `version is ${version}`);
  return parseJson(MANIFEST_NAME, content, manifestSchema);
}

/**
 * Checks every entry against its checksum and schema, holding one photo in memory at a time.
 * Rejects with a BackupFileError unless the whole file is intact.
 */
export async function readBackup(
  source: ByteSource,
  computeSha256: ComputeSha256,
  reportProgress: ReportProgress,
): Promise<VerifiedBackup> {
  const { createdAt } = readManifest(source);
  const records: BottleRecord[] = [];
  const photoEntries = new Map<string, TarEntry>();
  let values: Pick<BackupContents, "valuePoints" | "exchangeRates"> | null = null;
  let checksums = "";

  function readPhoto(name: string): Bytes | null {
    const entry = photoEntries.get(name);
    return entry ? readEntry(source, entry) : null;
  }

  for (const entry of listTarEntries(source)) {
    const { name } = entry;
    const content = readEntry(source, entry);
    if (name === CHECKSUMS_NAME) {
      if (!values || new TextDecoder().decode(content) !== checksums) break;
      return { createdAt, records, ...values, readPhoto };
    }

    checksums += formatChecksumLine(name, await computeSha256(content));
    const photoName = name.slice(PHOTOS_PREFIX.length);
    if (name.startsWith(PHOTOS_PREFIX) && photoNameSchema.safeParse(photoName).success) {
      photoEntries.set(photoName, entry);
    } else if (name.startsWith(BOTTLES_PREFIX)) {
      for (const record of parseJson(name, content, bottlesSchema)) records.push(record);
    } else if (name === VALUES_NAME) {
      values = parseJson(name, content, valuesSchema);
    } else if (name !== MANIFEST_NAME) {
      throw new BackupFileError("damaged", `unexpected entry ${name}`);
    }
    await reportProgress(entry.offset / source.size);
  }
  throw new BackupFileError("damaged", `${CHECKSUMS_NAME} is missing or does not match`);
}
