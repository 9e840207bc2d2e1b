import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export function watchNetwork(listener: (isOffline: boolean) => void): () => void {
  let needsInitialState = true;

  // An unknown state counts as online.
  function reportState({ isConnected }: NetworkState): void {
    needsInitialState = false;
    listener(isConnected === false);
  }

  // On iOS the read can time out after 5 s and then resolves as disconnected, so an event wins.
  function reportInitialState(state: NetworkState): void {
    if (needsInitialState) reportState(state);
  }

  getNetworkStateAsync().then(reportInitialState, () => reportInitialState({}));
  const subscription = addNetworkStateListener(reportState);
  return () => {
    needsInitialState = false;
    subscription.remove();
  };
}
