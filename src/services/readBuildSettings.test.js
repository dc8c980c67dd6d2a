import { Platform } from 'react-native';

import { readBuildSettings } from './readBuildSettings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.example.com/',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  });
});

test("returns the API address without a trailing slash, and the platform's client ID", () => {
  expect(readBuildSettings()).toEqual({
    apiUrl: 'https://api.example.com',
    googleClientId: `${Platform.OS}-client`,
  });
});

test.each(['EXPO_PUBLIC_API_URL', `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`])(
  'names %s when it is empty',
  (name) => {
    Object.assign(process.env, { [name]: '' });

    expect(readBuildSettings).toThrow(name);
  },
);
