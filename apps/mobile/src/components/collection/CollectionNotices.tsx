import { Notice } from "@/components/Notice";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

/** Says why the total may be incomplete or out of date. */
export function CollectionNotices() {
  const { t } = useLocalizer();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const hasRecords = useAppStore("collection", (state) => state.records.length > 0);
  const unreadableCount = useAppStore("collection", (state) => state.unreadableCount);
  const load = useAppStore("collection", (state) => state.load);
  const failedCount = useAppStore("refresh", (state) => state.failedCount);
  const dismissFailure = useAppStore("refresh", (state) => state.dismissFailure);

  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={t("collection.unreadable", { count: unreadableCount })}
          action={{ label: t("common.tryAgain"), onPress: load }}
        />
      )}
      {!isOnline && hasRecords && (
        <Notice icon="cloud-off-outline" message={t("collection.offline")} />
      )}
      {failedCount > 0 && (
        <Notice
          icon="alert-outline"
          message={t("refreshAll.failed", { count: failedCount })}
          action={{ label: t("common.close"), onPress: dismissFailure }}
        />
      )}
    </>
  );
}
