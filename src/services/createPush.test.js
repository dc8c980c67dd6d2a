import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPush } from './createPush';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  AndroidImportance: { DEFAULT: 5 },
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const event = { type: 'contact.added' };
const notification = { request: { content: { data: event } } };
const listener = jest.fn();

test.each([true, false])('requestPermission resolves to the result %s', async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });

  expect(await createPush().requestPermission()).toBe(granted);
});

test('requestPermission creates a channel on Android only', async () => {
  await createPush().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['default', { name: 'Activity', importance: 5 }]], ios: [] }),
  );
});

test('getToken resolves to null', async () => {
  expect(await createPush().getToken()).toBeNull();
});

test('onMessage reports a notification that arrives', () => {
  createPush().onMessage(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(listener.mock.calls).toEqual([[{ event, wasOpened: false }]]);
});

test('onMessage reports a notification that is pressed', () => {
  createPush().onMessage(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(listener.mock.calls).toEqual([[{ event, wasOpened: true }]]);
});

test('onMessage consumes the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  createPush().onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ event, wasOpened: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
