import { createApiClient } from './createApiClient';

function respondWith(status, body) {
  return jest.fn(async () => new Response(body, { status }));
}

function waitForAbort(request) {
  return new Promise((resolve, reject) => {
    request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

function createClient(options) {
  return createApiClient({
    baseUrl: 'https://api.example.com',
    getToken: () => 'token-1',
    ...options,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('resolves to the response body', async () => {
  const api = createClient({ fetch: respondWith(200, '{"status":"ok"}') });

  await expect(api.GET('/healthz')).resolves.toEqual({ status: 'ok' });
});

test.each([
  ['token-1', 'Bearer token-1'],
  [undefined, null],
])('with the token %s, sends the Authorization header %s', async (token, expectedHeader) => {
  const fetch = respondWith(204, null);

  await createClient({ fetch, getToken: () => token }).GET('/me');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe(expectedHeader);
});

test("rejects with the server's code and message", async () => {
  const body = { code: 'invalid_request', message: 'bio exceeds 160 characters' };
  const api = createClient({ fetch: respondWith(400, JSON.stringify(body)) });

  await expect(api.PUT('/me/profile')).rejects.toMatchObject({
    name: 'ApiError',
    status: 400,
    ...body,
  });
});

test.each([
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [502, 'service_unavailable'],
  [500, 'internal_error'],
  [200, 'network_error'],
])('maps an HTML response with status %d to %s', async (status, code) => {
  const api = createClient({ fetch: respondWith(status, '<html></html>') });

  await expect(api.GET('/me')).rejects.toMatchObject({ code });
});

test('rejects with network_error when the connection fails', async () => {
  const api = createClient({ fetch: () => Promise.reject(new TypeError('Failed to fetch')) });

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('times out after 15 seconds', async () => {
  const onError = jest.fn();
  createClient({ fetch: waitForAbort }).GET('/me').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].code).toBe('timeout');
});

test("aborts the request with the caller's signal", async () => {
  const controller = new AbortController();
  const response = createClient({ fetch: waitForAbort }).GET('/me', { signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ cause: { message: 'Aborted' } });
});

test('refuses an offline write without sending it', async () => {
  const fetch = respondWith(204, null);
  const api = createClient({ fetch, isOffline: () => true });

  await expect(api.DELETE('/me/photo')).rejects.toMatchObject({ code: 'offline' });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [401, 1],
  [403, 0],
  [503, 0],
])('for status %d, calls onUnauthorized %d times', async (status, expectedCallCount) => {
  const onUnauthorized = jest.fn();
  const api = createClient({ fetch: respondWith(status, '{}'), onUnauthorized });

  await expect(api.GET('/me')).rejects.toMatchObject({ status });
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('ignores a 401 for a token that has been replaced', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const api = createClient({ fetch: respondWith(401, '{}'), getToken, onUnauthorized });

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('abortRequests rejects the pending requests', async () => {
  const api = createClient({ fetch: waitForAbort });
  const response = api.GET('/me');

  api.abortRequests();

  await expect(response).rejects.toMatchObject({ code: 'unauthorized' });
});
