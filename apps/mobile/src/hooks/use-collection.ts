import { useMemo } from "react";

import type { BottleRecord, CollectionValuePoint } from "@/lib/collection/bottle";
import { type CollectionTotal, computeCollectionTotal } from "@/lib/collection/collection-total";

import { useServices } from "./use-services";
import { useAppStore } from "./use-stores";

/** Excludes pending deletions. The order is unspecified. */
export function useBottleRecords(): BottleRecord[] {
  return useAppStore("collection", (state) => state.records);
}

export function useBottleRecord(id: string): BottleRecord | undefined {
  return useAppStore("collection", (state) => state.records.find(({ bottle }) => bottle.id === id));
}

/** Returns the total and its lines in the display currency. */
export function useCollectionTotal(): CollectionTotal {
  const records = useBottleRecords();
  const currency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  return useMemo(
    () => computeCollectionTotal(records, currency, unitsPerEuro),
    [records, currency, unitsPerEuro],
  );
}

/** Oldest first. Each point is in the currency that it was recorded in. */
export function useValuePoints(): CollectionValuePoint[] {
  return useAppStore("valuePoints", (state) => state.points);
}

export function usePhotoUri(photoPath: string | null): string | null {
  const { photoStore } = useServices();
  return useMemo(() => photoPath && photoStore.getPhotoUri(photoPath), [photoStore, photoPath]);
}
