import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from './subscribeToDeviceState';

beforeEach(subscribeToDeviceState);

test.each([
  [false, false],
  [null, true],
  [true, true],
])('isConnected %s sets the online state to %s', (isConnected, expected) => {
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected });

  expect(onlineManager.isOnline()).toBe(expected);
});

test.each([
  ['background', false],
  ['inactive', true],
  ['active', true],
])('the app state %s sets the focus to %s', (appState, expected) => {
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(appState);

  expect(focusManager.isFocused()).toBe(expected);
});
