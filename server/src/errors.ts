export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  email_rejected: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  not_found: 404,
  no_route: 404,
  photo_not_found: 404,
  subscription_bound_to_other_account: 409,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  budget_exhausted: 503,
  storage_unavailable: 503,
  upstream_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

interface ErrorDetails {
  /** The request parameter that is invalid. */
  field?: string;
  retryAfterS?: number;
  /** The error code of the upstream service or the system. It is logged, not sent. */
  reason?: string;
}

/**
 * An expected failure. `message` is sent to the client and may be logged, so it
 * must hold no email address, code, token, key or coordinate.
 */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
