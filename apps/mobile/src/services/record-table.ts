import type { ZodType } from "zod";

import { parseStoredValue, type StoredValue } from "@/lib/storage/stored-value";

import type { KeyValueStorage } from "./key-value-storage";

// Bounds the JSON text that is in memory at once.
const READ_BATCH_SIZE = 100;

/** Records of one kind, each under its own storage key, validated on read and on write. */
type RecordTable<Value> = {
  /** Rejects when the keys cannot be listed. An unreadable record is reported, never changed. */
  readAll: () => Promise<{ values: Value[]; unreadableIds: string[] }>;
  read: (id: string) => Promise<StoredValue<Value>>;
  write: (id: string, value: Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Copies the text of an invalid record to another key, so that a write cannot lose it. */
  archive: (id: string) => Promise<void>;
};

export function createRecordTable<Value>(
  storage: KeyValueStorage,
  tableName: string,
  schema: ZodType<Value>,
): RecordTable<Value> {
  const keyPrefix = `dramworth:v1:${tableName}:`;

  async function readBatch(keys: string[]): Promise<readonly [string, string | null][]> {
    try {
      return await storage.multiGet(keys);
    } catch {
      // One unreadable key fails its whole batch.
      return Promise.all(
        keys.map(async (key): Promise<[string, string | null]> => [
          key,
          await storage.getItem(key).catch(() => null),
        ]),
      );
    }
  }

  return {
    readAll: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const values: Value[] = [];
      const unreadableIds: string[] = [];
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        for (const [key, text] of await readBatch(keys.slice(start, start + READ_BATCH_SIZE))) {
          const stored = parseStoredValue(text, schema);
          if (stored.status === "valid") values.push(stored.value);
          else unreadableIds.push(key.slice(keyPrefix.length));
        }
      }
      return { values, unreadableIds };
    },
    read: async (id) => parseStoredValue(await storage.getItem(keyPrefix + id), schema),
    write: async (id, value) =>
      storage.setItem(keyPrefix + id, JSON.stringify(schema.parse(value))),
    remove: (id) => storage.removeItem(keyPrefix + id),
    archive: async (id) => {
      const text = await storage.getItem(keyPrefix + id);
      if (text !== null) await storage.setItem(`dramworth:v1:archived-${tableName}:${id}`, text);
    },
  };
}
