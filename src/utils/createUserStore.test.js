import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStore } from './createUserStore';
import { clearUserStorage, openUserStorage } from './userStorage';

const createInitialState = () => ({ shortIds: [] });
const store = createUserStore('scans', createInitialState);

async function storeScan(userId, shortId) {
  await openUserStorage(userId);
  await store.setState({ shortIds: [shortId] });
}

test("stores its state under the user's ID, with a version", async () => {
  await storeScan('user-1', 'K7M2QX9D');

  expect(await AsyncStorage.getItem('user:user-1:scans')).toBe(
    '{"state":{"shortIds":["K7M2QX9D"]},"version":1}',
  );
});

test('loads the stored state when the session opens', async () => {
  await AsyncStorage.setItem(
    'user:user-1:scans',
    '{"state":{"shortIds":["K7M2QX9D"]},"version":1}',
  );

  await openUserStorage('user-1');

  expect(store.getState()).toEqual({ shortIds: ['K7M2QX9D'] });
});

test('has the stored state at once when it is created during a session', async () => {
  await storeScan('user-1', 'K7M2QX9D');

  expect(createUserStore('scans', createInitialState).getState()).toEqual({
    shortIds: ['K7M2QX9D'],
  });
});

test('resets when the session ends', async () => {
  await storeScan('user-1', 'K7M2QX9D');

  await clearUserStorage();

  expect(store.getState()).toEqual({ shortIds: [] });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('stores nothing without a session', async () => {
  await store.setState({ shortIds: ['K7M2QX9D'] });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
