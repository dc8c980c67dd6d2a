import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createGoogleAuth } from './createGoogleAuth';

// expo-auth-session is real; only the browser, the cryptography and the network are replaced.
jest.mock('expo-application', () => ({ applicationId: 'com.octavo.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
    getRandomValues: (array) => crypto.randomFillSync(array),
  };
});

const auth = createGoogleAuth('client-1');

function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...query })}` };
  });
}

function respondToExchange(body) {
  globalThis.fetch = jest.fn(
    async () =>
      new Response(JSON.stringify(body), { headers: { 'Content-Type': 'application/json' } }),
  );
}

function getAuthorizationQuery() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => {
  redirectWith({ code: 'code-1' });
  respondToExchange({ access_token: 'access-1', id_token: 'id-token-1' });
});

test('resolves to the ID token', async () => {
  await expect(auth.requestIdToken()).resolves.toBe('id-token-1');
});

test('requests an authorization code for the identity scopes only', async () => {
  await auth.requestIdToken();

  expect(getAuthorizationQuery()).toMatchObject({
    client_id: 'client-1',
    prompt: 'select_account',
    redirect_uri: 'com.octavo.app:/oauthredirect',
    response_type: 'code',
    scope: 'openid email',
  });
});

test('exchanges the code with the verifier of its PKCE challenge', async () => {
  await auth.requestIdToken();

  const body = new URLSearchParams(fetch.mock.lastCall[1].body);
  expect(body.get('code')).toBe('code-1');
  expect(getAuthorizationQuery()).toMatchObject({
    code_challenge: createHash('sha256').update(body.get('code_verifier')).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

test.each(['cancel', 'dismiss'])('resolves to null for the browser result %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  await expect(auth.requestIdToken()).resolves.toBeNull();
});

test('resolves to null when the user refuses consent', async () => {
  redirectWith({ error: 'access_denied' });

  await expect(auth.requestIdToken()).resolves.toBeNull();
});

test('rejects a redirect with another state', async () => {
  redirectWith({ code: 'code-1', state: 'other' });

  await expect(auth.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
  expect(fetch).not.toHaveBeenCalled();
});

test('rejects when the exchange is refused', async () => {
  respondToExchange({ error: 'invalid_grant' });

  await expect(auth.requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});

test('times out when the exchange has no response for 15 seconds', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const onError = jest.fn();
  auth.requestIdToken().catch(onError);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError.mock.lastCall[0].code).toBe('timeout');
});
