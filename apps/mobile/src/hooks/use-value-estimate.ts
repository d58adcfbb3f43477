import { useMemo } from "react";

import type { Sale } from "@/lib/api/types";
import {
  estimateValue,
  selectRecentSales,
  type ValueEstimate,
} from "@/lib/valuation/value-estimate";

import { useAppStore } from "./use-stores";
import { useValuation } from "./use-valuation";

export type ValueEstimateState =
  /** `estimate` is null for a bottling outside the catalog. */
  | { status: "loaded"; estimate: ValueEstimate | null; sales: Sale[] }
  | { status: "loading" | "offline" }
  | { status: "failed"; error: unknown; retry: () => void };

/** Returns the current price of a bottling. A previous `catalogId`'s price is never returned. */
export function useValueEstimate(catalogId: string | null): ValueEstimateState {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useValuation(catalogId);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const price = useMemo(() => {
    if (!data) return { estimate: null, sales: [] };
    const fetchedAt = new Date(dataUpdatedAt);
    return {
      estimate: estimateValue(data, fetchedAt),
      sales: selectRecentSales(data.sales, fetchedAt),
    };
  }, [data, dataUpdatedAt]);

  if (data || catalogId === null) return { status: "loaded", ...price };
  if (!isOnline) return { status: "offline" };
  if (error && !isFetching) return { status: "failed", error, retry: () => void refetch() };
  return { status: "loading" };
}
