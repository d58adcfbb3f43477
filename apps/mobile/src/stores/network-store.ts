import { createStore } from "zustand";

import type { Services } from "@/services/services";

type NetworkState = { isOnline: boolean; load: () => Promise<void> };

export function createNetworkStore({ connectivity }: Services) {
  return createStore<NetworkState>((set) => ({
    isOnline: true,
    load: async () => {
      connectivity.subscribe((isOnline) => set({ isOnline }));
      set({ isOnline: await connectivity.fetchIsOnline() });
    },
  }));
}
