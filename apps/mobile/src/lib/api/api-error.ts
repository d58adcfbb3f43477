export type ApiErrorKind =
  "cancelled" | "timeout" | "network" | "rate-limited" | "not-found" | "rejected" | "server";

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed: kind=${kind}`);
  }
}
