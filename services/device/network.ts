import { addNetworkStateListener } from 'expo-network';

/**
 * Calls `listener` when the phone connects, changes network or regains internet access, and
 * returns the function that unsubscribes.
 */
export function subscribeToReconnects(listener: () => void): () => void {
  let previousStateKey: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats an unchanged state whenever the signal strength or the bandwidth varies.
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (stateKey === previousStateKey) return;
    previousStateKey = stateKey;
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
