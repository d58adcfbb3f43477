import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef } from "react";

import type { BottleMatch } from "@/lib/collection/bottle";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/**
 * The returned function resolves to the new bottle's id, or to null after showing a failure.
 * A component saves once: while a save is pending or has succeeded, a call resolves to null.
 */
export function useSaveBottle() {
  const saveBottle = useAppStore("collection", (state) => state.saveBottle);
  const showToast = useToast();
  const { t } = useLocalizer();
  const hasStarted = useRef(false);

  return async (
    match: BottleMatch,
    estimate: ValueEstimate | null,
    photoUri: string | null,
  ): Promise<string | null> => {
    if (hasStarted.current) return null;
    hasStarted.current = true;
    try {
      const id = await saveBottle(match, estimate, photoUri);
      void notificationAsync(NotificationFeedbackType.Success);
      return id;
    } catch {
      hasStarted.current = false;
      showToast(t("common.saveFailed"));
      return null;
    }
  };
}
