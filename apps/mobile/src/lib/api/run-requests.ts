import { waitForDelay } from "@/lib/async/delay";

import { ApiError } from "./api-error";

export const MAX_CONCURRENT_REQUESTS = 4;
export const MAX_CONSECUTIVE_FAILURES = 12;
const DEFAULT_RETRY_AFTER_SECONDS = 10;
const MAX_RETRY_AFTER_SECONDS = 120;

type RunRequestsOptions<Item> = {
  items: Item[];
  sendRequest: (item: Item) => Promise<void>;
  signal: AbortSignal;
  /** Called once per item, unless the run is aborted before the item has an outcome. */
  onSettled: (item: Item, hasSucceeded: boolean) => void;
  onWaitingChange: (isWaiting: boolean) => void;
};

/**
 * Sends one request per item, a few at a time, and repeats a rate-limited one after Retry-After.
 * Once the server is evidently unavailable, the remaining items fail without a request.
 */
export async function runRequests<Item>({
  items,
  sendRequest,
  signal,
  onSettled,
  onWaitingChange,
}: RunRequestsOptions<Item>): Promise<void> {
  const remainingItems = [...items];
  let consecutiveFailureCount = 0;
  let rateLimitDelay: Promise<void> | null = null;

  /** All workers share one delay, because the limit applies to all of their requests. */
  function pauseRequests(seconds: number): void {
    if (seconds > MAX_RETRY_AFTER_SECONDS) {
      consecutiveFailureCount = Infinity;
      return;
    }
    onWaitingChange(true);
    rateLimitDelay ??= Promise.allSettled([waitForDelay(seconds * 1000, signal)]).then(() => {
      rateLimitDelay = null;
      onWaitingChange(false);
    });
  }

  async function sendWithRetries(item: Item): Promise<boolean> {
    while (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
      await rateLimitDelay;
      if (signal.aborted) break;
      try {
        await sendRequest(item);
        consecutiveFailureCount = 0;
        return true;
      } catch (error) {
        const apiError = error instanceof ApiError ? error : null;
        // A 404 concerns one item and shows that the server is available.
        if (apiError?.kind !== "not-found") consecutiveFailureCount += 1;
        if (apiError?.kind !== "rate-limited") break;
        pauseRequests(apiError.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
      }
    }
    return false;
  }

  async function runWorker(): Promise<void> {
    while (remainingItems.length > 0 && !signal.aborted) {
      const item = remainingItems.shift()!;
      const hasSucceeded = await sendWithRetries(item);
      if (hasSucceeded || !signal.aborted) onSettled(item, hasSucceeded);
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
}
