import { randomUUID } from "expo-crypto";

import type { Services } from "@/services/services";

import { createCollectionStore } from "./collection-store";
import { createEntitlementStore } from "./entitlement-store";
import { createExchangeRateStore } from "./exchange-rate-store";
import { createModalStore } from "./modal-store";
import { createNetworkStore } from "./network-store";
import { createRefreshStore } from "./refresh-store";
import { createScanStore } from "./scan-store";
import { createSettingsStore } from "./settings-store";
import { createToastStore } from "./toast-store";
import { createValuePointStore } from "./value-point-store";

export function createStores(services: Services) {
  const collection = createCollectionStore(services, randomUUID);
  const exchangeRates = createExchangeRateStore(services);
  const settings = createSettingsStore(services);
  const sourceStores = { collection, exchangeRates, settings };
  return {
    collection,
    entitlement: createEntitlementStore(services),
    exchangeRates,
    modals: createModalStore(),
    network: createNetworkStore(services),
    refresh: createRefreshStore(services, sourceStores),
    scan: createScanStore(services),
    settings,
    toast: createToastStore(),
    valuePoints: createValuePointStore(services, sourceStores),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Loads the state that the first screen depends on. A store reports its own load failure. */
export async function loadStores(stores: Stores): Promise<void> {
  const states = Object.values(stores).map((store) => store.getState());
  await Promise.allSettled(states.map((state) => "load" in state && state.load()));
}
