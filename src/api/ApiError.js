/** @typedef {import('./schema').components['schemas']['ErrorCode']} ServerErrorCode */

/** A request that the server refused, or that received no response. */
export class ApiError extends Error {
  /**
   * @param {ServerErrorCode | 'offline' | 'timeout' | 'network_error'} code
   * @param {{ status?: number, message?: string, cause?: unknown }} [details]
   */
  constructor(code, { status = null, message = code, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
