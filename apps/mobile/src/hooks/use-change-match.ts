import type { BottleMatch } from "@/lib/collection/bottle";

import { useLocalizer } from "./use-localizer";
import { useRefreshBottle } from "./use-refresh-bottle";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/**
 * The returned function resolves to whether the write succeeded, and shows a failure.
 * It does not wait for the new price; if that fails, the bottle stays unvalued until a refresh.
 */
export function useChangeMatch() {
  const changeMatch = useAppStore("collection", (state) => state.changeMatch);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const refresh = useRefreshBottle();
  const showToast = useToast();
  const { t } = useLocalizer();

  return async (bottleId: string, match: BottleMatch): Promise<boolean> => {
    try {
      await changeMatch(bottleId, match);
    } catch {
      showToast(t("common.saveFailed"));
      return false;
    }
    if (isOnline && match.catalogId) refresh.mutate({ bottleId, catalogId: match.catalogId });
    return true;
  };
}
