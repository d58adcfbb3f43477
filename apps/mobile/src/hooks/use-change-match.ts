import type { BottleMatch } from "@/lib/collection/bottle";

import { useLocalizer } from "./use-localizer";
import { useStores } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function resolves to whether the write succeeded, and shows a failure. */
export function useChangeMatch() {
  const { collection } = useStores();
  const showToast = useToast();
  const { t } = useLocalizer();

  return async (bottleId: string, match: BottleMatch): Promise<boolean> => {
    try {
      await collection.getState().changeMatch(bottleId, match);
      return true;
    } catch {
      showToast(t("common.saveFailed"));
      return false;
    }
  };
}
