import { IconButton } from "@/components/IconButton";
import { useLocalizer } from "@/hooks/use-localizer";
import { useRefreshAll } from "@/hooks/use-refresh-all";
import { useAppStore } from "@/hooks/use-stores";

export function RefreshAllButton() {
  const { t } = useLocalizer();
  const { refreshAll, canRefresh } = useRefreshAll();
  const hasRecords = useAppStore("collection", (state) => state.records.length > 0);
  if (!hasRecords) return null;
  return (
    <IconButton
      icon="refresh"
      label={t("refreshAll.action")}
      isDisabled={!canRefresh}
      onPress={refreshAll}
    />
  );
}
