import { useRouter } from "expo-router";

export type PaywallOrigin = "export" | "price-history" | "collection-value" | "settings";

export function useOpenPaywall(): (origin: PaywallOrigin) => void {
  const router = useRouter();
  // Unlike `push`, `navigate` opens one paywall after a double tap.
  return (origin) => router.navigate({ pathname: "/paywall", params: { origin } });
}
