import { useRouter } from "expo-router";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Notice } from "@/components/Notice";
import { useLocalizer } from "@/hooks/use-localizer";
import { useRestoreBackup } from "@/hooks/use-restore-backup";

import { TaskProgress } from "./TaskProgress";
import { TopicCard } from "./TopicCard";

export function RestoreBackupCard() {
  const { t, formatDate } = useLocalizer();
  const router = useRouter();
  const { state, chooseFile, confirmRestore, cancelRestore } = useRestoreBackup();

  return (
    <TopicCard
      icon="archive-arrow-down-outline"
      title={t("backup.restoreTitle")}
      message={t("backup.restoreMessage")}
    >
      {state.status === "failed" && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={t(`backup.problem.${state.problem}`)}
        />
      )}
      {state.status === "restored" && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={
            state.addedCount > 0
              ? t("backup.restored", { count: state.addedCount })
              : t("backup.upToDate")
          }
          action={{
            label: t("backup.viewCollection"),
            onPress: () => router.dismissTo("/collection"),
          }}
        />
      )}
      {"progress" in state ? (
        <TaskProgress
          label={t(`backup.${state.status}`)}
          progress={state.progress}
          onCancel={state.status === "checking" ? cancelRestore : undefined}
        />
      ) : (
        <Button
          variant="tonal"
          label={t("backup.choose")}
          icon="folder-open-outline"
          onPress={chooseFile}
        />
      )}
      {state.status === "confirming" && (
        <ConfirmDialog
          isVisible
          title={t("backup.previewTitle")}
          message={[
            t("backup.previewDate", { date: formatDate(state.preview.createdAt) }),
            t("backup.previewNew", { count: state.preview.newCount }),
            t("backup.previewExisting", { count: state.preview.existingCount }),
          ].join("\n")}
          confirmLabel={t("backup.confirm")}
          onConfirm={confirmRestore}
          onCancel={cancelRestore}
        />
      )}
    </TopicCard>
  );
}
