import { useIsPro } from "./use-is-pro";
import { useServices } from "./use-services";

export function useShowsAds(): boolean {
  const isPro = useIsPro();
  return useServices().adSlot.hasProvider && !isPro;
}
