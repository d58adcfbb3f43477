import { useAppStore } from "./use-stores";

export function useIsPro(): boolean {
  return useAppStore("entitlement", (state) => state.isPro);
}
