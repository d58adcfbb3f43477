import { useLocalizer } from "./use-localizer";
import { useRecordValuePoint } from "./use-record-value-point";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

export function useRefreshAll() {
  const startRefresh = useAppStore("refresh", (state) => state.refreshAll);
  const isRunning = useAppStore("refresh", (state) => state.progress !== null);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const hasMatchedBottle = useAppStore("collection", (state) =>
    state.records.some(({ bottle }) => bottle.catalogId !== null),
  );
  const recordValuePoint = useRecordValuePoint();
  const showToast = useToast();
  const { t } = useLocalizer();

  async function refreshAll(): Promise<void> {
    const progress = await startRefresh();
    if (!progress || progress.refreshedCount === 0) return;
    showToast(t("refreshAll.refreshed", { count: progress.refreshedCount }));
    await recordValuePoint();
  }

  return { refreshAll, canRefresh: isOnline && hasMatchedBottle && !isRunning };
}
