import { useMutation } from "@tanstack/react-query";

import { StoreUnavailableError } from "@/services/billing";

import { useServices } from "./use-services";
import { useUnlockPro } from "./use-unlock-pro";

export type RestoreOutcome = "restored" | "notFound" | "failed" | "storeUnavailable";

export const RESTORE_MESSAGES = {
  restored: "restorePurchase.restored",
  notFound: "restorePurchase.notFound",
  failed: "restorePurchase.failed",
  storeUnavailable: "paywall.storeUnavailable",
} as const;

/** No outcome removes Pro; only the user's confirmation does. */
export function useRestorePurchase() {
  const { billing } = useServices();
  const unlockPro = useUnlockPro();

  return useMutation({
    mutationFn: async (): Promise<RestoreOutcome> => {
      try {
        if (!(await billing.restore()).found) return "notFound";
      } catch (error) {
        return error instanceof StoreUnavailableError ? "storeUnavailable" : "failed";
      }
      await unlockPro("restore");
      return "restored";
    },
  });
}
