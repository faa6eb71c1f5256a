import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkAdapter {
  getIsConnected(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Ignores `isInternetReachable`, because the server can be on a network with no internet access. */
function isStateConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetwork: NetworkAdapter = {
  getIsConnected: async () => isStateConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each change of signal strength, and every report starts a sync.
      const hasChanged =
        state.type !== previousState?.type ||
        state.isInternetReachable !== previousState?.isInternetReachable;
      previousState = state;
      if (hasChanged) listener(isStateConnected(state));
    });
    return () => subscription.remove();
  },
};
