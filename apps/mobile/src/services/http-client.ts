import { AxiosError, type AxiosInstance, create, isCancel } from "axios";

import { ApiError } from "@/lib/api/api-error";

function toApiError(error: AxiosError): ApiError {
  const { code, response } = error;
  if (isCancel(error)) return new ApiError("cancelled");
  if (code === AxiosError.ETIMEDOUT) return new ApiError("timeout");
  if (!response) return new ApiError("network");
  if (response.status === 429) {
    const retryAfterSeconds = Number(response.headers["retry-after"]);
    return new ApiError("rate-limited", retryAfterSeconds > 0 ? retryAfterSeconds : null);
  }
  // A proxy's HTML error page has no `code`, and says nothing about the request itself.
  const isApiResponse = typeof (response.data as { code?: unknown } | null)?.code === "string";
  if (!isApiResponse || response.status >= 500) return new ApiError("server");
  return new ApiError(response.status === 404 ? "not-found" : "rejected");
}

/** Creates a client whose requests reject with an ApiError. */
export function createHttpClient(baseURL: string, timeoutMs: number): AxiosInstance {
  const client = create({
    baseURL,
    timeout: timeoutMs,
    // Expo's fetch rejects the `{uri}` form parts that upload a file.
    adapter: "xhr",
    // React Native sends cookies by default, and a cookie could identify the device.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    (response) => {
      // A captive portal answers 200 with HTML.
      if (typeof response.data !== "object" || response.data === null) throw new ApiError("server");
      return response;
    },
    (error: AxiosError) => Promise.reject(toApiError(error)),
  );
  return client;
}
