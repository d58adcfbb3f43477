import type { Settings } from "@/stores/settings-store";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function resolves to whether the write succeeded, and shows a failure. */
export function useSaveSetting() {
  const saveSetting = useAppStore("settings", (state) => state.saveSetting);
  const showToast = useToast();
  const { t } = useLocalizer();

  return async <Name extends keyof Settings>(name: Name, value: Settings[Name]) => {
    try {
      await saveSetting(name, value);
      return true;
    } catch {
      showToast(t("common.saveFailed"));
      return false;
    }
  };
}
