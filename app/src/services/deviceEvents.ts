import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground changes to react-query. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(): () => void {
  const applyNetworkState = (state: Network.NetworkState) =>
    onlineManager.setOnline(state.isConnected !== false);
  const readNetworkState = () => void Network.getNetworkStateAsync().then(applyNetworkState);

  readNetworkState();
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // A suspended app receives no network events.
    if (status === 'active') readNetworkState();
  });

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
