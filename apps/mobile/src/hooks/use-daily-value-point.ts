import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useRecordValuePoint } from "./use-record-value-point";
import { useAppStore } from "./use-stores";

/** Records the total on launch while online. An app can stay in memory for days, so resuming counts. */
export function useDailyValuePoint(): void {
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const recordValuePoint = useEffectEvent(useRecordValuePoint());

  useEffect(() => {
    if (!isOnline) return;
    void recordValuePoint();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void recordValuePoint();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
