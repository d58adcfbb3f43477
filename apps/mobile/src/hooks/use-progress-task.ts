import { useEffect, useRef, useState } from "react";

import type { ReportProgress } from "@/lib/backup/backup-format";
import { createProgressReporter } from "@/lib/backup/progress-reporter";

type ProgressTask = {
  /** From 0 to 1 while a task runs, otherwise null. */
  progress: number | null;
  /** Resolves to null when the task is cancelled, or when another one is still running. */
  runTask: <Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
};

/** Runs one long task at a time, and cancels it when the component unmounts. */
export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controllerRef.current?.abort(),
    runTask: async (task) => {
      if (controllerRef.current) return null;
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      try {
        return await task(createProgressReporter(setProgress, controller.signal));
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        controllerRef.current = null;
        setProgress(null);
      }
    },
  };
}
