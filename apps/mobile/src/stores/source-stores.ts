import type { CollectionStore } from "./collection-store";
import type { ExchangeRateStore } from "./exchange-rate-store";
import type { SettingsStore } from "./settings-store";

/** The stores that the refresh and value point stores depend on. */
export type SourceStores = {
  collection: CollectionStore;
  exchangeRates: ExchangeRateStore;
  settings: SettingsStore;
};
