import { useRouter } from "expo-router";
import { Keyboard } from "react-native";

import type { Match } from "@/lib/api/types";
import { markAsChosen } from "@/lib/scan/confidence";

import { useChangeMatch } from "./use-change-match";
import { useExclusiveAction } from "./use-exclusive-action";
import { useStores } from "./use-stores";

/** With `bottleId`, a choice replaces that bottle's match; otherwise it opens Result. */
export function useChooseSearchResult(bottleId: string | undefined): (match: Match) => void {
  const { scan } = useStores();
  const { runExclusively } = useExclusiveAction();
  const changeMatch = useChangeMatch();
  const router = useRouter();

  function openResult(match: Match): void {
    const { status, chooseMatch } = scan.getState();
    chooseMatch(match);
    // Without a scan in progress, Back leads from Result to the same search results.
    if (status === "idle") router.push("/result");
    else router.dismissTo("/result");
  }

  async function replaceMatch(id: string, match: Match): Promise<void> {
    if (await changeMatch(id, markAsChosen(match))) router.dismissTo(`/bottle/${id}`);
  }

  return (match) => {
    Keyboard.dismiss();
    if (bottleId === undefined) openResult(match);
    else void runExclusively(() => replaceMatch(bottleId, match));
  };
}
