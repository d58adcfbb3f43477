import { useServices } from "@/hooks/use-services";
import { useShowsAds } from "@/hooks/use-shows-ads";
import { useAppStore } from "@/hooks/use-stores";

import { AdConsentCard } from "./AdConsentCard";

type AdBannerProps = {
  /** False while the screen asks another question, so that the two do not compete. */
  canAskConsent: boolean;
};

export function AdBanner({ canAskConsent }: AdBannerProps) {
  const { Banner } = useServices().adSlot;
  const showsAds = useShowsAds();
  const adConsent = useAppStore("settings", (state) => state.adConsent);

  if (!showsAds) return null;
  if (adConsent === null) return canAskConsent && <AdConsentCard />;
  return <Banner isPersonalized={adConsent} />;
}
