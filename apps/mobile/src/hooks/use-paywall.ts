import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { getStoreProblem, type RestoreOutcome, useRestorePurchase } from "./use-restore-purchase";
import { useServices } from "./use-services";
import { useUnlockPro } from "./use-unlock-pro";

export type PaywallProblem =
  "purchaseCancelled" | "purchaseFailed" | Exclude<RestoreOutcome, "restored">;

/** Pro is granted inside the mutations, so a purchase that ends after the screen closed counts. */
export function usePaywall() {
  const { billing } = useServices();
  const unlockPro = useUnlockPro();
  const [problem, setProblem] = useState<PaywallProblem | null>(null);

  const price = useQuery({ queryKey: ["pro-price"], queryFn: () => billing.getPrice(), gcTime: 0 });
  const restore = useRestorePurchase();
  const purchase = useMutation({
    mutationFn: () => billing.buy(),
    onSuccess: ({ purchased }) =>
      purchased ? unlockPro("purchase") : setProblem("purchaseCancelled"),
    onError: () => setProblem("purchaseFailed"),
  });

  return {
    price: price.data,
    isLoadingPrice: price.isFetching,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    problem: problem ?? (price.isError && !price.isFetching ? getStoreProblem(price.error) : null),
    reloadPrice: () => {
      setProblem(null);
      void price.refetch();
    },
    buyPro: () => {
      setProblem(null);
      purchase.mutate();
    },
    restorePro: () => {
      setProblem(null);
      restore.mutate(undefined, {
        onSuccess: (outcome) => setProblem(outcome === "restored" ? null : outcome),
      });
    },
  };
}
