import { useMutation } from "@tanstack/react-query";

import { StoreUnavailableError } from "@/services/billing";

import { useServices } from "./use-services";
import { useUnlockPro } from "./use-unlock-pro";

export type RestoreOutcome = "restored" | "notFound" | "storeUnreachable" | "storeUnavailable";

export const RESTORE_MESSAGES = {
  restored: "restorePurchase.restored",
  notFound: "restorePurchase.notFound",
  storeUnreachable: "restorePurchase.failed",
  storeUnavailable: "paywall.storeUnavailable",
} as const;

export function getStoreProblem(error: unknown): "storeUnavailable" | "storeUnreachable" {
  return error instanceof StoreUnavailableError ? "storeUnavailable" : "storeUnreachable";
}

/** No outcome removes Pro; only the user's confirmation does. */
export function useRestorePurchase() {
  const { billing } = useServices();
  const unlockPro = useUnlockPro();

  return useMutation({
    mutationFn: async (): Promise<RestoreOutcome> => {
      try {
        if (!(await billing.restore()).found) return "notFound";
      } catch (error) {
        return getStoreProblem(error);
      }
      await unlockPro("restore");
      return "restored";
    },
  });
}
