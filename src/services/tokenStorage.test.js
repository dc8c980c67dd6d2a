import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, String(value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const session = { token: 'token-1', userId: 'user-1', issuedAt: 1_767_603_600_000 };

test('reads the saved session', async () => {
  await tokenStorage.saveSession(session);

  expect(await tokenStorage.readSession()).toEqual(session);
});

test('reads null after the session is deleted', async () => {
  await tokenStorage.saveSession(session);

  await tokenStorage.deleteSession();

  expect(await tokenStorage.readSession()).toBeNull();
});
