import { ApiError } from "@/lib/api/api-error";

/** Resolves after `delayMs`. An abort rejects as the HTTP client does. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal?.removeEventListener("abort", cancelDelay);
      resolve();
    }, delayMs);

    function cancelDelay(): void {
      clearTimeout(timer);
      reject(new ApiError("cancelled"));
    }

    if (signal?.aborted) cancelDelay();
    else signal?.addEventListener("abort", cancelDelay);
  });
}
