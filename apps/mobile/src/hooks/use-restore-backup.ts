import { useEffect, useRef, useState } from "react";

import {
  BackupFileError,
  type BackupFileProblem,
  type ReportProgress,
} from "@/lib/backup/backup-format";
import { createProgressReporter } from "@/lib/backup/progress-reporter";
import { readBackup, type VerifiedBackup } from "@/lib/backup/read-backup";
import type { PickedFile } from "@/services/backup-files";
import { previewRestore, restoreBackup, type RestorePreview } from "@/stores/backup-actions";

import { useLocalizer } from "./use-localizer";
import { useProgressTask } from "./use-progress-task";
import { useServices } from "./use-services";
import { useStores } from "./use-stores";
import { useToast } from "./use-toast";

type RestoreProblem = BackupFileProblem | "unreadable" | "incomplete";

type RestoreState =
  | { status: "idle" }
  | { status: "checking" | "restoring"; progress: number }
  | { status: "confirming"; preview: RestorePreview }
  | { status: "restored"; addedCount: number }
  | { status: "failed"; problem: RestoreProblem };

type BackupRestoration = {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  confirmRestore: () => Promise<void>;
  /** Stops the check or dismisses the preview. A confirmed restore always runs to its end. */
  cancelRestore: () => void;
};

export function useRestoreBackup(): BackupRestoration {
  const stores = useStores();
  const services = useServices();
  const showToast = useToast();
  const { t } = useLocalizer();
  const check = useProgressTask();
  const [state, setState] = useState<RestoreState>({ status: "idle" });
  // The file stays open from its check until the user answers the preview.
  const pendingRef = useRef<{ file: PickedFile; backup: VerifiedBackup } | null>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      pendingRef.current?.file.close();
      pendingRef.current = null;
    };
  }, []);

  async function checkFile(reportProgress: ReportProgress): Promise<RestorePreview | null> {
    const file = await services.backupFiles.pickFile();
    if (!file) return null;
    try {
      const backup = await readBackup(file, services.backupFiles.computeSha256, reportProgress);
      pendingRef.current = { file, backup };
      return previewRestore(stores, backup);
    } catch (error) {
      file.close();
      throw error;
    }
  }

  async function chooseFile(): Promise<void> {
    setState({ status: "idle" });
    try {
      const preview = await check.runTask(checkFile);
      if (preview) setState({ status: "confirming", preview });
    } catch (error) {
      const problem = error instanceof BackupFileError ? error.problem : "unreadable";
      setState({ status: "failed", problem });
    }
  }

  async function confirmRestore(): Promise<void> {
    const pending = pendingRef.current;
    if (!pending) return;
    pendingRef.current = null;
    const showProgress = (progress: number) => setState({ status: "restoring", progress });
    const { newCount } = previewRestore(stores, pending.backup);
    showProgress(0);
    try {
      await restoreBackup(stores, services, pending.backup, createProgressReporter(showProgress));
      setState({ status: "restored", addedCount: newCount });
    } catch {
      setState({ status: "failed", problem: "incomplete" });
      if (!isMountedRef.current) showToast(t("backup.problem.incomplete"));
    } finally {
      pending.file.close();
    }
  }

  function cancelRestore(): void {
    check.cancelTask();
    pendingRef.current?.file.close();
    pendingRef.current = null;
    setState({ status: "idle" });
  }

  return {
    state: check.progress === null ? state : { status: "checking", progress: check.progress },
    chooseFile,
    confirmRestore,
    cancelRestore,
  };
}
