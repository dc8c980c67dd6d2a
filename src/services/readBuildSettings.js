import { Platform } from 'react-native';

function requireValue(name, value) {
  if (!value) throw new Error(`${name} was empty when the app was bundled; see .env.example`);
  return value;
}

/** Returns the settings that Expo inlines from the environment at bundle time. */
export function readBuildSettings() {
  const apiUrl = requireValue('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const googleClientId = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  const clientIdName = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    googleClientId: requireValue(clientIdName, googleClientId),
  };
}
