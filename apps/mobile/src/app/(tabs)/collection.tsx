import { CollectionContent } from "@/components/collection/CollectionContent";
import { RefreshAllButton } from "@/components/collection/RefreshAllButton";
import { RefreshAllProgress } from "@/components/collection/RefreshAllProgress";
import { UndoToasts } from "@/components/collection/UndoToasts";
import { ExportButton } from "@/components/export/ExportButton";
import { Screen } from "@/components/Screen";
import { useLocalizer } from "@/hooks/use-localizer";

export default function CollectionScreen() {
  const { t } = useLocalizer();
  return (
    <Screen
      isTab
      title={t("tabs.collection")}
      actions={
        <>
          <RefreshAllButton />
          <ExportButton />
        </>
      }
    >
      <RefreshAllProgress />
      <CollectionContent />
      <UndoToasts />
    </Screen>
  );
}
