import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";

import { BottleDetail } from "@/components/bottle-detail/BottleDetail";
import { BottleNotFound } from "@/components/bottle-detail/BottleNotFound";
import { DeleteBottleButton } from "@/components/bottle-detail/DeleteBottleButton";
import { Button } from "@/components/Button";
import { CollectionLoadError } from "@/components/collection/CollectionLoadError";
import { Screen } from "@/components/Screen";
import { useBottleRecord } from "@/hooks/use-collection";
import { useDeleteBottle } from "@/hooks/use-delete-bottle";
import { useGoBack } from "@/hooks/use-go-back";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { getBottleName } from "@/lib/collection/bottle-name";

export default function BottleScreen() {
  const { id, saved } = useLocalSearchParams<{ id: string; saved?: string }>();
  const { t } = useLocalizer();
  const router = useRouter();
  const goBack = useGoBack();
  const record = useBottleRecord(id);
  const hasLoadFailed = useAppStore("collection", (state) => state.status === "failed");
  const deleteBottle = useDeleteBottle({ canUndo: false });
  const [isDeleting, setIsDeleting] = useState(false);
  const isJustSaved = saved === "1";

  async function deleteAndGoBack(): Promise<void> {
    setIsDeleting(true);
    if (await deleteBottle(id)) goBack();
    else setIsDeleting(false);
  }

  if (!record) {
    const error = hasLoadFailed ? <CollectionLoadError /> : <BottleNotFound />;
    // After a deletion, the screen stays blank while it slides away.
    return <Screen title={t("bottleDetail.title")}>{!isDeleting && error}</Screen>;
  }

  return (
    <Screen
      title={t("bottleDetail.title")}
      actions={
        <DeleteBottleButton name={getBottleName(record.bottle)} onConfirm={deleteAndGoBack} />
      }
      footer={
        isJustSaved && (
          <Button
            icon="camera-outline"
            label={t("bottleDetail.scanNext")}
            onPress={() => router.dismissTo("/")}
          />
        )
      }
    >
      <BottleDetail key={id} record={record} isJustSaved={isJustSaved} />
    </Screen>
  );
}
