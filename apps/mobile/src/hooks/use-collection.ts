import { useMemo } from "react";

import type { BottleRecord, CollectionValuePoint } from "@/lib/collection/bottle";
import { type CollectionTotal, computeCollectionTotal } from "@/lib/collection/collection-total";
import { createValuePoint, replaceValuePoint } from "@/lib/collection/value-point";
import { isCollectionComplete } from "@/stores/collection-store";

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

/**
 * Oldest first, each in the currency that it was recorded in. Points are stored only at launch and
 * after a refresh, so today's is replaced by the current total unless that is incomplete.
 */
export function useValuePoints(): CollectionValuePoint[] {
  const points = useAppStore("valuePoints", (state) => state.points);
  const records = useBottleRecords();
  const isComplete = useAppStore("collection", isCollectionComplete);
  const currency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  return useMemo(() => {
    const point = isComplete && createValuePoint(records, currency, unitsPerEuro, new Date());
    return point ? replaceValuePoint(points, point) : points;
  }, [points, records, isComplete, currency, unitsPerEuro]);
}

export function usePhotoUri(photoPath: string | null): string | null {
  const { photoStore } = useServices();
  return useMemo(() => photoPath && photoStore.getPhotoUri(photoPath), [photoStore, photoPath]);
}
