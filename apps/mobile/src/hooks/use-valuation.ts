import { queryOptions, skipToken, useQuery } from "@tanstack/react-query";

import { useServices } from "./use-services";
import { useAppStore } from "./use-stores";

const VALUATION_STALE_TIME_MS = 5 * 60_000;

/** The returned function gives the query for a bottling's prices in the display currency. */
export function useValuationQueryOptions() {
  const { valuationClient } = useServices();
  const currency = useAppStore("settings", (state) => state.currency);
  const mergeRates = useAppStore("exchangeRates", (state) => state.mergeRates);

  async function fetchValuation(catalogId: string, signal: AbortSignal) {
    const valuation = await valuationClient.getValuation(catalogId, currency, signal);
    await mergeRates(valuation.exchangeRates);
    return valuation;
  }

  return (catalogId: string | null) =>
    queryOptions({
      queryKey: ["valuation", catalogId, currency],
      queryFn: catalogId === null ? skipToken : ({ signal }) => fetchValuation(catalogId, signal),
      staleTime: VALUATION_STALE_TIME_MS,
    });
}

/** Sends no request while offline or while `catalogId` is null. */
export function useValuation(catalogId: string | null) {
  const getQueryOptions = useValuationQueryOptions();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  return useQuery({ ...getQueryOptions(catalogId), enabled: isOnline && catalogId !== null });
}
