import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Requests camera access, and reads it again on return from the system settings.
 * Returns null until the user has responded.
 */
export function useCameraPermission() {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return permission;
}
