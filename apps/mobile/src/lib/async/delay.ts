import { ApiError } from "@/lib/api/api-error";

/** Resolves after `delayMs`. An abort rejects as the HTTP client does. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new ApiError("cancelled"));
    });
  });
}
