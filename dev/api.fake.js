import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ApiError } from '@/api/ApiError';

import { findSchemaViolation, operations } from './contract';

// The app tells refusals apart by code, so every other code has DEFAULT_ERROR_STATUS.
const ERROR_STATUSES = { internal_error: 500, not_found: 404, unauthorized: 401 };
const DEFAULT_ERROR_STATUS = 400;

const routesDirectory = path.join(__dirname, 'api');
const features = readdirSync(routesDirectory).map((fileName) =>
  require(path.join(routesDirectory, fileName)),
);

/** The handlers of every file in dev/api, by operationId. */
export const handlers = Object.assign({}, ...features.map((feature) => feature.handlers));

function createResponse(status, body) {
  return new Response(status === 204 ? null : JSON.stringify(body), { status });
}

function validateBody(description, schema, body) {
  const violation = schema && findSchemaViolation(schema, JSON.parse(JSON.stringify(body ?? null)));
  if (violation) throw new Error(`${description} violates openapi.yaml: ${violation}`);
}

async function parseRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  const operation = operations.find(
    ({ method, pathPattern }) => method === request.method && pathPattern.test(pathname),
  );
  if (!operation) throw new Error(`openapi.yaml has no operation ${request.method} ${pathname}`);

  const input = {
    params: { ...pathname.match(operation.pathPattern).groups },
    query: Object.fromEntries(searchParams),
    body: operation.requestSchema ? JSON.parse(await request.text()) : undefined,
  };
  validateBody(`${operation.operationId} request`, operation.requestSchema, input.body);
  return { operation, input };
}

/**
 * Creates the in-memory server of the Jest tests. It stores and returns records, and repeats no
 * server rule: a test sets the refusal that it needs. Every body is checked against openapi.yaml.
 * @param {object} [initialRecords] Replaces the defaults of the files in dev/api.
 */
export function createFakeApi(initialRecords) {
  const defaultRecords = features.map((feature) => feature.createRecords?.());
  const records = Object.assign({}, ...defaultRecords, initialRecords);
  const requestLog = [];
  const errorCodes = new Map();
  const pauses = new Map();

  /** Resolves to a response, or to null for a network error. */
  async function handleRequest(request) {
    try {
      const { operation, input } = await parseRequest(request);
      const { operationId, requiresSession, responseSchema, status } = operation;
      requestLog.push({ operationId, input: structuredClone(input) });
      await pauses.get(operationId);

      if (errorCodes.has(operationId)) throw new ApiError(errorCodes.get(operationId));
      if (requiresSession && !request.headers.has('Authorization')) {
        throw new ApiError('unauthorized');
      }
      if (!handlers[operationId]) throw new Error(`dev/api has no handler for ${operationId}`);
      const body = handlers[operationId]({ records, ...input });
      validateBody(`${operationId} response`, responseSchema, body);
      return createResponse(status, body);
    } catch (error) {
      // The app would show a defect of the fake as an ordinary error; the log fails the test.
      if (!(error instanceof ApiError)) console.error(error);
      const { code = 'internal_error', message } = error;
      if (code === 'network_error') return null;
      return createResponse(ERROR_STATUSES[code] ?? DEFAULT_ERROR_STATUS, { code, message });
    }
  }

  return {
    records,
    requestLog,

    async fetch(request) {
      const abortion = new Promise((resolve) => {
        request.signal.addEventListener('abort', () => resolve(null));
      });
      const response = await Promise.race([handleRequest(request), abortion]);
      if (response === null) throw new TypeError('Network request failed');
      return response;
    },

    /** Returns the `{ params, query, body }` of each request for the operation. */
    getRequests: (operationId) =>
      requestLog.filter((entry) => entry.operationId === operationId).map(({ input }) => input),

    /** Refuses the operation with `code` until clearError is called. */
    setError: (operationId, code) => errorCodes.set(operationId, code),
    clearError: (operationId) => errorCodes.delete(operationId),

    /** Keeps the operation's requests pending until the returned function is called. */
    pause(operationId) {
      let resume;
      pauses.set(operationId, new Promise((resolve) => (resume = resolve)));
      return resume;
    },
  };
}
