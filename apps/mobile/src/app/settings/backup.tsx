import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { CreateBackupCard } from "@/components/settings/CreateBackupCard";
import { RestoreBackupCard } from "@/components/settings/RestoreBackupCard";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

export default function BackupScreen() {
  const { t } = useLocalizer();
  const isLoaded = useAppStore("collection", (state) => state.status === "loaded");
  const loadCollection = useAppStore("collection", (state) => state.load);

  return (
    <Screen title={t("backup.title")}>
      <ScrollContent>
        {isLoaded ? (
          <>
            <Notice tone="accent" icon="cellphone-lock" message={t("backup.intro")} />
            <CreateBackupCard />
            <RestoreBackupCard />
          </>
        ) : (
          <EmptyState
            icon="database-alert-outline"
            title={t("collection.loadFailed.title")}
            message={t("collection.loadFailed.message")}
          >
            <Button label={t("common.tryAgain")} icon="refresh" onPress={loadCollection} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
