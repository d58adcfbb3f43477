import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Match } from "@/lib/api/types";

import { useDebouncedValue } from "./use-debounced-value";
import { useServices } from "./use-services";
import { useAppStore } from "./use-stores";

const DEBOUNCE_MS = 200;
const SEARCH_STALE_TIME_MS = 5 * 60_000;

type NameSearchState =
  | { status: "empty" | "offline" | "loading" }
  | { status: "loaded"; matches: Match[] }
  | { status: "failed"; error: unknown; retry: () => void };

/** The previous matches stay visible while the user types on, so the list does not flicker. */
export function useNameSearch(text: string): NameSearchState {
  const { identifyClient } = useServices();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["name-search", debouncedQuery],
    queryFn: ({ signal }) =>
      debouncedQuery === "" ? [] : identifyClient.searchByName(debouncedQuery, signal),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
  });
  const isSettled = query === debouncedQuery && !isFetching;

  if (!isOnline) return { status: "offline" };
  if (query === "") return { status: "empty" };
  if (data && (data.length > 0 || isSettled)) return { status: "loaded", matches: data };
  if (error && isSettled) return { status: "failed", error, retry: () => void refetch() };
  return { status: "loading" };
}
