import type { components } from '../../generated/apiSchema';

/** 'network_error' covers every request without a response from the API server, including timeouts. */
export type ApiErrorCode =
  components['schemas']['ErrorResponse']['code'] | 'network_error';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterS?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
