import type { Entitlement } from "@/stores/entitlement-store";

import { useLocalizer } from "./use-localizer";
import { useAppStore } from "./use-stores";
import { useToast } from "./use-toast";

/** The returned function grants Pro, and tells the user if the device could not store it. */
export function useUnlockPro(): (source: Entitlement["source"]) => Promise<void> {
  const grantPro = useAppStore("entitlement", (state) => state.grantPro);
  const showToast = useToast();
  const { t } = useLocalizer();
  return (source) => grantPro(source).catch(() => showToast(t("pro.saveFailed")));
}
