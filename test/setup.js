import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '@/i18n';
import { clearUserStorage } from '@/utils/userStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Without a measured size, FlashList renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-US' }]),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router/testing-library installs this mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

setUpTests();

const consoleMessages = [];

beforeEach(async () => {
  // A test that expects a message replaces this implementation.
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(`console.${method}: ${format(...args)}`);
    });
  }
  await clearUserStorage();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterEach(() => {
  const messages = new Set(consoleMessages.splice(0));
  if (messages.size > 0) throw new Error([...messages].join('\n\n'));
});
