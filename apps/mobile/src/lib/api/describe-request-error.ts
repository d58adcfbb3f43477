import type { Translate } from "@/lib/i18n/localizer";

import { ApiError } from "./api-error";

function describeRetryAfter(seconds: number | null, t: Translate): string {
  if (seconds === null) return t("requestError.rateLimited");
  return seconds <= 60
    ? t("requestError.rateLimitedSeconds", { count: Math.ceil(seconds) })
    : t("requestError.rateLimitedMinutes", { count: Math.ceil(seconds / 60) });
}

/** Returns the cause of a failed request and the next step, in the user's words. */
export function describeRequestError(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError)) return t("requestError.server");
  switch (error.kind) {
    case "network":
      return t("requestError.network");
    case "timeout":
      return t("requestError.timeout");
    case "not-found":
      return t("requestError.notFound");
    case "rate-limited":
      return describeRetryAfter(error.retryAfterSeconds, t);
    default:
      return t("requestError.server");
  }
}
