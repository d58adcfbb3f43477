import { useLocalizer } from "./use-localizer";
import { useToast } from "./use-toast";

/** The returned function resolves to whether `write` succeeded, and shows a failure. */
export function useAwaitWrite(): (write: Promise<void>) => Promise<boolean> {
  const showToast = useToast();
  const { t } = useLocalizer();

  return async (write) => {
    try {
      await write;
      return true;
    } catch {
      showToast(t("common.saveFailed"));
      return false;
    }
  };
}
