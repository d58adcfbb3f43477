import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback } from "react";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function resolves to false, and shows the failure, when the write fails. */
export function useDeleteBottle({ canUndo }: { canUndo: boolean }) {
  const deleteBottle = useAppStore("collection", (state) =>
    canUndo ? state.scheduleDeletion : state.deleteBottle,
  );
  const showToast = useToast();
  const { t } = useLocalizer();

  return useCallback(
    async (bottleId: string): Promise<boolean> => {
      void notificationAsync(NotificationFeedbackType.Warning);
      try {
        await deleteBottle(bottleId);
        return true;
      } catch {
        showToast(t("collection.deleteFailed"));
        return false;
      }
    },
    [deleteBottle, showToast, t],
  );
}
