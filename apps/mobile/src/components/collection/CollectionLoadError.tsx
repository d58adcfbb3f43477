import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

export function CollectionLoadError() {
  const { t } = useLocalizer();
  const load = useAppStore("collection", (state) => state.load);
  return (
    <ScrollContent>
      <EmptyState
        icon="database-alert-outline"
        title={t("collection.loadFailed.title")}
        message={t("collection.loadFailed.message")}
      >
        <Button label={t("common.tryAgain")} icon="refresh" onPress={load} />
      </EmptyState>
    </ScrollContent>
  );
}
