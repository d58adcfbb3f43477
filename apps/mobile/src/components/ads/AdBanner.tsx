import { useServices } from "@/hooks/use-services";
import { useShowsAds } from "@/hooks/use-shows-ads";
import { useAppStore } from "@/hooks/use-stores";

import { AdConsentCard } from "./AdConsentCard";

export function AdBanner() {
  const { Banner } = useServices().adSlot;
  const showsAds = useShowsAds();
  const adConsent = useAppStore("settings", (state) => state.adConsent);

  if (!showsAds) return null;
  return adConsent === null ? <AdConsentCard /> : <Banner isPersonalized={adConsent} />;
}
