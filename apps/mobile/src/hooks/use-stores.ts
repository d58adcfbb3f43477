import { createContext, use } from "react";
import { type ExtractState, useStore } from "zustand";

import type { Stores } from "@/stores/create-stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("useStores requires an AppProviders ancestor");
  return stores;
}

/** Subscribes to part of one store: `useAppStore("settings", (state) => state.currency)`. */
export function useAppStore<Name extends keyof Stores, Slice>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Slice,
): Slice {
  return useStore(useStores()[name], selector);
}
