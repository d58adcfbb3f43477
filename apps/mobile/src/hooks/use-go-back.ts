import { useRouter } from "expo-router";

/** A screen opened by a deep link has no history, so it returns to the first tab. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
