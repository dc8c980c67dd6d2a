import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground state to TanStack Query, where the app reads both. */
export function subscribeToDeviceState() {
  // The reachability probe would contact a third party, and the app reads only isConnected.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
