import { useRouter } from "expo-router";

import type { BottleMatch } from "@/lib/collection/bottle";

import { useChangeMatch } from "./use-change-match";
import { useExclusiveAction } from "./use-exclusive-action";
import { useSaveBottle } from "./use-save-bottle";
import { useStores } from "./use-stores";

/**
 * With `bottleId`, an entry replaces that bottle's match; otherwise it becomes a new bottle with
 * the scan's photo. `onSaved` runs before Bottle Detail opens.
 */
export function useSaveManualEntry(bottleId: string | undefined, onSaved: () => void) {
  const { scan } = useStores();
  const { isRunning, runExclusively } = useExclusiveAction();
  const changeMatch = useChangeMatch();
  const saveBottle = useSaveBottle();
  const router = useRouter();

  async function addBottle(match: BottleMatch): Promise<void> {
    const id = await scan.getState().runWithPhoto((photoUri) => saveBottle(match, null, photoUri));
    if (id === null) return;
    onSaved();
    scan.getState().endScan();
    router.dismissAll();
    router.push(`/bottle/${id}?saved=1`);
  }

  async function replaceMatch(id: string, match: BottleMatch): Promise<void> {
    if (!(await changeMatch(id, match))) return;
    onSaved();
    router.dismissTo(`/bottle/${id}`);
  }

  return {
    isSaving: isRunning,
    saveEntry: (match: BottleMatch) =>
      runExclusively(() =>
        bottleId === undefined ? addBottle(match) : replaceMatch(bottleId, match),
      ),
  };
}
