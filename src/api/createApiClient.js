import createClient from 'openapi-fetch';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

// A proxy in front of the server responds without the API's error body.
const ERROR_CODES_BY_STATUS = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'timeout',
};

function createResponseError(status, body) {
  const code = body?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'internal_error';
  return new ApiError(code, { status, message: body?.message });
}

/**
 * Creates the app's HTTP client. Each method takes openapi-fetch's path and options, resolves to
 * the response body, and rejects with an ApiError.
 * @param {{ baseUrl: string, fetch?: typeof fetch, getToken: () => string | undefined,
 *   isOffline?: () => boolean, onUnauthorized?: () => void }} options
 */
export function createApiClient({ baseUrl, fetch, getToken, isOffline, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl, fetch });
  const abortCallbacks = new Set();

  async function fetchWithTimeout(method, path, { signal, ...options }) {
    const controller = new AbortController();
    let failureCode = 'network_error';
    const abortRequest = (code) => {
      failureCode = code;
      controller.abort();
    };
    const timeoutId = setTimeout(() => abortRequest('timeout'), REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', () => controller.abort());
    abortCallbacks.add(abortRequest);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (cause) {
      throw new ApiError(failureCode, { cause });
    } finally {
      clearTimeout(timeoutId);
      abortCallbacks.delete(abortRequest);
    }
  }

  async function sendRequest(method, path, options) {
    if (isOffline?.()) throw new ApiError('offline');

    const token = getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data, error, response } = await fetchWithTimeout(method, path, { ...options, headers });
    if (response.ok) return data;

    if (response.status === 401 && token && token === getToken()) onUnauthorized?.();
    throw createResponseError(response.status, error);
  }

  return {
    GET: (path, options) => sendRequest('GET', path, options),
    POST: (path, options) => sendRequest('POST', path, options),
    PUT: (path, options) => sendRequest('PUT', path, options),
    PATCH: (path, options) => sendRequest('PATCH', path, options),
    DELETE: (path, options) => sendRequest('DELETE', path, options),
    /** Rejects every pending request, so that no response outlives its session. */
    abortRequests: () => abortCallbacks.forEach((abortRequest) => abortRequest('unauthorized')),
  };
}
