import { CollectionLoadError } from "@/components/collection/CollectionLoadError";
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

  return (
    <Screen title={t("backup.title")}>
      {isLoaded ? (
        <ScrollContent>
          <Notice tone="accent" icon="cellphone-lock" message={t("backup.intro")} />
          <CreateBackupCard />
          <RestoreBackupCard />
        </ScrollContent>
      ) : (
        <CollectionLoadError />
      )}
    </Screen>
  );
}
