import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

let currentUserId = null;
let valuesByKey = new Map();
const userChangeListeners = new Set();

function getKey(name) {
  return `${KEY_PREFIX}${currentUserId}:${name}`;
}

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

function switchUser(userId, entries) {
  currentUserId = userId;
  valuesByKey = new Map(entries);
  userChangeListeners.forEach((listener) => listener(userId));
}

/**
 * The signed-in user's part of AsyncStorage. Reads are synchronous, and a write without a
 * signed-in user is dropped.
 */
export const userStorage = {
  getItem: (name) => valuesByKey.get(getKey(name)) ?? null,
  async setItem(name, value) {
    if (currentUserId === null) return;
    valuesByKey.set(getKey(name), value);
    await AsyncStorage.setItem(getKey(name), value);
  },
  async removeItem(name) {
    valuesByKey.delete(getKey(name));
    await AsyncStorage.removeItem(getKey(name));
  },
};

/** @param {string} userId */
export async function openUserStorage(userId) {
  const keys = await listKeys(`${KEY_PREFIX}${userId}:`);
  switchUser(userId, await AsyncStorage.multiGet(keys));
}

/** Removes the values of every user. */
export async function clearUserStorage() {
  switchUser(null, []);
  await AsyncStorage.multiRemove(await listKeys(KEY_PREFIX));
}

/** @param {(userId: string | null) => void} listener */
export function addUserChangeListener(listener) {
  userChangeListeners.add(listener);
}
