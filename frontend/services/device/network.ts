import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { NetworkMonitor } from "@/services/services"

/** An unknown state counts as connected, so that a request is attempted. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected ?? true
}

export const network: NetworkMonitor = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)))
    return () => subscription.remove()
  },
}
