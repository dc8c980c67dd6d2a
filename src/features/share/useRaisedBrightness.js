import * as Brightness from 'expo-brightness';
import { useFocusEffect } from 'expo-router';
import { AppState, Platform } from 'react-native';

const MAX_BRIGHTNESS = 1;

// Resolves to the user's brightness while it is raised, and to null otherwise. Every change is
// chained onto it, so that a restore cannot overtake the raise before it.
let originalBrightness = Promise.resolve(null);

async function raiseBrightness(original) {
  const brightness = original ?? (await Brightness.getBrightnessAsync());
  await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  return brightness;
}

async function restoreBrightness(original) {
  if (original === null) return null;
  // On Android, setting a value would leave adaptive brightness off for the app's window.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(original));
  return null;
}

function enqueueChange(change) {
  // The code also scans at the user's brightness, so a failure is not reported.
  originalBrightness = originalBrightness.then(change).catch(() => null);
}

function keepBrightnessRaised() {
  enqueueChange(raiseBrightness);
  // iOS keeps the value for other apps too, so it is restored whenever the app is not active.
  const subscription = AppState.addEventListener('change', (appState) =>
    enqueueChange(appState === 'active' ? raiseBrightness : restoreBrightness),
  );

  return () => {
    subscription.remove();
    enqueueChange(restoreBrightness);
  };
}

/** Keeps the display at full brightness while the screen is focused and the app is active. */
export function useRaisedBrightness() {
  useFocusEffect(keepBrightnessRaised);
}
