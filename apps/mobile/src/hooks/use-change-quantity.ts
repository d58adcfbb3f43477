import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function resolves to whether the write succeeded, and shows a failure. */
export function useChangeQuantity() {
  const changeQuantity = useAppStore("collection", (state) => state.changeQuantity);
  const showToast = useToast();
  const { t } = useLocalizer();

  return async (bottleId: string, delta: number): Promise<boolean> => {
    try {
      await changeQuantity(bottleId, delta);
      return true;
    } catch {
      showToast(t("common.saveFailed"));
      return false;
    }
  };
}
