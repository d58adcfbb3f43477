import type { Valuation } from "@/lib/api/types";

import { createHttpClient } from "./http-client";

const VALUATION_TIMEOUT_MS = 10_000;

export type ValuationClient = {
  getValuation: (catalogId: string, currency: string, signal?: AbortSignal) => Promise<Valuation>;
};

export function createValuationClient(apiUrl: string): ValuationClient {
  const http = createHttpClient(apiUrl, VALUATION_TIMEOUT_MS);
  return {
    getValuation: async (catalogId, currency, signal) => {
      const params = { catalogId, currency };
      return (await http.get<Valuation>("/valuation", { params, signal })).data;
    },
  };
}
