import type { NetworkAdapter } from '../../src/adapters/network';

export interface ManualNetwork extends NetworkAdapter {
  setIsConnected(isConnected: boolean): void;
}

export function createManualNetwork(): ManualNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;
  return {
    getIsConnected: async () => isCurrentlyConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      for (const listener of listeners) listener(isConnected);
    },
  };
}
