import { useDeferredValue, useMemo } from "react";

import type { BottleRecord } from "@/lib/collection/bottle";
import { searchRecords } from "@/lib/collection/collection-search";
import { createCollectionSorter } from "@/lib/collection/collection-sort";
import type { CollectionLine } from "@/lib/collection/collection-total";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";

/** Returns the records of `lines` that match `query`, in the saved sort order. */
export function useListedRecords(lines: CollectionLine[], query: string): BottleRecord[] {
  const { locale } = useLocalizer();
  const order = useAppStore("settings", (state) => state.collectionSort);
  // The search field shows each keystroke before the list is filtered.
  const deferredQuery = useDeferredValue(query);
  const sortLines = useMemo(() => createCollectionSorter(locale), [locale]);
  const sortedRecords = useMemo(() => sortLines(lines, order), [sortLines, lines, order]);
  return useMemo(() => searchRecords(sortedRecords, deferredQuery), [sortedRecords, deferredQuery]);
}
