import type { ReportProgress } from "@/lib/backup/backup-format";
import type { VerifiedBackup } from "@/lib/backup/read-backup";
import { writeBackup } from "@/lib/backup/write-backup";
import type { BottleRecord } from "@/lib/collection/bottle";
import { formatLocalDate } from "@/lib/dates/local-date";
import type { Services } from "@/services/services";

import type { Stores } from "./create-stores";

// Each batch re-renders the collection once.
const RESTORE_BATCH_SIZE = 200;

type BackupStores = Pick<Stores, "collection" | "exchangeRates" | "valuePoints">;

/** The counts include quantity, as the collection's own count does. */
export type RestorePreview = { createdAt: string; newCount: number; existingCount: number };

function countBottles(records: BottleRecord[]): number {
  return records.reduce((count, { bottle }) => count + bottle.quantity, 0);
}

export function shareBackup(
  stores: BackupStores,
  { backupFiles, photoStore }: Pick<Services, "backupFiles" | "photoStore">,
  reportProgress: ReportProgress,
): Promise<void> {
  stores.collection.getState().publishRecords();
  const now = new Date();
  const { date, unitsPerEuro } = stores.exchangeRates.getState();
  const contents = {
    createdAt: now.toISOString(),
    records: stores.collection.getState().records,
    valuePoints: stores.valuePoints.getState().points,
    exchangeRates: date === null ? null : { date, unitsPerEuro },
  };
  const { computeSha256 } = backupFiles;
  const { readPhoto } = photoStore;
  return backupFiles.shareFile(`dramworth-backup-${formatLocalDate(now)}.tar`, (writeBytes) =>
    writeBackup(contents, { writeBytes, readPhoto, computeSha256, reportProgress }),
  );
}

export function previewRestore(
  { collection }: BackupStores,
  { createdAt, records }: VerifiedBackup,
): RestorePreview {
  const { getRecord } = collection.getState();
  const newCount = countBottles(records.filter(({ bottle }) => !getRecord(bottle.id)));
  return { createdAt, newCount, existingCount: countBottles(records) - newCount };
}

/** Merges by id and deletes nothing, so repeating it after a failure adds the remainder. */
export async function restoreBackup(
  { collection, exchangeRates, valuePoints }: BackupStores,
  { photoStore }: Pick<Services, "photoStore">,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<void> {
  const { records: currentRecords, restoreRecords } = collection.getState();
  // A file that no bottle refers to may be the partial write of a failed restore.
  const usedNames = new Set(currentRecords.map(({ bottle }) => bottle.photoPath));
  const keptNames = new Set(
    (await photoStore.listPhotoNames()).filter((name) => usedNames.has(name)),
  );

  // The rates come first, so that restored bottles never show as unpriced.
  if (backup.exchangeRates) await exchangeRates.getState().mergeRates(backup.exchangeRates);
  for (let start = 0; start < backup.records.length; start += RESTORE_BATCH_SIZE) {
    const batch = backup.records.slice(start, start + RESTORE_BATCH_SIZE);
    for (const [index, { bottle }] of batch.entries()) {
      const name = bottle.photoPath;
      const photo = name !== null && !keptNames.has(name) && backup.readPhoto(name);
      if (photo) await photoStore.writePhoto(name, photo);
      await reportProgress((start + index) / backup.records.length);
    }
    await restoreRecords(batch);
  }
  await valuePoints.getState().restorePoints(backup.valuePoints);
  // A point from earlier today lacks the restored bottles, and would chart as a false drop.
  const { points, recordValuePoint } = valuePoints.getState();
  if (points.some(({ date }) => date === formatLocalDate(new Date()))) await recordValuePoint();
}
