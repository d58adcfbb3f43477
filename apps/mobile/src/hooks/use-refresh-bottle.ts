import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";

import { useRecordValuePoint } from "./use-record-value-point";
import { useAppStore } from "./use-stores";
import { useValuationQueryOptions } from "./use-valuation";

const MUTATION_KEY = ["refresh-bottle"];

type RefreshTarget = { bottleId: string; catalogId: string };

/** Appends a snapshot to one bottle. The mutation continues after its screen has closed. */
export function useRefreshBottle() {
  const refreshBottle = useAppStore("refresh", (state) => state.refreshBottle);
  const recordValuePoint = useRecordValuePoint();
  const getQueryOptions = useValuationQueryOptions();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ bottleId, catalogId }: RefreshTarget) => refreshBottle(bottleId, catalogId),
    onSuccess: (valuation, { catalogId }) => {
      // The price history and the list of sales read this query.
      queryClient.setQueryData(getQueryOptions(catalogId).queryKey, valuation);
      return recordValuePoint();
    },
  });
}

/** Also true for a refresh that another screen started. */
export function useIsRefreshingBottle(bottleId: string): boolean {
  const pendingCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => (state.variables as RefreshTarget).bottleId === bottleId,
  });
  return pendingCount > 0;
}
