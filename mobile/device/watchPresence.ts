import { type Runtime, updatePresence } from '@midwatch/state';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells the app when it is in front and when the phone has a network. Returns how to stop. */
export function watchPresence(runtime: Runtime): () => void {
  // Not isInternetReachable: a server on a private network answers without the internet.
  const onNetwork = ({ isConnected }: NetworkState): void =>
    updatePresence(runtime, { online: isConnected !== false });
  void getNetworkStateAsync().then(onNetwork);
  // Android rebuilds the screens when a system setting changes, and may announce the return first.
  if (AppState.currentState === 'active') updatePresence(runtime, { foreground: true });

  const subscriptions = [
    addNetworkStateListener(onNetwork),
    // "inactive" is a system prompt over the app, not a departure.
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') updatePresence(runtime, { foreground: state === 'active' });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
