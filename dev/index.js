import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/runtime/registerApp';

import { selectSubject } from './AccountChooser';
import { createFakeAuth } from './auth.fake';
import { billing } from './BillingDialog';
import { prepareBrowser } from './prepareBrowser';
import { createFakePush } from './push.fake';
import { RootWrapper } from './RootWrapper';

const DEV_SERVER_PORT = 8080;

// hostUri is the address at which a phone reaches this computer. A browser has none.
const hostname = new URL(`http://${Constants.expoConfig.hostUri ?? '127.0.0.1'}`).hostname;

// Only one of the two modules may run, since expo-media-library throws on import in a browser.
const platformServices =
  Platform.OS === 'web'
    ? require('./browserServices').browserServices
    : require('@/services/deviceServices').deviceServices;

if (Platform.OS === 'web') prepareBrowser();

registerApp({
  ...platformServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`,
  auth: createFakeAuth({ selectSubject }),
  billing,
  fetch,
  push: createFakePush(),
  RootWrapper,
});
