import { useRouter } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { useCollectionTotal } from "@/hooks/use-collection";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

import { CollectionList } from "./CollectionList";
import { CollectionLoadError } from "./CollectionLoadError";
import { CollectionNotices } from "./CollectionNotices";
import { CollectionSummary } from "./CollectionSummary";

export function CollectionContent() {
  const { t } = useLocalizer();
  const router = useRouter();
  const collectionTotal = useCollectionTotal();
  const hasLoadFailed = useAppStore("collection", (state) => state.status === "failed");
  const hasUnreadableRecords = useAppStore("collection", (state) => state.unreadableCount > 0);

  if (hasLoadFailed) return <CollectionLoadError />;
  if (collectionTotal.bottleCount > 0) return <CollectionList collectionTotal={collectionTotal} />;
  return (
    <ScrollContent>
      <CollectionSummary collectionTotal={collectionTotal} />
      <CollectionNotices />
      {!hasUnreadableRecords && (
        <EmptyState
          icon="bottle-wine-outline"
          title={t("collection.empty.title")}
          message={t("collection.empty.message")}
        >
          <Button
            label={t("collection.empty.action")}
            icon="camera-outline"
            onPress={() => router.navigate("/")}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
