import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { toPriceHistory } from "@/lib/charts/price-history";
import { readPriceHistory, writePriceHistory } from "@/services/price-history-cache";

import { useServices } from "./use-services";
import { useAppStore, useStores } from "./use-stores";
import { useValuation } from "./use-valuation";

/** Returns the server's history, or the cached one until it arrives. Saved bottles are cached. */
export function usePriceHistory(catalogId: string | null) {
  const { storage } = useServices();
  const { collection } = useStores();
  const isSaved = useAppStore("collection", (state) =>
    state.records.some(({ bottle }) => bottle.catalogId === catalogId),
  );
  const { data, dataUpdatedAt, isFetching, refetch } = useValuation(catalogId);
  const fetchedHistory = useMemo(
    () => data && toPriceHistory(data, new Date(dataUpdatedAt)),
    [data, dataUpdatedAt],
  );
  const cache = useQuery({
    queryKey: ["cached-price-history", catalogId],
    queryFn: () => (catalogId === null ? null : readPriceHistory(storage, catalogId)),
    gcTime: 0,
  });

  useEffect(() => {
    if (catalogId === null || !fetchedHistory || !isSaved) return;
    const savedIds = new Set(collection.getState().records.map(({ bottle }) => bottle.catalogId));
    // The chart is on screen already, and the next visit repeats a failed write.
    writePriceHistory(storage, catalogId, fetchedHistory, savedIds).catch(() => {});
  }, [storage, collection, catalogId, fetchedHistory, isSaved]);

  return {
    history: fetchedHistory ?? cache.data ?? null,
    isCached: !fetchedHistory,
    isLoading: isFetching || cache.isPending,
    reloadHistory: () => void refetch(),
  };
}
