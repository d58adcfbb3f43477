import { createStore } from "zustand";
import { shallow } from "zustand/shallow";

import type { ExchangeRates } from "@/lib/api/types";
import { createKeyedQueue } from "@/lib/async/keyed-queue";
import { exchangeRatesSchema } from "@/lib/collection/bottle";
import type { UnitsPerEuro } from "@/lib/money/money";
import { createRecordTable } from "@/services/record-table";
import type { Services } from "@/services/services";

const RECORD_ID = "latest";

type ExchangeRateState = {
  /** The publication date of the newest rates; null until any have been fetched. */
  date: string | null;
  unitsPerEuro: UnitsPerEuro;
  load: () => Promise<void>;
  /** Applies `rates` at once and never rejects: the next call repeats a failed write. */
  mergeRates: (rates: ExchangeRates) => Promise<void>;
};

export function createExchangeRateStore({ storage }: Pick<Services, "storage">) {
  const table = createRecordTable(storage, "exchange-rates", exchangeRatesSchema);
  const enqueueTask = createKeyedQueue();
  let isLoaded = false;
  let hasUnsavedRates = false;

  return createStore<ExchangeRateState>((set, get) => {
    /** Older rates only add the currencies that the cache lacks. Returns true on a change. */
    function applyRates(rates: ExchangeRates): boolean {
      const current = get();
      const isOlder = current.date !== null && rates.date < current.date;
      const date = isOlder ? current.date : rates.date;
      const unitsPerEuro = isOlder
        ? { ...rates.unitsPerEuro, ...current.unitsPerEuro }
        : { ...current.unitsPerEuro, ...rates.unitsPerEuro };
      if (date === current.date && shallow(unitsPerEuro, current.unitsPerEuro)) return false;
      set({ date, unitsPerEuro });
      return true;
    }

    async function load(): Promise<void> {
      const stored = await table.read(RECORD_ID);
      if (stored.status === "valid") applyRates(stored.value);
      isLoaded = true;
    }

    async function saveRates(): Promise<void> {
      if (!hasUnsavedRates) return;
      // The stored rates can include a currency that is no longer published.
      if (!isLoaded) await load();
      const { date, unitsPerEuro } = get();
      await table.write(RECORD_ID, { date: date!, unitsPerEuro });
      hasUnsavedRates = get().unitsPerEuro !== unitsPerEuro;
    }

    return {
      date: null,
      unitsPerEuro: {},
      load,
      mergeRates: async (rates) => {
        if (applyRates(rates)) hasUnsavedRates = true;
        await enqueueTask(RECORD_ID, saveRates).catch(() => {});
      },
    };
  });
}

export type ExchangeRateStore = ReturnType<typeof createExchangeRateStore>;
