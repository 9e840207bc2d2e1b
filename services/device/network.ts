import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export function watchNetwork(listener: (isOffline: boolean) => void): () => void {
  // An unknown state counts as online.
  function reportState({ isConnected }: NetworkState): void {
    listener(isConnected === false);
  }

  getNetworkStateAsync().then(reportState, () => reportState({}));
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}
