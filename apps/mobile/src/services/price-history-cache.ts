import { type PriceHistory, priceHistorySchema } from "@/lib/charts/price-history";
import { parseStoredValue } from "@/lib/storage/stored-value";

import type { KeyValueStorage } from "./key-value-storage";

const KEY_PREFIX = "dramworth:v1:price-history:";

export async function readPriceHistory(
  storage: KeyValueStorage,
  catalogId: string,
): Promise<PriceHistory | null> {
  const stored = parseStoredValue(
    await storage.getItem(KEY_PREFIX + catalogId),
    priceHistorySchema,
  );
  return stored.status === "valid" ? stored.value : null;
}

/** Also removes the history of every bottling that is not in `savedCatalogIds`. */
export async function writePriceHistory(
  storage: KeyValueStorage,
  catalogId: string,
  history: PriceHistory,
  savedCatalogIds: ReadonlySet<string | null>,
): Promise<void> {
  await storage.setItem(KEY_PREFIX + catalogId, JSON.stringify(history));
  const staleKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !savedCatalogIds.has(key.slice(KEY_PREFIX.length)),
  );
  await Promise.all(staleKeys.map((key) => storage.removeItem(key)));
}
