import { useMutation } from "@tanstack/react-query";

import { shareBackup } from "@/stores/backup-actions";

import { useProgressTask } from "./use-progress-task";
import { useServices } from "./use-services";
import { useStores } from "./use-stores";

type BackupCreation = {
  progress: number | null;
  hasFailed: boolean;
  createBackup: () => void;
  cancelBackup: () => void;
};

export function useCreateBackup(): BackupCreation {
  const stores = useStores();
  const services = useServices();
  const { progress, runTask, cancelTask } = useProgressTask();
  const { mutate, isError } = useMutation({
    mutationFn: () => runTask((reportProgress) => shareBackup(stores, services, reportProgress)),
  });
  return { progress, hasFailed: isError, createBackup: () => mutate(), cancelBackup: cancelTask };
}
