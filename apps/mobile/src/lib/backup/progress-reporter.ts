import type { ReportProgress } from "./backup-format";

const YIELD_INTERVAL_MS = 30;

/**
 * File handles are synchronous, so a long task must yield to let touches and renders through.
 * `onProgress` is called at each yield and at the end, and an aborted `signal` stops the task.
 */
export function createProgressReporter(
  onProgress: (ratio: number) => void,
  signal?: AbortSignal,
): ReportProgress {
  let yieldedAt = Date.now();
  return async (ratio) => {
    if (Date.now() - yieldedAt >= YIELD_INTERVAL_MS) {
      // Whole percentages let React skip most of the renders.
      onProgress(Math.floor(ratio * 100) / 100);
      await new Promise((resolve) => setTimeout(resolve, 0));
      yieldedAt = Date.now();
    } else if (ratio === 1) {
      onProgress(ratio);
    }
    if (signal?.aborted) throw new Error("signal was aborted");
  };
}
