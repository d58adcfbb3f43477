import { createKeyedQueue } from "@/lib/async/keyed-queue";
import { type BottleRecord, bottleRecordSchema } from "@/lib/collection/bottle";
import { mergeBottleRecords } from "@/lib/collection/bottle-record";

import { createRecordTable } from "./record-table";
import type { Services } from "./services";

/**
 * The stored bottles and their photos. Writes to one bottle run in order, and memory changes only
 * after the write has succeeded. A photo is written before its record and deleted after it, so an
 * interruption can leave an orphaned photo but never a record without its photo.
 */
export function createBottleRepository({
  storage,
  photoStore,
}: Pick<Services, "storage" | "photoStore">) {
  const table = createRecordTable(storage, "bottle", bottleRecordSchema);
  const enqueueTask = createKeyedQueue();
  const records = new Map<string, BottleRecord>();
  const deletedIds = new Set<string>();
  let unreadableIds = new Set<string>();

  async function writeRecord(record: BottleRecord): Promise<void> {
    const { id } = record.bottle;
    await table.write(id, record);
    records.set(id, record);
    unreadableIds.delete(id);
  }

  return {
    getRecord: (id: string): BottleRecord | undefined => records.get(id),
    getRecords: (): BottleRecord[] => [...records.values()],
    getUnreadableCount: (): number => unreadableIds.size,

    async loadRecords(): Promise<void> {
      const stored = await table.readAll();
      // A write or deletion that finished during the read is newer than the text that was read.
      const isUnknown = (id: string) => !records.has(id) && !deletedIds.has(id);
      for (const record of stored.values) {
        if (isUnknown(record.bottle.id)) records.set(record.bottle.id, record);
      }
      unreadableIds = new Set(stored.unreadableIds.filter(isUnknown));
    },

    /** Call only after `loadRecords`, and before any save or restore can be in progress. */
    async deleteOrphanedPhotos(): Promise<void> {
      // An unreadable record may refer to any of the photos.
      if (unreadableIds.size > 0) return;
      const usedNames = new Set([...records.values()].map(({ bottle }) => bottle.photoPath));
      const orphanedNames = (await photoStore.listPhotoNames()).filter(
        (name) => !usedNames.has(name),
      );
      await Promise.allSettled(orphanedNames.map(photoStore.deletePhoto));
    },

    async addRecord(record: BottleRecord, sourcePhotoUri: string | null): Promise<void> {
      const { photoPath } = record.bottle;
      if (sourcePhotoUri && photoPath) await photoStore.copyPhoto(sourcePhotoUri, photoPath);
      await writeRecord(record);
    },

    /** Writes nothing when the bottle is gone or `update` returns its argument. */
    updateRecord(id: string, update: (record: BottleRecord) => BottleRecord): Promise<void> {
      return enqueueTask(id, async () => {
        const current = records.get(id);
        if (!current) return;
        const updated = update(current);
        if (updated !== current) await writeRecord(updated);
      });
    },

    mergeRecord(restored: BottleRecord): Promise<void> {
      const { id } = restored.bottle;
      return enqueueTask(id, async () => {
        // Memory lacks the record if loading failed, so storage decides whether it exists.
        const stored = await table.read(id);
        if (stored.status === "invalid") await table.archive(id);
        const isNew = stored.status !== "valid";
        await writeRecord(isNew ? restored : mergeBottleRecords(stored.value, restored));
      });
    },

    deleteRecord(id: string): Promise<void> {
      return enqueueTask(id, async () => {
        const record = records.get(id);
        if (!record) return;
        await table.remove(id);
        records.delete(id);
        deletedIds.add(id);
        const { photoPath } = record.bottle;
        // The next launch deletes the photo if this fails.
        if (photoPath) await photoStore.deletePhoto(photoPath).catch(() => {});
      });
    },
  };
}
