import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { NetworkMonitor } from "../types";

export const network: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isInitialStateStale = true;
      listener(isConnected !== false);
    });
    // Android emits no event to an app that starts with no network.
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!isInitialStateStale && isConnected === false) listener(false);
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
