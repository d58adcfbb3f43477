import { useQueryClient } from "@tanstack/react-query";
import { useNavigation, useRouter } from "expo-router";

import { markAsChosen } from "@/lib/scan/confidence";
import { estimateValue, type ValueEstimate } from "@/lib/valuation/value-estimate";
import type { MatchSelection } from "@/stores/scan-store";

import { useExclusiveAction } from "./use-exclusive-action";
import { useSaveBottle } from "./use-save-bottle";
import { useAppStore } from "./use-stores";
import { useValuationQueryOptions } from "./use-valuation";
import type { ValueEstimateState } from "./use-value-estimate";

/** Saves the selected match with the scan's photo, and replaces Result with Bottle Detail. */
export function useSaveResult({ match, isChosen }: MatchSelection, price: ValueEstimateState) {
  const runWithPhoto = useAppStore("scan", (state) => state.runWithPhoto);
  const { isRunning, runExclusively } = useExclusiveAction();
  const getQueryOptions = useValuationQueryOptions();
  const queryClient = useQueryClient();
  const saveBottle = useSaveBottle();
  const navigation = useNavigation();
  const router = useRouter();

  /** A request in flight is awaited, so that a quick tap does not save the bottle unpriced. */
  async function getEstimate(): Promise<ValueEstimate | null> {
    if (price.status === "loaded") return price.estimate;
    if (price.status !== "loading") return null;
    const valuation = await queryClient
      .fetchQuery(getQueryOptions(match.catalogId))
      .catch(() => null);
    return valuation && estimateValue(valuation, new Date());
  }

  async function saveResult(): Promise<void> {
    const id = await runWithPhoto(async (photoUri) =>
      saveBottle(isChosen ? markAsChosen(match) : match, await getEstimate(), photoUri),
    );
    if (id !== null && navigation.isFocused()) router.replace(`/bottle/${id}?saved=1`);
  }

  return { isSaving: isRunning, saveResult: () => runExclusively(saveResult) };
}
