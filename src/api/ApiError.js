/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['ErrorCode'] | 'offline' | 'timeout' | 'network_error'} ApiErrorCode
 */

/** A request that the server refused, or that received no response. */
export class ApiError extends Error {
  /**
   * @param {ApiErrorCode} code
   * @param {{ status?: number, message?: string, fieldErrors?: Schemas['FieldError'][],
   *   cause?: unknown }} [details]
   */
  constructor(code, { status = null, message = code, fieldErrors = [], cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}
