import { createStore } from "zustand";

import type { Services } from "@/services/services";

export function createEntitlementStore(services: Services) {
  return createStore(() => ({ isPro: false, load: async () => {} }));
}
