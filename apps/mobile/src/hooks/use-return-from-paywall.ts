import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useGoBack } from "./use-go-back";
import { useIsPro } from "./use-is-pro";
import type { PaywallOrigin } from "./use-open-paywall";

/** Leaves the paywall as soon as the user has Pro. The feature that they asked for then opens. */
export function useReturnFromPaywall(): void {
  const { origin } = useLocalSearchParams<{ origin?: PaywallOrigin }>();
  const router = useRouter();
  const goBack = useGoBack();
  const isPro = useIsPro();

  const returnToOrigin = useEffectEvent(() => {
    if (origin === "export") router.dismissTo("/collection?sheet=export");
    else if (origin === "collection-value") router.dismissTo("/collection-value");
    else goBack();
  });

  useEffect(() => {
    if (isPro) returnToOrigin();
  }, [isPro]);
}
