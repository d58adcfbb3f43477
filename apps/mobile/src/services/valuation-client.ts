import type { Valuation } from "@/lib/api/types";

import { createHttpClient } from "./http-client";

const VALUATION_TIMEOUT_MS = 10_000;

export type ValuationClient = {
  getValuation: (catalogId: string, currency: string, signal?: AbortSignal) => Promise<Valuation>;
};

export function createValuationClient(apiUrl: string): ValuationClient {
  const sendRequest = createHttpClient(apiUrl, VALUATION_TIMEOUT_MS);
  return {
    getValuation: (catalogId, currency, signal) =>
      sendRequest<Valuation>({ url: "/valuation", params: { catalogId, currency } }, signal),
  };
}
