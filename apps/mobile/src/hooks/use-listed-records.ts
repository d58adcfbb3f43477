import { useMemo } from "react";

import type { BottleRecord } from "@/lib/collection/bottle";
import { searchRecords } from "@/lib/collection/collection-search";
import { createCollectionSorter } from "@/lib/collection/collection-sort";
import type { CollectionLine } from "@/lib/collection/collection-total";

import { useDebouncedValue } from "./use-debounced-value";
import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";

const SEARCH_DELAY_MS = 180;

/** Returns the records of `lines` that match `query`, in the saved sort order. */
export function useListedRecords(lines: CollectionLine[], query: string): BottleRecord[] {
  const { locale } = useLocalizer();
  const order = useAppStore("settings", (state) => state.collectionSort);
  // The list lays out new rows synchronously, which would delay the next keystroke.
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const appliedQuery = query === "" ? "" : debouncedQuery;
  const sortLines = useMemo(() => createCollectionSorter(locale), [locale]);
  const sortedRecords = useMemo(() => sortLines(lines, order), [sortLines, lines, order]);
  return useMemo(() => searchRecords(sortedRecords, appliedQuery), [sortedRecords, appliedQuery]);
}
