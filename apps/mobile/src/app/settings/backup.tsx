import { CollectionLoadError } from "@/components/collection/CollectionLoadError";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { CreateBackupCard } from "@/components/settings/CreateBackupCard";
import { RestoreBackupCard } from "@/components/settings/RestoreBackupCard";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

export default function BackupScreen() {
  const { t } = useLocalizer();
  const isLoaded = useAppStore("collection", (state) => state.status === "loaded");

  return (
    <Screen title={t("backup.title")}>
      {isLoaded ? (
        <ScrollContent>
          <Text color="onSurfaceVariant">{t("backup.intro")}</Text>
          <CreateBackupCard />
          <RestoreBackupCard />
        </ScrollContent>
      ) : (
        <CollectionLoadError />
      )}
    </Screen>
  );
}
