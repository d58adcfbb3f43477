import { createStore } from "zustand";

import type { Services } from "@/services/services";

export function createScanStore(services: Services) {
  return createStore(() => ({ load: async () => {} }));
}
