import type { Services } from "@/services/services";

import { createEntitlementStore } from "./entitlement-store";
import { createNetworkStore } from "./network-store";
import { createScanStore } from "./scan-store";
import { createSettingsStore } from "./settings-store";
import { createToastStore } from "./toast-store";

export function createStores(services: Services) {
  return {
    entitlement: createEntitlementStore(services),
    network: createNetworkStore(services),
    scan: createScanStore(services),
    settings: createSettingsStore(services),
    toast: createToastStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Loads the state that the first screen depends on. A store reports its own load failure. */
export async function loadStores({ entitlement, network, scan, settings }: Stores): Promise<void> {
  await Promise.allSettled(
    [entitlement, network, scan, settings].map((store) => store.getState().load()),
  );
}
