import type { BottleMatch } from "@/lib/collection/bottle";

import { useAwaitWrite } from "./use-await-write";
import { useRefreshBottle } from "./use-refresh-bottle";
import { useAppStore } from "./use-stores";

/**
 * The returned function resolves to whether the write succeeded, and shows a failure.
 * It does not wait for the new price; if that fails, the bottle stays unvalued until a refresh.
 */
export function useChangeMatch() {
  const changeMatch = useAppStore("collection", (state) => state.changeMatch);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const refresh = useRefreshBottle();
  const awaitWrite = useAwaitWrite();

  return async (bottleId: string, match: BottleMatch): Promise<boolean> => {
    if (!(await awaitWrite(changeMatch(bottleId, match)))) return false;
    if (isOnline && match.catalogId) refresh.mutate({ bottleId, catalogId: match.catalogId });
    return true;
  };
}
