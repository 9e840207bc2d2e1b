import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export function watchNetwork(listener: (isOffline: boolean) => void): () => void {
  let needsInitialState = true;

  // An unknown state counts as online.
  function reportState({ isConnected }: NetworkState): void {
    needsInitialState = false;
    listener(isConnected === false);
  }

  // A listener event takes precedence: on iOS the read can time out and resolve as disconnected.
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
