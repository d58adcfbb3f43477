import { type AxiosError, type AxiosRequestConfig, create, isCancel } from "axios";

import { ApiError } from "@/lib/api/api-error";

function toApiError(error: AxiosError): ApiError {
  const { response } = error;
  if (isCancel(error)) return new ApiError("cancelled");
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

type RequestOptions = Pick<AxiosRequestConfig, "url" | "method" | "params" | "data">;

/** The returned function resolves to a response's JSON object, or rejects with an ApiError. */
export function createHttpClient(baseURL: string, timeoutMs: number) {
  const client = create({
    baseURL,
    // Expo's fetch rejects the `{uri}` form parts that upload a file.
    adapter: "xhr",
    // React Native sends cookies by default, and a cookie could identify the device.
    withCredentials: false,
  });

  return async <Data>(options: RequestOptions, signal?: AbortSignal): Promise<Data> => {
    // With axios's `timeout`, iOS limits only idle time, and Android reports a network error.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const requestSignal = signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;
    const { data } = await client
      .request<Data>({ ...options, signal: requestSignal })
      .catch((error: AxiosError) => {
        throw timeoutSignal.aborted ? new ApiError("timeout") : toApiError(error);
      });
    // A captive portal answers 200 with HTML.
    if (typeof data !== "object" || data === null) throw new ApiError("server");
    return data;
  };
}
