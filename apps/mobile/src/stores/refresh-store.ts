import { createStore } from "zustand";

import { runRequests } from "@/lib/api/run-requests";
import type { Valuation } from "@/lib/api/types";
import { groupByBottling } from "@/lib/collection/refresh-groups";
import { estimateValue } from "@/lib/valuation/value-estimate";
import type { Services } from "@/services/services";

import type { SourceStores } from "./source-stores";

/** The counts are of bottles and include quantity. */
type RefreshProgress = {
  totalCount: number;
  refreshedCount: number;
  failedCount: number;
  isWaiting: boolean;
};

type RefreshState = {
  /** Null unless `refreshAll` is running. */
  progress: RefreshProgress | null;
  /** How many bottles the last `refreshAll` failed to refresh. */
  failedCount: number;
  /** Rejects when the request or the write fails. */
  refreshBottle: (bottleId: string, catalogId: string) => Promise<Valuation>;
  /** Resolves to the final progress, or to null when a run is already in progress. */
  refreshAll: () => Promise<RefreshProgress | null>;
  cancelRefreshAll: () => void;
  dismissFailure: () => void;
};

export function createRefreshStore(
  { valuationClient }: Pick<Services, "valuationClient">,
  { collection, exchangeRates, settings }: SourceStores,
) {
  let abortController = new AbortController();

  async function refreshBottling(
    catalogId: string,
    bottleIds: string[],
    signal?: AbortSignal,
  ): Promise<Valuation> {
    const { currency } = settings.getState();
    const valuation = await valuationClient.getValuation(catalogId, currency, signal);
    await exchangeRates.getState().mergeRates(valuation.exchangeRates);
    const estimate = estimateValue(valuation, new Date());
    for (const id of bottleIds) await collection.getState().appendEstimate(id, catalogId, estimate);
    return valuation;
  }

  return createStore<RefreshState>((set, get) => ({
    progress: null,
    failedCount: 0,

    refreshBottle: async (bottleId, catalogId) => {
      const valuation = await refreshBottling(catalogId, [bottleId]);
      collection.getState().publishRecords();
      return valuation;
    },

    refreshAll: async () => {
      if (get().progress) return null;
      abortController = new AbortController();
      const { signal } = abortController;
      const groups = groupByBottling(collection.getState().records);
      const totalCount = groups.reduce((sum, group) => sum + group.bottleCount, 0);
      const progress = { totalCount, refreshedCount: 0, failedCount: 0, isWaiting: false };
      let isRunning = true;

      function publishProgress(): void {
        // A rate limit delay can end after the run has.
        if (isRunning) set({ progress: { ...progress }, failedCount: 0 });
      }

      publishProgress();
      await runRequests({
        items: groups,
        signal,
        sendRequest: async ({ catalogId, bottleIds }) => {
          await refreshBottling(catalogId, bottleIds, signal);
        },
        onSettled: ({ bottleCount }, hasSucceeded) => {
          progress[hasSucceeded ? "refreshedCount" : "failedCount"] += bottleCount;
          publishProgress();
        },
        onWaitingChange: (isWaiting) => {
          progress.isWaiting = isWaiting;
          publishProgress();
        },
      });
      isRunning = false;
      collection.getState().publishRecords();
      set({ progress: null, failedCount: progress.failedCount });
      return progress;
    },

    cancelRefreshAll: () => abortController.abort(),
    dismissFailure: () => set({ failedCount: 0 }),
  }));
}
