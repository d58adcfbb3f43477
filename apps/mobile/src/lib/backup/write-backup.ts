import {
  type BackupContents,
  BOTTLES_PREFIX,
  CHECKSUMS_NAME,
  type ComputeSha256,
  FORMAT_VERSION,
  formatChecksumLine,
  MANIFEST_NAME,
  PHOTOS_PREFIX,
  type ReportProgress,
  VALUES_NAME,
} from "./backup-format";
import { type Bytes, type WriteBytes, writeTarEnd, writeTarEntry } from "./tar";

// Small enough that encoding or validating one entry takes about a frame.
const RECORDS_PER_ENTRY = 20;

type BackupWriterOptions = {
  writeBytes: WriteBytes;
  readPhoto: (name: string) => Promise<Uint8Array | null>;
  computeSha256: ComputeSha256;
  reportProgress: ReportProgress;
};

/** Holds one photo in memory at a time. A photo whose file is missing or empty is left out. */
export async function writeBackup(
  { createdAt, records, valuePoints, exchangeRates }: BackupContents,
  { writeBytes, readPhoto, computeSha256, reportProgress }: BackupWriterOptions,
): Promise<void> {
  const modifiedAt = new Date(createdAt);
  const encoder = new TextEncoder();
  let checksums = "";

  async function addEntry(name: string, content: Uint8Array): Promise<void> {
    checksums += formatChecksumLine(name, await computeSha256(content as Bytes));
    writeTarEntry(writeBytes, name, content, modifiedAt);
  }

  function addJsonEntry(name: string, value: unknown): Promise<void> {
    return addEntry(name, encoder.encode(JSON.stringify(value)));
  }

  await addJsonEntry(MANIFEST_NAME, { version: FORMAT_VERSION, createdAt });
  await addJsonEntry(VALUES_NAME, { valuePoints, exchangeRates });
  for (const [index, { bottle }] of records.entries()) {
    if (index % RECORDS_PER_ENTRY === 0) {
      const name = `${BOTTLES_PREFIX}${index / RECORDS_PER_ENTRY}.json`;
      await addJsonEntry(name, records.slice(index, index + RECORDS_PER_ENTRY));
    }
    const photo = bottle.photoPath && (await readPhoto(bottle.photoPath));
    if (photo && photo.length > 0) await addEntry(`${PHOTOS_PREFIX}${bottle.photoPath}`, photo);
    await reportProgress((index + 1) / records.length);
  }
  writeTarEntry(writeBytes, CHECKSUMS_NAME, encoder.encode(checksums), modifiedAt);
  writeTarEnd(writeBytes);
}
