import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useCollectionTotal } from "@/hooks/use-collection";
import { useCreateBackup } from "@/hooks/use-create-backup";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

import { TaskProgress } from "./TaskProgress";
import { TopicCard } from "./TopicCard";

export function CreateBackupCard() {
  const { t } = useLocalizer();
  const { bottleCount } = useCollectionTotal();
  const hasUnreadableBottles = useAppStore("collection", (state) => state.unreadableCount > 0);
  const { progress, hasFailed, createBackup, cancelBackup } = useCreateBackup();
  const isEmpty = bottleCount === 0;

  return (
    <TopicCard
      icon="archive-arrow-up-outline"
      title={t("backup.createTitle")}
      message={
        isEmpty ? t("backup.createEmpty") : t("backup.createMessage", { count: bottleCount })
      }
    >
      {hasUnreadableBottles && (
        <Notice icon="alert-outline" message={t("backup.unreadableBottles")} />
      )}
      {hasFailed && (
        <Notice tone="error" icon="alert-circle-outline" message={t("backup.createFailed")} />
      )}
      {progress === null ? (
        <Button
          label={t("backup.create")}
          icon="export-variant"
          isDisabled={isEmpty}
          onPress={createBackup}
        />
      ) : (
        <TaskProgress label={t("backup.creating")} progress={progress} onCancel={cancelBackup} />
      )}
    </TopicCard>
  );
}
