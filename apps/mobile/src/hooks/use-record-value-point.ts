import { useCallback } from "react";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function records today's collection total, and shows a failure. */
export function useRecordValuePoint(): () => Promise<void> {
  const recordValuePoint = useAppStore("valuePoints", (state) => state.recordValuePoint);
  const showToast = useToast();
  const { t } = useLocalizer();
  return useCallback(
    () => recordValuePoint().catch(() => showToast(t("collection.valuePointFailed"))),
    [recordValuePoint, showToast, t],
  );
}
