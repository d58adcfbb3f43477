import type { Services } from "@/services/services";

import { registerScenario, useScenarioSelection } from "../scenarios";

export function createNetworkStandIns({ connectivity }: Services): Partial<Services> {
  const isForcedOffline = registerScenario("network", { device: false, offline: true });
  const fetchIsOnline = async () => !isForcedOffline() && (await connectivity.fetchIsOnline());

  return {
    connectivity: {
      fetchIsOnline,
      subscribe: (listener) => {
        const notifyListener = () => void fetchIsOnline().then(listener);
        const unsubscribers = [
          connectivity.subscribe(notifyListener),
          useScenarioSelection.subscribe(notifyListener),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
