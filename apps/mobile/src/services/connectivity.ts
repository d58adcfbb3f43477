import NetInfo from "@react-native-community/netinfo";

export type Connectivity = {
  fetchIsOnline: () => Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

export function createPhoneConnectivity(): Connectivity {
  // The reachability probe polls a third-party URL. Without it, only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetchIsOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
