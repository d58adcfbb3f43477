import type { KeyValueStorage } from "@/services/key-value-storage";

const BOTTLE_KEY_PREFIX = "dramworth:v1:bottle:";

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error("The fake storage failed"));
}

/** Rejects every write and removal of a bottle. */
export function failBottleWrites(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, value) =>
      key.startsWith(BOTTLE_KEY_PREFIX) ? rejectOperation() : storage.setItem(key, value),
    removeItem: (key) =>
      key.startsWith(BOTTLE_KEY_PREFIX) ? rejectOperation() : storage.removeItem(key),
  };
}

export function failKeyListing(storage: KeyValueStorage): KeyValueStorage {
  return { ...storage, getAllKeys: rejectOperation };
}

/** Rejects each read that includes the bottle, as Android does for an oversized value. */
export function failBottleRead(storage: KeyValueStorage, bottleId: string): KeyValueStorage {
  const failingKey = BOTTLE_KEY_PREFIX + bottleId;
  return {
    ...storage,
    getItem: (key) => (key === failingKey ? rejectOperation() : storage.getItem(key)),
    multiGet: (keys) => (keys.includes(failingKey) ? rejectOperation() : storage.multiGet(keys)),
  };
}
